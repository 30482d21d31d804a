import { RemoteError, type RemoteErrorCode } from "@/core/remote/remote-error";
import { type FtpReply, isNegative } from "./ftp-reply";

const ERROR_CODES_BY_REPLY_CODE: Partial<Record<number, RemoteErrorCode>> = {
  425: "data-connection-failed",
  426: "connection-lost",
  452: "disk-full",
  500: "unsupported",
  502: "unsupported",
  504: "unsupported",
  521: "tls-required",
  522: "tls-failed",
  530: "permission-denied",
  552: "disk-full",
};

/** Reply 550 stands for any cause, but ProFTPD and Pure-FTPd end it with strerror(3). */
const ERROR_CODES_BY_SUFFIX: [string, RemoteErrorCode][] = [
  [": No such file or directory", "not-found"],
  [": Permission denied", "permission-denied"],
  [": File exists", "already-exists"],
  [": No space left on device", "disk-full"],
  [": Disk quota exceeded", "disk-full"],
  // vsftpd's only reply to a failed write(2).
  ["451 Failure writing to local file.", "disk-full"],
];

/** The code is "operation-failed" if `reply` does not state its cause. */
export function createReplyError({ code, text }: FtpReply, path?: string): RemoteError {
  const statedCause = ERROR_CODES_BY_SUFFIX.find(([suffix]) => text.endsWith(suffix))?.[1];
  return new RemoteError(ERROR_CODES_BY_REPLY_CODE[code] ?? statedCause ?? "operation-failed", { path, details: text });
}

export function requirePositive(reply: FtpReply, path?: string): FtpReply {
  if (isNegative(reply)) throw createReplyError(reply, path);
  return reply;
}
