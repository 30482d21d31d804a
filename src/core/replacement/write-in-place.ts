import { createKeyedLock } from "@/core/async/keyed-lock";
import type { LocalFiles } from "@/core/files/local-files";
import type { RemoteEntry } from "@/core/remote/remote-client";
import { createBackup, overwriteFile } from "./in-place-backup";
import type { ReplacementJournal } from "./replacement-journal";
import type { InPlaceRecord } from "./replacement-record";
import type { WriteRequest } from "./write-request";

type WriteInPlace = (request: WriteRequest, targetPath: string) => Promise<RemoteEntry>;

/** Returns a function that overwrites a file itself, with a copy on the device until the result is verified. */
export function createInPlaceWriter(journal: ReplacementJournal, localFiles: LocalFiles): WriteInPlace {
  const withFileLock = createKeyedLock();

  async function backUpAndOverwrite(request: WriteRequest, targetPath: string): Promise<RemoteEntry> {
    const { serverId, client, source, modifiedAt, signal } = request;
    const reportOffset = (contiguousAckedOffset: number): void =>
      request.resumption?.onCheckpoint({ partialFileId: undefined, contiguousAckedOffset });
    reportOffset(0);
    // The backup must not copy what an interrupted write has left.
    await journal.recoverServer(serverId, client);
    const original = await client.lstat(targetPath);
    const record: InPlaceRecord = {
      id: crypto.randomUUID(),
      method: "in-place",
      serverId,
      account: journal.getAccount(serverId),
      targetPath,
      newSize: source.size,
      originalModifiedAt: original.modifiedAt,
    };
    return journal.withRecord(client, record, async () => {
      await createBackup(request, localFiles, record, original.size);
      await request.beforeCommit?.();
      await journal.storeRecord({ ...record, hasBackup: true });
      return overwriteFile(client, targetPath, source, { modifiedAt, signal, onAcknowledged: reportOffset });
    });
  }

  // Two writes to one file would mix their bytes.
  return (request, targetPath) =>
    withFileLock(`${request.serverId}:${targetPath}`, () => backUpAndOverwrite(request, targetPath));
}
