// SFTP version 3 reports EEXIST and ENOSPC as the same SSH_FX_FAILURE. These functions find the cause afterwards.
import { hasErrorCode, RemoteError } from "@/core/remote/remote-error";
import { getParentPath } from "@/core/remote/remote-path";
import type { SftpChannel } from "./sftp-channel";

const FULL_DISK_THRESHOLD_BYTES = 1024 * 1024;

/** Returns a "disk-full" error if that explains `error`, and `error` otherwise. */
export async function diagnoseWriteFailure(channel: SftpChannel, path: string, error: unknown): Promise<unknown> {
  if (!hasErrorCode(error, "operation-failed") || !channel.hasExtension("statvfs@openssh.com")) return error;
  return channel.statvfs(getParentPath(path)).then(
    (usage) =>
      usage.f_bavail * usage.f_frsize < FULL_DISK_THRESHOLD_BYTES ? new RemoteError("disk-full", { path }) : error,
    () => error,
  );
}

/** Returns an "already-exists" or "disk-full" error if that explains `error`, and `error` otherwise. */
export async function diagnoseCreateFailure(channel: SftpChannel, path: string, error: unknown): Promise<unknown> {
  if (!hasErrorCode(error, "operation-failed")) return error;
  return channel.lstat(path).then(
    () => new RemoteError("already-exists", { path }),
    () => diagnoseWriteFailure(channel, path, error),
  );
}
