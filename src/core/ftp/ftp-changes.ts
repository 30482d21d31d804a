import { formatOctalMode } from "@/core/browser/permissions";
import type { RemoteAttributes } from "@/core/remote/remote-client";
import { ignoreErrorCodes, RemoteError } from "@/core/remote/remote-error";
import { diagnoseAccess, diagnoseCreation, findEntryType, withDiagnosis } from "./ftp-diagnosis";
import { listWithoutFacts } from "./ftp-list";
import { isNegative } from "./ftp-reply";
import { type FtpSession, sendCommand, sendSequence } from "./ftp-session";
import { formatTimeValue } from "./ftp-time";
import { requirePositive } from "./reply-error";

// "550 Access is denied."
const WINDOWS_ACCESS_DENIED = /^550[ -]Access is denied/;

async function sendChange(session: FtpSession, path: string, ...commands: string[]): Promise<void> {
  requirePositive(await sendSequence(session, commands), path);
  session.pendingListings.clear();
}

/** Throws if the server would create, and so possibly overwrite, another name than that of `path`. */
export function validateNewPath(session: FtpSession, path: string): void {
  if (session.quirks.rewritesNames && path.endsWith(" ")) {
    throw new RemoteError("invalid-name", { path, details: "The server does not accept a name that ends in a space" });
  }
}

export async function createFtpDirectory(session: FtpSession, path: string): Promise<void> {
  validateNewPath(session, path);
  await withDiagnosis(sendChange(session, path, `MKD ${path}`), async () =>
    (await findEntryType(session, path)) ? "already-exists" : diagnoseCreation(session, path),
  );
}

export async function renameOverwriting(
  session: FtpSession,
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  validateNewPath(session, destinationPath);
  await withDiagnosis(sendChange(session, sourcePath, `RNFR ${sourcePath}`, `RNTO ${destinationPath}`), async () => {
    if (!(await findEntryType(session, sourcePath))) return "not-found";
    // Servers on Windows do not rename over an existing file.
    return (await findEntryType(session, destinationPath)) ? "unsupported" : diagnoseCreation(session, destinationPath);
  });
}

/** RNTO overwrites on most servers, and FTP has no exclusive form of it. */
export async function renameExclusively(
  session: FtpSession,
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  if (await findEntryType(session, destinationPath)) throw new RemoteError("already-exists", { path: destinationPath });
  await renameOverwriting(session, sourcePath, destinationPath);
}

export function deleteFtpFile(session: FtpSession, path: string): Promise<void> {
  return withDiagnosis(sendChange(session, path, `DELE ${path}`), async () => {
    const type = await findEntryType(session, path);
    if (!type) return "not-found";
    return type === "directory" ? "operation-failed" : "permission-denied";
  });
}

export function deleteFtpDirectory(session: FtpSession, path: string): Promise<void> {
  return withDiagnosis(sendChange(session, path, `RMD ${path}`), async () => {
    const type = await findEntryType(session, path);
    if (!type) return "not-found";
    const isEmptyDirectory = type === "directory" && (await listWithoutFacts(session, path)).length === 0;
    return isEmptyDirectory ? "permission-denied" : "operation-failed";
  });
}

/**
 * ProFTPD with "ShowSymlinks off" lists a link as a directory, and DELE removes it. Servers on Windows list a junction
 * as a directory, and RMD removes it. Rejects if permission is denied, since `path` could then still be a link.
 */
export async function tryDeleteAsLink(session: FtpSession, path: string): Promise<boolean> {
  const unlinking = sendChange(session, path, `DELE ${path}`);
  if ((await ignoreErrorCodes(unlinking, "operation-failed", "not-found", "unsupported")) !== null) return true;
  const reply = await sendCommand(session, `RMD ${path}`);
  if (WINDOWS_ACCESS_DENIED.test(reply.text)) throw new RemoteError("permission-denied", { path, details: reply.text });
  if (isNegative(reply)) return false;
  session.pendingListings.clear();
  return true;
}

export function setFtpMode(session: FtpSession, path: string, mode: number): Promise<void> {
  const octalMode = formatOctalMode(mode);
  const needsMff = session.quirks.tokenizesSiteCommands && /[\s"]/.test(path);
  return sendChange(
    session,
    path,
    needsMff ? `MFF UNIX.mode=${octalMode}; ${path}` : `SITE CHMOD ${octalMode} ${path}`,
  );
}

function setModificationTime(session: FtpSession, path: string, modifiedAt: number): Promise<void> {
  // vsftpd and IIS set the time with a two-argument MDTM. Other servers read both arguments as a missing file's name.
  const verb = session.unsupportedCommands.has("MFMT") ? "MDTM" : "MFMT";
  return withDiagnosis(sendChange(session, path, `${verb} ${formatTimeValue(modifiedAt)} ${path}`), async () =>
    verb === "MDTM" ? "unsupported" : diagnoseAccess(session, path),
  );
}

export async function setFtpAttributes(session: FtpSession, path: string, attributes: RemoteAttributes): Promise<void> {
  const { mode, modifiedAt, ownership } = attributes;
  if (ownership) throw new RemoteError("unsupported", { path, details: "FTP cannot change the owner of a file" });
  if (mode !== undefined) await withDiagnosis(setFtpMode(session, path, mode), () => diagnoseAccess(session, path));
  if (modifiedAt !== undefined) await setModificationTime(session, path, modifiedAt);
}
