export type SudoErrorCode = "password-required" | "wrong-password" | "not-installed" | "refused";

/** sudo did not start the command. */
export class SudoError extends Error {
  readonly code: SudoErrorCode;
  /** What sudo printed. */
  readonly details: string;

  constructor(code: SudoErrorCode, details: string) {
    super(`${code}: ${details}`);
    this.name = "SudoError";
    this.code = code;
    this.details = details;
  }
}

export function hasSudoErrorCode(error: unknown, ...codes: SudoErrorCode[]): boolean {
  return error instanceof SudoError && codes.includes(error.code);
}
