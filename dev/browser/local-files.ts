// LocalFiles on the browser's origin private file system.
import { type LocalEntry, LocalFileError, type LocalFiles } from "@/core/files/local-files";
import { getBaseName, getParentPath, joinPath, splitPath } from "@/core/remote/remote-path";

type MovableFileHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

async function getDirectoryHandle(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let handle = await navigator.storage.getDirectory();
  for (const name of splitPath(path)) handle = await handle.getDirectoryHandle(name, { create });
  return handle;
}

export async function getFileHandle(path: string, create = false): Promise<MovableFileHandle> {
  const directory = await getDirectoryHandle(getParentPath(path));
  return (await directory.getFileHandle(getBaseName(path), { create })) as MovableFileHandle;
}

async function toLocalEntry(
  path: string,
  handle: FileSystemFileHandle | FileSystemDirectoryHandle,
): Promise<LocalEntry> {
  if (handle.kind === "directory") return { path, name: handle.name, isDirectory: true, size: 0 };
  const { size, lastModified } = await handle.getFile();
  return { path, name: handle.name, isDirectory: false, size, modifiedAt: lastModified };
}

export const browserLocalFiles: LocalFiles = {
  downloadDirectory: "/Downloads",
  privateDirectory: "/Private",
  cacheDirectory: "/Cache",
  joinPath,
  stat: (path) =>
    Promise.any([getFileHandle(path), getDirectoryHandle(path)]).then(
      (handle) => toLocalEntry(path, handle),
      () => null,
    ),
  async list(directory) {
    const handles = await Array.fromAsync((await getDirectoryHandle(directory)).values());
    return Promise.all(handles.map((handle) => toLocalEntry(joinPath(directory, handle.name), handle)));
  },
  async createDirectory(path) {
    await getDirectoryHandle(path, true);
  },
  async delete(path) {
    if (!(await browserLocalFiles.stat(path))) return;
    await (await getDirectoryHandle(getParentPath(path))).removeEntry(getBaseName(path), { recursive: true });
  },
  async moveFile(sourcePath, destinationPath) {
    if (await browserLocalFiles.stat(destinationPath)) throw new LocalFileError("already-exists", destinationPath);
    const destinationDirectory = await getDirectoryHandle(getParentPath(destinationPath));
    await (await getFileHandle(sourcePath)).move(destinationDirectory, getBaseName(destinationPath));
  },
  // This file system has no call that sets a modification time.
  setModifiedAt: () => Promise.resolve(),
  async openReader(path) {
    if (!(await browserLocalFiles.stat(path))) throw new LocalFileError("not-found", path);
    const file = await (await getFileHandle(path)).getFile();
    return {
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: () => Promise.resolve(),
    };
  },
  async openWriter(path, offset) {
    const stream = await (await getFileHandle(path, true)).createWritable({ keepExistingData: offset > 0 });
    await stream.seek(offset);
    return { write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>), close: () => stream.close() };
  },
};
