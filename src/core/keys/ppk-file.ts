// The text layer of PuTTY's key files, versions 2 and 3 (appendix C of the PuTTY manual).
import { KeyError } from "./key-error";
import { assertKdfLimit, assertSupportedKeyType } from "./key-limits";

// PuTTY-User-Key-File-3: ssh-ed25519
const FIRST_LINE = /PuTTY-User-Key-File-(\d+):\s*(\S+)/;
// Splitting at the names also reads a key whose line breaks were lost in pasting.
const HEADER_NAME = /\s(Encryption|Comment|Public-Lines|Key-Derivation|Argon2-\w+|Private-Lines|Private-MAC):/;
// Comment: rsa-key-20240101
const COMMENT_LINE = /Comment: (.*)/;
const ARGON2_VARIANTS = ["argon2d", "argon2i", "argon2id"] as const;

export type Argon2Variant = (typeof ARGON2_VARIANTS)[number];

export interface Argon2Parameters {
  nonce: Uint8Array;
  /** In KiB. */
  memory: number;
  passes: number;
  parallelism: number;
}

export interface PpkFile {
  version: 2 | 3;
  keyType: string;
  encryption: "none" | "aes256-cbc";
  /** Trimmed, and as written: spaces around the comment are either part of it or the result of pasting. */
  commentCandidates: string[];
  publicBlob: Buffer;
  privateBlob: Buffer;
  /** Lowercase hexadecimal. */
  mac: string;
  /** Present in an encrypted file of version 3. */
  kdf?: Argon2Parameters & { variant: Argon2Variant };
}

type Headers = Partial<Record<string, string>>;

function splitHeaders(text: string): Headers {
  const parts = text.split(HEADER_NAME);
  const headers: Headers = {};
  for (let index = 1; index < parts.length; index += 2) headers[parts[index]] = parts[index + 1].trim();
  return headers;
}

/** `value` is a line count followed by the base64 lines. */
function decodeLines(value = ""): Buffer {
  return Buffer.from(value.split(/\s+/).slice(1).join(""), "base64");
}

function parseKdf(headers: Headers): PpkFile["kdf"] {
  const variant = ARGON2_VARIANTS.find((name) => name === headers["Key-Derivation"]?.toLowerCase());
  if (!variant) throw new KeyError("unknown-format", `Key-Derivation=${headers["Key-Derivation"]}`);
  const memory = Number(headers["Argon2-Memory"]);
  const passes = Number(headers["Argon2-Passes"]);
  const parallelism = Number(headers["Argon2-Parallelism"]);
  assertKdfLimit("argon2MemoryKiB", memory);
  assertKdfLimit("argon2TotalKiB", memory * passes);
  assertKdfLimit("argon2Parallelism", parallelism);
  return { variant, memory, passes, parallelism, nonce: Buffer.from(headers["Argon2-Salt"] ?? "", "hex") };
}

/** Returns null if `text` is not a PuTTY key file. */
export function parsePpkFile(text: string): PpkFile | null {
  const firstLine = FIRST_LINE.exec(text);
  if (!firstLine) return null;
  const version = Number(firstLine[1]);
  const keyType = firstLine[2];
  const headers = splitHeaders(text);
  const encryption = headers.Encryption;
  const mac = headers["Private-MAC"]?.split(/\s/)[0].toLowerCase();
  if ((version !== 2 && version !== 3) || (encryption !== "none" && encryption !== "aes256-cbc") || !mac) {
    throw new KeyError("unknown-format", `version=${version} Encryption=${encryption} Private-MAC=${mac}`);
  }
  assertSupportedKeyType(keyType);
  return {
    version,
    keyType,
    encryption,
    mac,
    commentCandidates: [headers.Comment ?? "", COMMENT_LINE.exec(text)?.[1] ?? ""],
    publicBlob: decodeLines(headers["Public-Lines"]),
    privateBlob: decodeLines(headers["Private-Lines"]),
    kdf: version === 3 && encryption !== "none" ? parseKdf(headers) : undefined,
  };
}
