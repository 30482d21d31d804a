/** Returns a Buffer over the memory of `bytes`, without copying. Each entry installs the global Buffer. */
export function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}
