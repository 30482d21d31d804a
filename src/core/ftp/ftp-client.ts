import { createKeyedLock } from "@/core/async/keyed-lock";
import type { ConnectOptions } from "@/core/remote/connect-options";
import type { RemoteClient } from "@/core/remote/remote-client";
import type { SocketFactory } from "@/core/remote/socket";
import {
  createFtpDirectory,
  deleteFtpDirectory,
  deleteFtpFile,
  renameExclusively,
  renameOverwriting,
  setFtpAttributes,
  tryDeleteAsLink,
} from "./ftp-changes";
import { diagnoseAccess, withDiagnosis } from "./ftp-diagnosis";
import { listFtpDirectory } from "./ftp-list";
import { readFtpFile } from "./ftp-read";
import { openFtpSession, sendCommand } from "./ftp-session";
import { lstatFtpPath, readFtpLink, resolveFtpPath, statFtpPath } from "./ftp-stat";
import { writeFtpFile } from "./ftp-write";

/** More than the number of connections, so that a transfer is ready while other files are verified and renamed. */
const FTP_CONCURRENCY = 32;

export async function connectFtp(sockets: SocketFactory, options: ConnectOptions): Promise<RemoteClient> {
  const session = await openFtpSession(sockets, options);
  const withDestinationLock = createKeyedLock();
  return {
    concurrency: FTP_CONCURRENCY,
    getHomeDirectory: async () => session.homeDirectory,
    list: (path) => withDiagnosis(listFtpDirectory(session, path), () => diagnoseAccess(session, path, "directory")),
    stat: (path) => statFtpPath(session, path),
    lstat: (path) => lstatFtpPath(session, path),
    readLink: (path) => readFtpLink(session, path),
    resolvePath: (path) => resolveFtpPath(session, path),
    createDirectory: (path) => createFtpDirectory(session, path),
    rename: (sourcePath, destinationPath) =>
      withDestinationLock(destinationPath, () => renameExclusively(session, sourcePath, destinationPath)),
    renameOverwriting: (...paths) => renameOverwriting(session, ...paths),
    deleteFile: (path) => deleteFtpFile(session, path),
    deleteDirectory: (path) => deleteFtpDirectory(session, path),
    tryDeleteAsLink: (path) => tryDeleteAsLink(session, path),
    setAttributes: (path, attributes) => setFtpAttributes(session, path, attributes),
    readFile: (path, readOptions) => readFtpFile(session, path, readOptions),
    writeFile: (path, writeOptions) => writeFtpFile(session, path, writeOptions),
    async ping() {
      // NOOP has to wait while a transfer occupies the only connection, whose progress is also an answer.
      await Promise.race([session.waitForActivity(), sendCommand(session, "NOOP")]);
    },
    close: async () => session.pool.close(),
  };
}
