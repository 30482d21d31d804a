import { toBuffer } from "@/core/encoding/buffer";
import { decodeLosslessUtf8, encodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";

/** Encodes a remote path as a route parameter. Percent-encoding cannot carry bytes that are not UTF-8. */
export function encodePathParameter(path: string): string {
  return toBuffer(encodeLosslessUtf8(path)).toString("hex");
}

export function decodePathParameter(parameter: string): string {
  return decodeLosslessUtf8(Buffer.from(parameter, "hex"));
}
