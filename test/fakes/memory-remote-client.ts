import type { RemoteClient } from "@/core/remote/remote-client";
import { RemoteError, throwIfAborted } from "@/core/remote/remote-error";
import { getBaseName, getParentPath, joinPath } from "@/core/remote/remote-path";
import { createNode, type MemoryFileSystem } from "./memory-file-system";

export const MEMORY_HOME_DIRECTORY = "/home/deploy";
const CHUNK_BYTES = 16 * 1024;
const OWNER_READ = 0o400;
const OWNER_WRITE = 0o200;

export function createMemoryRemoteClient(files: MemoryFileSystem, onClose?: () => void): RemoteClient {
  let isClosed = false;

  async function runRequest<T>(handleRequest: () => T): Promise<T> {
    if (isClosed) throw new RemoteError("connection-lost");
    return handleRequest();
  }

  function resolveWritablePath(path: string): string {
    const nodePath = files.resolveParent(path);
    if ((files.getNode(getParentPath(nodePath)).mode & OWNER_WRITE) === 0)
      throw new RemoteError("permission-denied", { path });
    return nodePath;
  }

  function resolveNewPath(path: string): string {
    if (files.nodes.has(files.resolveParent(path))) throw new RemoteError("already-exists", { path });
    return resolveWritablePath(path);
  }

  function deleteNode(path: string, expectsDirectory: boolean): void {
    const nodePath = resolveWritablePath(path);
    const isDirectory = files.getNode(nodePath).type === "directory";
    if (isDirectory !== expectsDirectory || files.getChildPaths(nodePath).length > 0)
      throw new RemoteError("operation-failed", { path });
    files.nodes.delete(nodePath);
  }

  return {
    concurrency: 8,
    getHomeDirectory: () => runRequest(() => MEMORY_HOME_DIRECTORY),
    list: (path) =>
      runRequest(() => {
        const directory = files.resolvePath(path);
        files.getNode(directory, OWNER_READ);
        return files.getChildPaths(directory).map((child) => files.getEntry(joinPath(path, getBaseName(child)), child));
      }),
    stat: (path) => runRequest(() => files.getEntry(path, files.resolvePath(path))),
    lstat: (path) => runRequest(() => files.getEntry(path, files.resolveParent(path))),
    readLink: (path) => runRequest(() => files.getNode(files.resolveParent(path)).content.toString()),
    resolvePath: (path) => runRequest(() => files.resolvePath(path)),
    createDirectory: (path) => runRequest(() => void files.addDirectory(resolveNewPath(path))),
    rename: (source, destination) =>
      runRequest(() => files.moveTree(resolveWritablePath(source), resolveNewPath(destination))),
    renameOverwriting: (source, destination) =>
      runRequest(() => files.moveTree(resolveWritablePath(source), resolveWritablePath(destination))),
    deleteFile: (path) => runRequest(() => deleteNode(path, false)),
    deleteDirectory: (path) => runRequest(() => deleteNode(path, true)),
    setAttributes: (path, { mode, modifiedAt, ownership }) =>
      runRequest(() => {
        const node = files.getNode(files.resolvePath(path));
        Object.assign(node, { mode: mode ?? node.mode, modifiedAt: modifiedAt ?? node.modifiedAt }, ownership);
      }),
    async readFile(path, { offset, endOffset, onChunk, signal }) {
      const { content } = await runRequest(() => files.getNode(files.resolvePath(path), OWNER_READ));
      const range = content.subarray(offset, endOffset);
      for (let start = 0; start < range.length; start += CHUNK_BYTES) {
        await runRequest(() => throwIfAborted(signal));
        await onChunk(range.subarray(start, start + CHUNK_BYTES));
      }
    },
    async writeFile(path, { disposition, offset, endOffset, mode, readChunk, onAcknowledged, signal }) {
      const node = await runRequest(() => {
        throwIfAborted(signal);
        const isNew =
          disposition === "create" || (disposition === "truncate" && !files.nodes.has(files.resolvePath(path)));
        return isNew
          ? files.addNode(resolveNewPath(path), createNode("file"))
          : files.getNode(files.resolvePath(path), OWNER_WRITE);
      });
      node.mode = mode ?? node.mode;
      node.modifiedAt = Date.now();
      if (disposition === "truncate") node.content = Buffer.alloc(0);
      for (let start = offset; start < endOffset; start += CHUNK_BYTES) {
        const end = Math.min(start + CHUNK_BYTES, endOffset);
        const chunk = await readChunk(start, end - start);
        if (chunk.length !== end - start) throw new RemoteError("size-mismatch", { path });
        await runRequest(() => throwIfAborted(signal));
        node.content = Buffer.concat([node.content.subarray(0, start), chunk, node.content.subarray(end)]);
        onAcknowledged?.(end);
      }
      if (node.content.length !== endOffset) throw new RemoteError("size-mismatch", { path });
    },
    ping: () => runRequest(() => undefined),
    async close() {
      if (isClosed) return;
      isClosed = true;
      onClose?.();
    },
  };
}
