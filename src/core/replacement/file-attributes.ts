import type { RemoteAttributes, RemoteClient, RemoteEntry } from "@/core/remote/remote-client";
import { ignoreErrorCodes, RemoteError } from "@/core/remote/remote-error";

/** Ignores a server's refusal. */
export async function trySetAttributes(
  client: RemoteClient,
  path: string,
  attributes: RemoteAttributes,
): Promise<void> {
  await ignoreErrorCodes(
    client.setAttributes(path, attributes),
    "unsupported",
    "permission-denied",
    "operation-failed",
  );
}

/** A server that cannot set the time does not fail the write. */
export async function trySetModifiedAt(client: RemoteClient, path: string, modifiedAt?: number): Promise<void> {
  if (modifiedAt !== undefined) await trySetAttributes(client, path, { modifiedAt });
}

function hasSameOwnership(first: RemoteEntry, second: RemoteEntry): boolean {
  return first.owner === second.owner && first.group === second.group;
}

function hasSameAccess(first: RemoteEntry, second: RemoteEntry): boolean {
  return hasSameOwnership(first, second) && first.mode === second.mode;
}

/** Gives `path` the owner, group and mode of `original` and returns its entry, or rejects with "permission-denied". */
export async function copyAccess(client: RemoteClient, original: RemoteEntry, path: string): Promise<RemoteEntry> {
  const entry = await client.lstat(path);
  if (hasSameAccess(entry, original)) return entry;

  const { owner, group, mode } = original;
  if (!hasSameOwnership(entry, original) && owner !== undefined && group !== undefined) {
    await trySetAttributes(client, path, { ownership: { owner, group } });
  }
  // The mode comes last, since both a write and a change of ownership clear the setuid and setgid bits.
  if (mode !== undefined) await trySetAttributes(client, path, { mode });
  const updatedEntry = await client.lstat(path);
  if (hasSameAccess(updatedEntry, original)) return updatedEntry;
  throw new RemoteError("permission-denied", {
    path,
    details: `Cannot set owner=${owner}, group=${group}, mode=${mode?.toString(8)}`,
  });
}
