export type RemoteErrorCode =
  // Connecting
  | "unreachable"
  | "connection-lost"
  | "login-refused"
  | "host-untrusted"
  | "host-identity-changed"
  | "no-common-algorithm"
  | "protocol-error"
  | "tls-unavailable"
  | "tls-required"
  | "tls-failed"
  | "data-connection-failed"
  | "too-many-connections"
  | "jump-host-missing"
  | "forwarding-refused"
  | "sftp-unavailable"
  | "shell-unavailable"
  | "server-missing"
  | "server-changed"
  | "server-locked"
  // File operations
  | "permission-denied"
  | "not-found"
  | "already-exists"
  | "invalid-name"
  | "invalid-destination"
  | "disk-full"
  | "resume-refused"
  | "size-mismatch"
  | "restore-failed"
  | "rollback-failed"
  | "link-not-copied"
  | "limit-exceeded"
  | "unsupported"
  | "operation-failed"
  | "cancelled";

export interface RemoteErrorContext {
  /** The remote path that the operation failed on. */
  path?: string;
  /** The server's reply or the library's message, shown under "Details". */
  details?: string;
}

/** The only error that a RemoteClient rejects with, apart from errors that the caller's own callbacks throw. */
export class RemoteError extends Error {
  readonly code: RemoteErrorCode;
  readonly path?: string;
  readonly details?: string;

  constructor(code: RemoteErrorCode, { path, details }: RemoteErrorContext = {}) {
    super([code, path && `path=${path}`, details].filter(Boolean).join(": "));
    this.name = "RemoteError";
    this.code = code;
    this.path = path;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: RemoteErrorCode[]): boolean {
  return error instanceof RemoteError && codes.includes(error.code);
}

/** Reports whether `error` is a failure of the link, so that the same operation can succeed on a new connection. */
export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(error, "unreachable", "connection-lost");
}

/** Resolves to null if `operation` rejects with one of `codes`. */
export async function ignoreErrorCodes<T>(operation: Promise<T>, ...codes: RemoteErrorCode[]): Promise<T | null> {
  try {
    return await operation;
  } catch (error) {
    if (hasErrorCode(error, ...codes)) return null;
    throw error;
  }
}

/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new RemoteError("cancelled");
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
