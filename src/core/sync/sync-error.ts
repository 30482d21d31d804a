export type SyncErrorCode = "unlock-failed" | "vault-exists" | "vault-missing" | "vault-locked" | "newer-format";

/** Carries no cause, since a parser's message can quote decrypted text. */
export class SyncError extends Error {
  readonly code: SyncErrorCode;

  constructor(code: SyncErrorCode) {
    super(code);
    this.name = "SyncError";
    this.code = code;
  }
}

export function hasSyncErrorCode(error: unknown, ...codes: SyncErrorCode[]): boolean {
  return error instanceof SyncError && codes.includes(error.code);
}
