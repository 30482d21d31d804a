import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";
import {
  type LocalEntry,
  LocalFileError,
  type LocalFileReader,
  type LocalFiles,
  type LocalFileWriter,
} from "@/core/files/local-files";
import { listDocuments, openDocumentReader, statDocument } from "./android-documents";
import { runFileOperation } from "./file-errors";
import { isContentUri, joinLocalPath, toLocalPath, toUri } from "./local-paths";
import { nativeFilesModule } from "./native-files-module";

function toLocalEntry(path: string, item: File | Directory): LocalEntry {
  if (item instanceof Directory) return { path, name: item.name, isDirectory: true, size: 0 };
  return { path, name: item.name, isDirectory: false, size: item.size, modifiedAt: item.lastModified ?? undefined };
}

function findItem(path: string): File | Directory | undefined {
  return [new File(toUri(path)), new Directory(toUri(path))].find((item) => item.exists);
}

async function findEntry(path: string): Promise<LocalEntry | null> {
  if (isContentUri(path)) return statDocument(path);
  const item = findItem(path);
  return item ? toLocalEntry(path, item) : null;
}

/** Rejects with "not-found" if `path` does not exist. */
export async function getEntry(path: string): Promise<LocalEntry> {
  const entry = await findEntry(path);
  if (!entry) throw new LocalFileError("not-found", path);
  return entry;
}

async function listEntries(directory: string): Promise<LocalEntry[]> {
  if (isContentUri(directory)) return listDocuments(directory);
  // Android lists a missing directory as an empty one.
  await getEntry(directory);
  return new Directory(toUri(directory)).list().map((item) => toLocalEntry(joinLocalPath(directory, item.name), item));
}

async function openReader(path: string): Promise<LocalFileReader> {
  await getEntry(path);
  if (isContentUri(path)) return openDocumentReader(path);
  const handle = new File(toUri(path)).open(FileMode.ReadOnly);
  return {
    read: (offset, length) =>
      runFileOperation(() => {
        // A closed handle has no offset, and on iOS setting one raises an exception that terminates the app.
        if (handle.offset === null) throw new LocalFileError("io-failed", `The reader of ${path} is closed`);
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    close: () => runFileOperation(() => handle.close()),
  };
}

/** Expo identifies a typed array by the name of its constructor, and so rejects a Buffer. */
function toPlainUint8Array({ buffer, byteOffset, byteLength }: Uint8Array): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}

function openWriter(path: string, offset: number): LocalFileWriter {
  const file = new File(toUri(path));
  if (offset === 0) file.create({ overwrite: true });
  // Android would create the file, with zeros before `offset`.
  else if (!file.exists) throw new LocalFileError("not-found", path);
  const handle = file.open(FileMode.ReadWrite);
  handle.offset = offset;
  return {
    write: (bytes) => runFileOperation(() => handle.writeBytes(toPlainUint8Array(bytes))),
    close: () => runFileOperation(() => handle.close()),
  };
}

async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  await getEntry(sourcePath);
  if (findItem(destinationPath)) throw new LocalFileError("already-exists", destinationPath);
  // A synchronous rename lets no other move come between the check and itself.
  new File(toUri(sourcePath)).moveSync(new File(toUri(destinationPath)));
}

export function createNativeLocalFiles(): LocalFiles {
  const isIos = Platform.OS === "ios";
  // iOS shares all of Documents with the Files app.
  const privateParent = isIos
    ? new Directory(Paths.document.parentDirectory, "Library", "Application Support")
    : Paths.document;
  const accessRestored = isIos ? nativeFilesModule.restoreAccess() : Promise.resolve();

  function runWithAccess<T>(operation: () => Promise<T>): Promise<T> {
    return runFileOperation(() => accessRestored.then(operation));
  }

  return {
    downloadDirectory: joinLocalPath(toLocalPath(Paths.document.uri), "Downloads"),
    privateDirectory: joinLocalPath(toLocalPath(privateParent.uri), "Private"),
    cacheDirectory: toLocalPath(Paths.cache.uri),
    joinPath: joinLocalPath,
    stat: (path) => runWithAccess(() => findEntry(path)),
    list: (directory) => runWithAccess(() => listEntries(directory)),
    openReader: (path) => runWithAccess(() => openReader(path)),
    createDirectory: (path) =>
      runFileOperation(() => new Directory(toUri(path)).create({ intermediates: true, idempotent: true })),
    delete: (path) => runFileOperation(() => findItem(path)?.delete()),
    moveFile: (sourcePath, destinationPath) => runFileOperation(() => moveFile(sourcePath, destinationPath)),
    setModifiedAt: (path, modifiedAt) =>
      runFileOperation(() => nativeFilesModule.setModifiedAt(toUri(path), modifiedAt)),
    openWriter: (path, offset) => runFileOperation(() => openWriter(path, offset)),
  };
}
