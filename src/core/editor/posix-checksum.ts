const POLYNOMIAL = 0x04c11db7;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte << 24;
  for (let bit = 0; bit < 8; bit++) crc = crc < 0 ? (crc << 1) ^ POLYNOMIAL : crc << 1;
  return crc;
});

function updateCrc(crc: number, byte: number): number {
  return (crc << 8) ^ CRC_TABLE[(crc >>> 24) ^ byte];
}

/** Returns the CRC that `cksum` prints for `bytes`. It is the only checksum that every POSIX server can compute. */
export function computePosixChecksum(bytes: Uint8Array): number {
  let crc = bytes.reduce(updateCrc, 0);
  for (let length = bytes.length; length > 0; length >>>= 8) crc = updateCrc(crc, length & 0xff);
  return ~crc >>> 0;
}
