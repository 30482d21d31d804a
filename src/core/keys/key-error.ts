export type KeyErrorCode =
  | "passphrase-required"
  | "wrong-passphrase"
  | "public-key"
  | "unknown-format"
  | "unsupported-type"
  | "kdf-limit-exceeded"
  | "refused-after-install";

export class KeyError extends Error {
  readonly code: KeyErrorCode;

  constructor(code: KeyErrorCode, details?: string) {
    super(details ? `${code}: ${details}` : code);
    this.name = "KeyError";
    this.code = code;
  }
}
