// Reply 550 does not say why a command failed. These functions find the cause afterwards.
import type { RemoteEntryType } from "@/core/remote/remote-client";
import { ignoreErrorCodes, RemoteError, type RemoteErrorCode } from "@/core/remote/remote-error";
import { getParentPath } from "@/core/remote/remote-path";
import { probeDirectory } from "./ftp-probe";
import type { FtpSession } from "./ftp-session";
import { lstatFtpPath, statFtpPath } from "./ftp-stat";

/** Replaces the code "operation-failed" in a rejection of `operation` with the result of `findCause`. */
export async function withDiagnosis<T>(operation: Promise<T>, findCause: () => Promise<RemoteErrorCode>): Promise<T> {
  try {
    return await operation;
  } catch (error) {
    if (!(error instanceof RemoteError) || error.code !== "operation-failed") throw error;
    throw new RemoteError(await findCause(), error);
  }
}

/** Does not follow a link. Returns undefined if `path` does not exist. */
export async function findEntryType(session: FtpSession, path: string): Promise<RemoteEntryType | undefined> {
  return (await ignoreErrorCodes(lstatFtpPath(session, path), "not-found"))?.type;
}

/** For a command that follows links and requires `expectedType`. */
export async function diagnoseAccess(
  session: FtpSession,
  path: string,
  expectedType?: RemoteEntryType,
): Promise<RemoteErrorCode> {
  const entry = await ignoreErrorCodes(statFtpPath(session, path), "not-found");
  if (!entry) return "not-found";
  return expectedType && entry.type !== expectedType ? "operation-failed" : "permission-denied";
}

/** For a command that creates `path`. */
export async function diagnoseCreation(session: FtpSession, path: string): Promise<RemoteErrorCode> {
  const parentPath = getParentPath(path);
  return (await probeDirectory(session, parentPath))
    ? "permission-denied"
    : diagnoseAccess(session, parentPath, "directory");
}
