// The "uint32" and length-prefixed "string" types of RFC 4251, section 5.
import { toBuffer } from "@/core/encoding/buffer";

const UINT32_BYTES = 4;

export type WireField = Uint8Array | string;

/** Methods throw RangeError past the end of the input. */
interface WireReader {
  readUint32(): number;
  readField(): Buffer;
}

export function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(UINT32_BYTES);
  bytes.writeUInt32BE(value, 0);
  return bytes;
}

export function encodeFields(fields: WireField[]): Buffer {
  const values = fields.map((field) => (typeof field === "string" ? Buffer.from(field) : field));
  return Buffer.concat(values.flatMap((value) => [encodeUint32(value.length), value]));
}

export function createWireReader(bytes: Uint8Array): WireReader {
  let offset = 0;

  function readBytes(length: number): Buffer {
    if (offset + length > bytes.length) throw new RangeError(`Cannot read ${length} bytes at offset=${offset}`);
    offset += length;
    return toBuffer(bytes.subarray(offset - length, offset));
  }

  function readUint32(): number {
    return readBytes(UINT32_BYTES).readUInt32BE(0);
  }

  return { readUint32, readField: () => readBytes(readUint32()) };
}
