import type { FileEntryWithStats, InputAttributes, OpenMode, SFTPWrapper, Stats } from "ssh2";
import { toBuffer } from "@/core/encoding/buffer";
import { decodeByteString, encodeByteString } from "@/core/encoding/lossless-utf8";
import { RemoteError, type RemoteErrorCode } from "@/core/remote/remote-error";
import type { RequestCallback, SshConnection } from "./ssh-connection";

/** The ssh2 patch adds these properties, and makes each path a byte string. */
type PatchedSftp = SFTPWrapper & {
  extensions: Partial<Record<string, string>>;
  maxReadLength: number;
  maxWriteLength: number;
};

type SftpError = Error & { code?: number };

const SSH_FX_EOF = 1;
const STATUS_ERROR_CODES: Partial<Record<number, RemoteErrorCode>> = {
  2: "not-found",
  3: "permission-denied",
  8: "unsupported",
  11: "already-exists",
  14: "disk-full",
  15: "disk-full",
};

export interface SftpHandle {
  id: Buffer;
  path: string;
}

function toRemoteError({ code, message }: SftpError, path: string): RemoteError {
  // An error without a status code means that the channel ended before the reply.
  const errorCode = code === undefined ? "connection-lost" : (STATUS_ERROR_CODES[code] ?? "operation-failed");
  return new RemoteError(errorCode, { path, details: message });
}

/** One SFTP session. Each method is one protocol request. */
export class SftpChannel {
  private readonly connection: SshConnection;
  private readonly sftp: PatchedSftp;

  private constructor(connection: SshConnection, sftp: PatchedSftp) {
    this.connection = connection;
    this.sftp = sftp;
  }

  static async open(connection: SshConnection, onClose?: () => void): Promise<SftpChannel> {
    const sftp = await connection.request<SFTPWrapper>(
      (callback) => connection.client.sftp(callback),
      (error) => new RemoteError("sftp-unavailable", { details: error.message }),
    );
    sftp.on("error", (error: Error) => connection.close(new RemoteError("protocol-error", { details: error.message })));
    if (onClose) sftp.once("close", onClose);
    return new SftpChannel(connection, sftp as PatchedSftp);
  }

  get maxReadBytes(): number {
    return this.sftp.maxReadLength;
  }

  get maxWriteBytes(): number {
    return this.sftp.maxWriteLength;
  }

  hasExtension(name: string): boolean {
    return this.sftp.extensions[name] !== undefined;
  }

  close(): void {
    if (!this.connection.signal.aborted) this.sftp.end();
  }

  stat(path: string): Promise<Stats> {
    return this.request(path, (callback) => this.sftp.stat(encodeByteString(path), callback));
  }

  lstat(path: string): Promise<Stats> {
    return this.request(path, (callback) => this.sftp.lstat(encodeByteString(path), callback));
  }

  setstat(path: string, attributes: InputAttributes): Promise<void> {
    return this.request(path, (callback) => this.sftp.setstat(encodeByteString(path), attributes, callback));
  }

  statvfs(path: string): Promise<{ f_bavail: number; f_frsize: number }> {
    return this.request(path, (callback) => this.sftp.ext_openssh_statvfs(encodeByteString(path), callback));
  }

  readlink(path: string): Promise<string> {
    return this.request<string>(path, (callback) => this.sftp.readlink(encodeByteString(path), callback)).then(
      decodeByteString,
    );
  }

  realpath(path: string): Promise<string> {
    return this.request<string>(path, (callback) => this.sftp.realpath(encodeByteString(path), callback)).then(
      decodeByteString,
    );
  }

  mkdir(path: string): Promise<void> {
    return this.request(path, (callback) => this.sftp.mkdir(encodeByteString(path), callback));
  }

  rmdir(path: string): Promise<void> {
    return this.request(path, (callback) => this.sftp.rmdir(encodeByteString(path), callback));
  }

  unlink(path: string): Promise<void> {
    return this.request(path, (callback) => this.sftp.unlink(encodeByteString(path), callback));
  }

  rename(sourcePath: string, destinationPath: string): Promise<void> {
    return this.request(sourcePath, (callback) =>
      this.sftp.rename(encodeByteString(sourcePath), encodeByteString(destinationPath), callback),
    );
  }

  posixRename(sourcePath: string, destinationPath: string): Promise<void> {
    return this.request(destinationPath, (callback) =>
      this.sftp.ext_openssh_rename(encodeByteString(sourcePath), encodeByteString(destinationPath), callback),
    );
  }

  async openDirectory(path: string): Promise<SftpHandle> {
    return { path, id: await this.request(path, (callback) => this.sftp.opendir(encodeByteString(path), callback)) };
  }

  /** Resolves with the next batch of entries, or null at the end of the directory. */
  readDirectory({ id, path }: SftpHandle): Promise<FileEntryWithStats[] | null> {
    return this.request(path, (callback) =>
      this.sftp.readdir(id, (error: SftpError | undefined, entries) =>
        error?.code === SSH_FX_EOF ? callback(null, null) : callback(error, entries),
      ),
    );
  }

  async openFile(path: string, flags: OpenMode, attributes: InputAttributes = {}): Promise<SftpHandle> {
    const id = await this.request<Buffer>(path, (callback) =>
      this.sftp.open(encodeByteString(path), flags, attributes, callback),
    );
    return { path, id };
  }

  fstat({ id, path }: SftpHandle): Promise<Stats> {
    return this.request(path, (callback) => this.sftp.fstat(id, callback));
  }

  fchmod({ id, path }: SftpHandle, mode: number): Promise<void> {
    return this.request(path, (callback) => this.sftp.fchmod(id, mode, callback));
  }

  /** Reads into `destination` and resolves with the byte count, which can be short and is 0 at the end of the file. */
  read({ id, path }: SftpHandle, offset: number, destination: Uint8Array): Promise<number> {
    return this.request(path, (callback) =>
      this.sftp.read(id, toBuffer(destination), 0, destination.length, offset, callback),
    );
  }

  write({ id, path }: SftpHandle, offset: number, bytes: Uint8Array): Promise<void> {
    return this.request(path, (callback) => this.sftp.write(id, toBuffer(bytes), 0, bytes.length, offset, callback));
  }

  closeHandle({ id, path }: SftpHandle): Promise<void> {
    return this.request(path, (callback) => this.sftp.close(id, callback));
  }

  private request<T = void>(path: string, send: (callback: RequestCallback<T>) => void): Promise<T> {
    return this.connection.request(send, (error) => toRemoteError(error, path));
  }
}
