import type { RemoteClient, RemoteEntry } from "@/core/remote/remote-client";
import { hasErrorCode, ignoreErrorCodes } from "@/core/remote/remote-error";
import { getBaseName, getParentPath } from "@/core/remote/remote-path";
import { findAvailablePath, findEntry } from "./remote-lookup";
import { getSiblingPath, type SiblingRecord } from "./replacement-record";

/** A shorter part of a sibling's name, such as ".site", can be the name of a user's file. */
const OWN_NAME_PREFIX = ".sitesk";

const pendingListings = new WeakMap<RemoteClient, Map<string, Promise<RemoteEntry[]>>>();

/** Settles a replacement that stopped somewhere between renaming the target aside and deleting it there. */
export async function restoreAsideFile(client: RemoteClient, record: SiblingRecord): Promise<void> {
  const asidePath = getSiblingPath(record, "old");
  const [asideFile, sibling, target] = await Promise.all(
    [asidePath, getSiblingPath(record, "new"), record.targetPath].map((path) => findEntry(client, path)),
  );
  if (!asideFile) return;
  const isCommitted = target !== null && sibling === null;
  if (isCommitted) await client.deleteFile(asidePath);
  // Another program can have created the target since.
  else await client.rename(asidePath, await findAvailablePath(client, record.targetPath));
}

/** Many siblings of one directory are recovered at once, and share its listing. */
function listOnce(client: RemoteClient, directory: string): Promise<RemoteEntry[]> {
  const listings = pendingListings.get(client) ?? new Map<string, Promise<RemoteEntry[]>>();
  const listing = listings.get(directory) ?? client.list(directory).finally(() => listings.delete(directory));
  pendingListings.set(client, listings.set(directory, listing));
  return listing;
}

/** ProFTPD executes a STOR line that a cut link has truncated, which creates an empty file with part of the name. */
async function deleteTruncatedSibling(client: RemoteClient, siblingPath: string): Promise<void> {
  const listing = listOnce(client, getParentPath(siblingPath));
  const entries = await ignoreErrorCodes(listing, "not-found", "permission-denied", "limit-exceeded");
  const truncatedSibling = entries?.find(
    ({ name, size }) => size === 0 && name.startsWith(OWN_NAME_PREFIX) && getBaseName(siblingPath).startsWith(name),
  );
  if (truncatedSibling) await client.deleteFile(truncatedSibling.path);
}

export async function deleteSibling(client: RemoteClient, record: SiblingRecord): Promise<void> {
  const siblingPath = getSiblingPath(record, "new");
  try {
    // A server that refused to create the sibling can answer with the same refusal instead of "not-found".
    await ignoreErrorCodes(client.deleteFile(siblingPath), "permission-denied", "invalid-name");
  } catch (error) {
    if (!hasErrorCode(error, "not-found")) throw error;
    await deleteTruncatedSibling(client, siblingPath);
  }
}
