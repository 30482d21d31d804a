import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";
import {
  type LocalEntry,
  LocalFileError,
  type LocalFileReader,
  type LocalFiles,
  type LocalFileWriter,
} from "@/core/files/local-files";
import { getErrorMessage } from "@/core/remote/remote-error";

const FULL_DISK_THRESHOLD_BYTES = 16 * 1024 * 1024;

/** expo-file-system has no error code for a full disk, so the free space decides. */
async function runOperation<T>(operation: () => T | Promise<T>): Promise<T> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof LocalFileError) throw error;
    throw new LocalFileError(
      Paths.availableDiskSpace < FULL_DISK_THRESHOLD_BYTES ? "disk-full" : "io-failed",
      getErrorMessage(error),
    );
  }
}

export function toLocalEntry(item: File | Directory): LocalEntry {
  const location = { path: item.uri, name: item.name };
  if (item instanceof Directory) return { ...location, isDirectory: true, size: 0 };
  return { ...location, isDirectory: false, size: item.size, modifiedAt: item.lastModified ?? undefined };
}

function findItem(path: string): File | Directory | undefined {
  return [new File(path), new Directory(path)].find((item) => item.exists);
}

function openReader(path: string): LocalFileReader {
  const file = new File(path);
  if (!file.exists) throw new LocalFileError("not-found", path);
  return {
    // Garbage collection can close a content:// handle (expo/expo#47176), so none stays open between reads.
    read: (offset, length) =>
      runOperation(() => {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      }),
    close: () => Promise.resolve(),
  };
}

function openWriter(path: string, offset: number): LocalFileWriter {
  const file = new File(path);
  if (offset === 0) file.create({ overwrite: true });
  const handle = file.open(FileMode.ReadWrite);
  handle.offset = offset;
  return {
    write: (bytes) => runOperation(() => handle.writeBytes(bytes)),
    close: () => runOperation(() => handle.close()),
  };
}

function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  if (findItem(destinationPath)) throw new LocalFileError("already-exists", destinationPath);
  return new File(sourcePath).move(new File(destinationPath));
}

export function createNativeLocalFiles(): LocalFiles {
  // iOS shares all of Documents with the Files app.
  const privateParent =
    Platform.OS === "ios"
      ? new Directory(Paths.document.parentDirectory, "Library", "Application Support")
      : Paths.document;
  return {
    downloadDirectory: Paths.join(Paths.document, "Downloads"),
    privateDirectory: Paths.join(privateParent, "Private"),
    cacheDirectory: Paths.cache.uri,
    joinPath: (directory, name) => Paths.join(directory, name),
    stat: (path) =>
      runOperation(() => {
        const item = findItem(path);
        return item ? toLocalEntry(item) : null;
      }),
    list: (directory) => runOperation(() => new Directory(directory).list().map(toLocalEntry)),
    createDirectory: (path) =>
      runOperation(() => new Directory(path).create({ intermediates: true, idempotent: true })),
    delete: (path) => runOperation(() => findItem(path)?.delete()),
    moveFile: (sourcePath, destinationPath) => runOperation(() => moveFile(sourcePath, destinationPath)),
    openReader: (path) => runOperation(() => openReader(path)),
    openWriter: (path, offset) => runOperation(() => openWriter(path, offset)),
  };
}
