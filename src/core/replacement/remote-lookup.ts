import type { RemoteClient, RemoteEntry } from "@/core/remote/remote-client";
import { ignoreErrorCodes, RemoteError } from "@/core/remote/remote-error";
import { findAvailableName, getBaseName, getParentPath, joinPath } from "@/core/remote/remote-path";

/** The file that a write changes. */
export interface Target {
  path: string;
  /** Null if the file does not exist yet. */
  entry: RemoteEntry | null;
}

/** Does not follow a link. Returns null if `path` does not exist. */
export function findEntry(client: RemoteClient, path: string): Promise<RemoteEntry | null> {
  return ignoreErrorCodes(client.lstat(path), "not-found");
}

/** Follows links. Rejects for anything but a regular file, since opening a FIFO would block the SFTP session. */
export async function statRegularFile(client: RemoteClient, path: string): Promise<RemoteEntry> {
  const entry = await client.stat(path);
  if (entry.type !== "file") throw new RemoteError("unsupported", { path, details: `Not a file: type=${entry.type}` });
  return entry;
}

/** Returns the first of "logo.png", "logo (1).png", ... in the directory of `path` that does not exist. */
export async function findAvailablePath(client: RemoteClient, path: string, isDirectory = false): Promise<string> {
  const directory = getParentPath(path);
  const isTaken = async (name: string): Promise<boolean> =>
    (await findEntry(client, joinPath(directory, name))) !== null;
  return joinPath(directory, await findAvailableName(getBaseName(path), isTaken, isDirectory));
}

/** Follows a link at `path`. Rejects with "already-exists" if something other than a regular file is there. */
export async function resolveTarget(client: RemoteClient, path: string): Promise<Target> {
  const target = { path, entry: await findEntry(client, path) };
  if (target.entry?.type === "symlink") {
    target.path = await client.resolvePath(path);
    target.entry = await findEntry(client, target.path);
  }
  if (target.entry && target.entry.type !== "file") throw new RemoteError("already-exists", { path });
  return target;
}

/** Follows links, also in parent directories where the server can resolve them. */
export async function isSameFile(client: RemoteClient, firstPath: string, secondPath: string): Promise<boolean> {
  async function tryResolvePath(path: string): Promise<string> {
    const request = client.resolvePath(path);
    return (
      (await ignoreErrorCodes(request, "not-found", "permission-denied", "unsupported", "operation-failed")) ?? path
    );
  }
  return firstPath === secondPath || (await tryResolvePath(firstPath)) === (await tryResolvePath(secondPath));
}
