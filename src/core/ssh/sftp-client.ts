import type { InputAttributes } from "ssh2";
import { createKeyedLock } from "@/core/async/keyed-lock";
import { NETWORK_TIMEOUT_MS } from "@/core/async/timeout";
import type { ConnectOptions } from "@/core/remote/connect-options";
import type { RemoteAttributes, RemoteClient } from "@/core/remote/remote-client";
import { ignoreErrorCodes, RemoteError } from "@/core/remote/remote-error";
import { getBaseName } from "@/core/remote/remote-path";
import { createFlowWindow } from "./flow-window";
import type { SftpChannel } from "./sftp-channel";
import { createSftpChannelPool } from "./sftp-channel-pool";
import { diagnoseCreateFailure } from "./sftp-diagnosis";
import { listSftpDirectory, toRemoteEntry } from "./sftp-list";
import { readSftpFile } from "./sftp-read";
import { writeSftpFile } from "./sftp-write";
import { logInOverSsh } from "./ssh-login";
import type { SshPlatform } from "./ssh-platform";
import { createSshShell } from "./ssh-shell";

const SFTP_CONCURRENCY = 128;

function toSftpAttributes({ mode, modifiedAt, ownership }: RemoteAttributes): InputAttributes {
  const seconds = modifiedAt === undefined ? undefined : Math.floor(modifiedAt / 1000);
  const ids = ownership && { uid: Number(ownership.owner), gid: Number(ownership.group) };
  return { mode, atime: seconds, mtime: seconds, ...ids };
}

async function createDirectory(channel: SftpChannel, path: string): Promise<void> {
  try {
    await channel.mkdir(path);
  } catch (error) {
    throw await diagnoseCreateFailure(channel, path, error);
  }
}

async function renameExclusively(channel: SftpChannel, sourcePath: string, destinationPath: string): Promise<void> {
  // The protocol forbids overwriting, but servers such as pkg/sftp do it.
  if (await ignoreErrorCodes(channel.lstat(destinationPath), "not-found")) {
    throw new RemoteError("already-exists", { path: destinationPath });
  }
  await channel.rename(sourcePath, destinationPath);
}

async function renameOverwriting(channel: SftpChannel, sourcePath: string, destinationPath: string): Promise<void> {
  if (!channel.hasExtension("posix-rename@openssh.com"))
    throw new RemoteError("unsupported", { path: destinationPath });
  await channel.posixRename(sourcePath, destinationPath);
}

export async function connectSftp(platform: SshPlatform, options: ConnectOptions): Promise<RemoteClient> {
  const connection = await logInOverSsh(platform, options, options.timeoutMs ?? NETWORK_TIMEOUT_MS);
  if (connection.signal.aborted) throw new RemoteError("connection-lost");
  connection.signal.addEventListener("abort", () => void options.onClose?.());
  const channels = createSftpChannelPool(connection);
  const downloadWindow = createFlowWindow();
  const uploadWindow = createFlowWindow();
  const withDestinationLock = createKeyedLock();

  function withChannel<T>(operation: (channel: SftpChannel) => Promise<T>): Promise<T> {
    return channels.getPrimaryChannel().then(operation);
  }

  function resolvePath(path: string): Promise<string> {
    return withChannel((channel) => channel.realpath(path));
  }

  return {
    concurrency: SFTP_CONCURRENCY,
    shell: createSshShell(connection),
    resolvePath,
    getHomeDirectory: () => resolvePath("."),
    list: (path) => withChannel((channel) => listSftpDirectory(channel, path)),
    stat: (path) => withChannel(async (channel) => toRemoteEntry(getBaseName(path), path, await channel.stat(path))),
    lstat: (path) => withChannel(async (channel) => toRemoteEntry(getBaseName(path), path, await channel.lstat(path))),
    readLink: (path) => withChannel((channel) => channel.readlink(path)),
    createDirectory: (path) => withChannel((channel) => createDirectory(channel, path)),
    rename: (sourcePath, destinationPath) =>
      withDestinationLock(destinationPath, () =>
        withChannel((channel) => renameExclusively(channel, sourcePath, destinationPath)),
      ),
    renameOverwriting: (...paths) => withChannel((channel) => renameOverwriting(channel, ...paths)),
    deleteFile: (path) => withChannel((channel) => channel.unlink(path)),
    deleteDirectory: (path) => withChannel((channel) => channel.rmdir(path)),
    setAttributes: (path, attributes) => withChannel((channel) => channel.setstat(path, toSftpAttributes(attributes))),
    readFile: (path, readOptions) => withChannel((channel) => readSftpFile(channel, downloadWindow, path, readOptions)),
    writeFile: (path, writeOptions) => writeSftpFile(channels, uploadWindow, path, writeOptions),
    async ping() {
      // A refusal is also an answer.
      await ignoreErrorCodes(resolvePath("."), "sftp-unavailable", "permission-denied", "not-found");
    },
    close: async () => connection.close(),
  };
}
