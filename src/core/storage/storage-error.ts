import { getErrorMessage } from "@/core/remote/remote-error";

export type StorageErrorCode = "unreadable" | "newer-format" | "write-failed";

export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, key: string, cause: unknown) {
    super(`${code}: key=${key}: ${getErrorMessage(cause)}`);
    this.name = "StorageError";
    this.code = code;
  }
}
