import { Paths } from "expo-file-system";
import { LocalFileError, type LocalFileErrorCode } from "@/core/files/local-files";
import { getErrorMessage } from "@/core/remote/remote-error";

/** The reported free space includes the blocks that Android reserves for the system, typically 128 MiB. */
const FULL_DISK_THRESHOLD_BYTES = 256 * 1024 * 1024;

const CODES_BY_NATIVE_CODE: Partial<Record<string, LocalFileErrorCode>> = {
  ERR_DESTINATION_ALREADY_EXISTS: "already-exists",
  ERR_DESTINATION_DOES_NOT_EXIST: "not-found",
  ERR_DOCUMENT_ACCESS_DENIED: "permission-denied",
  ERR_DOCUMENT_NOT_FOUND: "not-found",
  ERR_FILE_PERMISSION: "permission-denied",
  ERR_INVALID_PERMISSION: "permission-denied",
  ERR_MISSING_PERMISSION: "permission-denied",
};

/** Returns the code of an Expo module's error, or "" for another error. */
export function getNativeErrorCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

function getLocalErrorCode(error: unknown): LocalFileErrorCode {
  const code = CODES_BY_NATIVE_CODE[getNativeErrorCode(error)];
  if (code) return code;
  // expo-file-system has no error code for a full disk, so the free space decides.
  return Paths.availableDiskSpace < FULL_DISK_THRESHOLD_BYTES ? "disk-full" : "io-failed";
}

/** Rejects with a LocalFileError if `operation` fails. */
export async function runFileOperation<T>(operation: () => T | Promise<T>): Promise<T> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof LocalFileError) throw error;
    throw new LocalFileError(getLocalErrorCode(error), getErrorMessage(error));
  }
}
