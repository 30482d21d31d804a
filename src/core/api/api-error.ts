import type { components } from "./schema.gen";

/** "unreachable" covers a network failure, a timeout and any reply that does not come from the API. */
export type ApiErrorCode = components["schemas"]["ErrorCode"] | "unreachable";

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Set with "rateLimited". */
  readonly retryAfterSeconds: number;

  constructor(code: ApiErrorCode, details: string, retryAfterSeconds = 0) {
    super(`${code}: ${details}`);
    this.name = "ApiError";
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasApiErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
