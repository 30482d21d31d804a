import { router } from "expo-router";
import { toBuffer } from "@/core/encoding/buffer";
import { decodeLosslessUtf8, encodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";

/** Goes to the previous screen, or to Servers if a link opened this one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Encodes a remote path as a route parameter. Percent-encoding cannot carry bytes that are not UTF-8. */
export function encodePathParameter(path: string): string {
  return toBuffer(encodeLosslessUtf8(path)).toString("hex");
}

export function decodePathParameter(parameter: string): string {
  return decodeLosslessUtf8(Buffer.from(parameter, "hex"));
}
