import * as z from "zod/mini";
import { LocalFileError, type LocalFileErrorCode } from "@/core/files/local-files";
import { getErrorMessage, RemoteError, type RemoteErrorCode } from "@/core/remote/remote-error";
import { StorageError, type StorageErrorCode } from "@/core/storage/storage-error";

/** A server chooses the length of its replies, and a stored job must stay small. */
const MAX_DETAILS_LENGTH = 300;

export const storedErrorSchema = z.object({
  origin: z.enum(["remote", "local", "storage", "unexpected"]),
  code: z.optional(z.string()),
  path: z.optional(z.string()),
  details: z.optional(z.string()),
});

/** An error in a form that survives JSON. */
export type StoredError = z.infer<typeof storedErrorSchema>;

export function toStoredError(error: unknown): StoredError {
  if (error instanceof RemoteError) {
    const { code, path } = error;
    return { origin: "remote", code, path, details: error.details?.slice(0, MAX_DETAILS_LENGTH) };
  }
  const details = getErrorMessage(error).slice(0, MAX_DETAILS_LENGTH);
  if (error instanceof LocalFileError) return { origin: "local", code: error.code, details };
  if (error instanceof StorageError) return { origin: "storage", code: error.code, details };
  return { origin: "unexpected", details };
}

/** Returns an error that `describeError` describes as it would the original. */
export function fromStoredError({ origin, code, path, details }: StoredError): Error {
  const message = details ?? "";
  switch (origin) {
    case "remote":
      return new RemoteError(code as RemoteErrorCode, { path, details });
    case "local":
      return Object.assign(new LocalFileError(code as LocalFileErrorCode, ""), { message });
    case "storage":
      return Object.assign(new StorageError(code as StorageErrorCode, "", ""), { message });
    case "unexpected":
      return new Error(message);
  }
}
