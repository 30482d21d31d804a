import fs from "node:fs/promises";
import path from "node:path";
import { type LocalEntry, LocalFileError, type LocalFileErrorCode, type LocalFiles } from "@/core/files/local-files";

const ERROR_CODES: Partial<Record<string, LocalFileErrorCode>> = {
  ENOENT: "not-found",
  EEXIST: "already-exists",
  ENOSPC: "disk-full",
  EACCES: "permission-denied",
};

function throwLocalFileError(error: NodeJS.ErrnoException): never {
  throw new LocalFileError(ERROR_CODES[error.code ?? ""] ?? "io-failed", error.message);
}

async function readEntry(entryPath: string): Promise<LocalEntry> {
  const stats = await fs.stat(entryPath);
  return {
    path: entryPath,
    name: path.basename(entryPath),
    isDirectory: stats.isDirectory(),
    size: stats.size,
    modifiedAt: Math.round(stats.mtimeMs),
  };
}

function findEntry(entryPath: string): Promise<LocalEntry | null> {
  return readEntry(entryPath).catch((error) => (error.code === "ENOENT" ? null : throwLocalFileError(error)));
}

/** LocalFiles on Node's file system, with its three directories under `rootDirectory`. */
export function createNodeLocalFiles(rootDirectory: string): LocalFiles {
  return {
    downloadDirectory: path.join(rootDirectory, "Downloads"),
    privateDirectory: path.join(rootDirectory, "Private"),
    cacheDirectory: path.join(rootDirectory, "Cache"),
    joinPath: (directory, name) => path.join(directory, name),
    stat: findEntry,
    async list(directory) {
      const names = await fs.readdir(directory).catch(throwLocalFileError);
      return Promise.all(names.map((name) => readEntry(path.join(directory, name)))).catch(throwLocalFileError);
    },
    async createDirectory(directory) {
      await fs.mkdir(directory, { recursive: true }).catch(throwLocalFileError);
    },
    delete: (entryPath) => fs.rm(entryPath, { recursive: true, force: true }).catch(throwLocalFileError),
    async moveFile(sourcePath, destinationPath) {
      if (await findEntry(destinationPath)) throw new LocalFileError("already-exists", destinationPath);
      await fs.rename(sourcePath, destinationPath).catch(throwLocalFileError);
    },
    setModifiedAt: (filePath, modifiedAt) =>
      fs.utimes(filePath, new Date(), new Date(modifiedAt)).catch(throwLocalFileError),
    async openReader(filePath) {
      const handle = await fs.open(filePath, "r").catch(throwLocalFileError);
      return {
        async read(offset, length) {
          const { buffer, bytesRead } = await handle
            .read(Buffer.allocUnsafe(length), 0, length, offset)
            .catch(throwLocalFileError);
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openWriter(filePath, offset) {
      const handle = await fs.open(filePath, offset === 0 ? "w" : "r+").catch(throwLocalFileError);
      let position = offset;
      async function write(bytes: Uint8Array): Promise<void> {
        const { bytesWritten } = await handle.write(bytes, 0, bytes.length, position).catch(throwLocalFileError);
        position += bytesWritten;
        if (bytesWritten < bytes.length) await write(bytes.subarray(bytesWritten));
      }
      return { write, close: () => handle.close() };
    },
  };
}
