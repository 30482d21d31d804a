import pMap from "p-map";
import { writeFileContent } from "@/core/remote/file-content";
import type { RemoteClient, RemoteEntry } from "@/core/remote/remote-client";
import { RemoteError } from "@/core/remote/remote-error";
import { getParentPath, isValidEntryName, isWithinDirectory, joinPath } from "@/core/remote/remote-path";
import { findEntry } from "@/core/replacement/remote-lookup";

function getChildPath(directory: string, name: string): string {
  if (!isValidEntryName(name)) throw new RemoteError("invalid-name");
  return joinPath(directory, name);
}

export async function createDirectory(client: RemoteClient, directory: string, name: string): Promise<void> {
  await client.createDirectory(getChildPath(directory, name));
}

export async function createEmptyFile(client: RemoteClient, directory: string, name: string): Promise<void> {
  const path = getChildPath(directory, name);
  // FTP has no exclusive create.
  if (await findEntry(client, path)) throw new RemoteError("already-exists", { path });
  await writeFileContent(client, path, new Uint8Array());
}

export async function renameEntry(client: RemoteClient, entry: RemoteEntry, name: string): Promise<void> {
  if (name !== entry.name) await client.rename(entry.path, getChildPath(getParentPath(entry.path), name));
}

/** Moves nothing if one of the names is taken in `directory`, or if `directory` lies inside one of `entries`. */
export async function moveEntries(client: RemoteClient, entries: RemoteEntry[], directory: string): Promise<void> {
  const takenNames = new Set((await client.list(directory)).map((entry) => entry.name));
  for (const { name, path } of entries) {
    if (isWithinDirectory(path, directory)) throw new RemoteError("invalid-destination", { path });
    if (takenNames.has(name)) throw new RemoteError("already-exists", { path: joinPath(directory, name) });
  }
  await pMap(entries, ({ name, path }) => client.rename(path, joinPath(directory, name)), {
    concurrency: client.concurrency,
  });
}
