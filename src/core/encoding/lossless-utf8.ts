// Converts between arbitrary bytes and strings without loss. Each byte 0x80 to 0xFF outside a valid UTF-8 sequence maps
// to the lone surrogate U+DC80 to U+DCFF, as in Python's "surrogateescape" (PEP 383).
import { toBuffer } from "./buffer";

const ESCAPE_BASE = 0xdc00;
const NON_ASCII = /[\u0080-\uffff]/;
// The "u" flag would be simpler, but Babel rewrites it to a pattern that also consumes the preceding character.
export const ESCAPED_BYTE = /(?<![\ud800-\udbff])[\udc80-\udcff]/;
const CAPTURED_ESCAPED_BYTES = new RegExp(`(${ESCAPED_BYTE.source})`, "g");
const CONTROL_CHARACTER = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
// One well-formed multi-byte sequence (Unicode table 3-7), or else one non-ASCII byte.
const SEQUENCE_OR_INVALID_BYTE =
  /[\xc2-\xdf][\x80-\xbf]|(?:\xe0[\xa0-\xbf]|[\xe1-\xec\xee\xef][\x80-\xbf]|\xed[\x80-\x9f])[\x80-\xbf]|(?:\xf0[\x90-\xbf]|[\xf1-\xf3][\x80-\xbf]|\xf4[\x80-\x8f])[\x80-\xbf]{2}|[\x80-\xff]/g;

/** Decodes `byteString`, which holds one character for each byte. */
export function decodeByteString(byteString: string): string {
  return byteString.replace(SEQUENCE_OR_INVALID_BYTE, (match) =>
    match.length === 1
      ? String.fromCharCode(ESCAPE_BASE + match.charCodeAt(0))
      : Buffer.from(match, "latin1").toString("utf8"),
  );
}

/** Encodes `text` as a string that holds one character for each byte. */
export function encodeByteString(text: string): string {
  return NON_ASCII.test(text) ? toBuffer(encodeLosslessUtf8(text)).toString("latin1") : text;
}

/** Decodes `bytes`, keeping a byte order mark and escaping invalid bytes. */
export function decodeLosslessUtf8(bytes: Uint8Array): string {
  const buffer = toBuffer(bytes);
  const text = buffer.toString("utf8");
  return text.includes("\ufffd") ? decodeByteString(buffer.toString("latin1")) : text;
}

export function encodeLosslessUtf8(text: string): Uint8Array {
  // The capture group puts the escaped bytes at odd indexes.
  const parts = text.split(CAPTURED_ESCAPED_BYTES);
  return Buffer.concat(
    parts.map((part, index) => (index % 2 === 1 ? Buffer.from([part.charCodeAt(0) - ESCAPE_BASE]) : Buffer.from(part))),
  );
}

/** Replaces escaped bytes, control characters and bidirectional overrides in `text` with U+FFFD. For display only. */
export function toDisplayText(text: string): string {
  return text.replace(CAPTURED_ESCAPED_BYTES, "\ufffd").replace(CONTROL_CHARACTER, "\ufffd");
}
