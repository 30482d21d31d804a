import type { RemoteClient } from "@/core/remote/remote-client";
import { ignoreErrorCodes } from "@/core/remote/remote-error";
import { findAvailablePath, findEntry } from "./remote-lookup";
import { getSiblingPath, type SiblingRecord } from "./replacement-record";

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

export async function deleteSibling(client: RemoteClient, record: SiblingRecord): Promise<void> {
  // A server that refused to create the sibling can answer with the same refusal instead of "not-found".
  await ignoreErrorCodes(
    client.deleteFile(getSiblingPath(record, "new")),
    "not-found",
    "permission-denied",
    "invalid-name",
  );
}
