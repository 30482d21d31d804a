export type ImportErrorCode =
  | "too-large"
  | "too-many-sites"
  | "not-utf8"
  | "unknown-format"
  | "key-file"
  | "malformed"
  | "no-sites"
  | "backup-too-large"
  | "newer-backup"
  | "wrong-password";

export class ImportError extends Error {
  readonly code: ImportErrorCode;
  /** The parser's own message. */
  readonly details?: string;

  constructor(code: ImportErrorCode, details?: string) {
    super(details ? `${code}: ${details}` : code);
    this.name = "ImportError";
    this.code = code;
    this.details = details;
  }
}
