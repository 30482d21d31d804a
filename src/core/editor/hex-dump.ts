import { toBuffer } from "@/core/encoding/buffer";

/** Eight bytes fit the width of a phone. */
export const HEX_DUMP_ROW_BYTES = 8;

/** Formats rows such as "00000010  4a 46 49 46 00 01 01 00  JFIF....". `bytes` start at `fileOffset`. */
export function formatHexDump(bytes: Uint8Array, fileOffset: number): string {
  const buffer = toBuffer(bytes);
  const rows: string[] = [];
  for (let start = 0; start < bytes.length; start += HEX_DUMP_ROW_BYTES) {
    const end = start + HEX_DUMP_ROW_BYTES;
    const address = (fileOffset + start).toString(16).padStart(8, "0");
    const hex = buffer.toString("hex", start, end).replace(/../g, "$& ");
    const characters = buffer.toString("latin1", start, end).replace(/[^ -~]/g, ".");
    rows.push(`${address}  ${hex.padEnd(3 * HEX_DUMP_ROW_BYTES)} ${characters}`);
  }
  return rows.join("\n");
}
