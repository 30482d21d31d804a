import pDefer from "p-defer";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import type { LocalFiles } from "@/core/files/local-files";
import type { RemoteClient } from "@/core/remote/remote-client";
import { hasErrorCode, ignoreErrorCodes, isNetworkError, RemoteError } from "@/core/remote/remote-error";
import { getRemoteAccount, hasAccountChanged, type RemoteAccount } from "@/core/servers/remote-account";
import type { Server } from "@/core/servers/server";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { loadPagedCollection } from "@/core/storage/paged-collection";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import { findOriginalToRestore, getBackupPaths, moveBackupToDownloads, restoreBackup } from "./in-place-backup";
import { isSameFile } from "./remote-lookup";
import { REPLACEMENT_RECORD_FORMAT, type ReplacementRecord } from "./replacement-record";
import { deleteSibling, restoreAsideFile } from "./sibling-recovery";

export interface JournalDependencies {
  storage: KeyValueStorage;
  localFiles: LocalFiles;
  servers: ReadonlyStore<Server[]>;
  canJobResume(jobId: string): boolean;
}

/** A write-ahead log of replacements, so that each one can be undone after a lost link or a killed app. */
export interface ReplacementJournal {
  /** Returns the account for a new record. A record is undone only while its server logs in to that account. */
  getAccount(serverId: string): RemoteAccount;
  getRecord(id: string): ReplacementRecord | undefined;
  storeRecord(record: ReplacementRecord): Promise<void>;
  /** Stores `record` for the duration of `operation`, and undoes it if that fails. */
  withRecord<T>(client: RemoteClient, record: ReplacementRecord, operation: () => Promise<T>): Promise<T>;
  /** Undoes `record`, even if its job could resume it. */
  discardRecord(client: RemoteClient, record: ReplacementRecord): Promise<void>;
  recoverServer(serverId: string, client: RemoteClient): Promise<void>;
  verifyRestored(serverId: string, client: RemoteClient, path: string): Promise<void>;
  getServerIdsToRecover(): string[];
  forgetServer(serverId: string): Promise<void>;
}

/** Reports whether the bytes written before `error` are worth resuming. */
function isInterruption(error: unknown): boolean {
  return hasErrorCode(error, "cancelled", "data-connection-failed", "too-many-connections");
}

export async function loadReplacementJournal(dependencies: JournalDependencies): Promise<ReplacementJournal> {
  const { storage, localFiles, servers, canJobResume } = dependencies;
  const records = await loadPagedCollection(storage, REPLACEMENT_RECORD_FORMAT);
  const pendingWrites = new Map<string, Promise<void>>();
  const pendingUndos = new Map<string, Promise<void>>();

  function storeRecord(record: ReplacementRecord): Promise<void> {
    records.set(record);
    return records.flush();
  }

  async function removeRecord(record: ReplacementRecord): Promise<void> {
    if (record.method === "in-place") await localFiles.delete(getBackupPaths(localFiles, record).directory);
    records.delete(record.id);
    // A record that outlives its files is harmless: undoing it finds nothing to do.
    ignoreRejection(records.flush());
  }

  /** A sibling that is being deleted is not: an FTP server could recreate it with zeros before the resumed offset. */
  function isResumable(record: ReplacementRecord): boolean {
    if (record.method !== "sibling" || record.hasAsideFile || pendingUndos.has(record.id)) return false;
    return record.jobId !== undefined && canJobResume(record.jobId);
  }

  /** Omits the records of a server that now logs in to another account. They wait until it is changed back. */
  function getAbandonedRecords(): ReplacementRecord[] {
    return records
      .getAll()
      .filter(
        (record) =>
          !pendingWrites.has(record.id) && !isResumable(record) && !hasAccountChanged(servers.getState(), record),
      );
  }

  function getAbandonedServerRecords(serverId: string): ReplacementRecord[] {
    return getAbandonedRecords().filter((record) => record.serverId === serverId);
  }

  /** An original that could not be restored must not come back over a later, successful write. */
  function getSupersededRecords({ serverId, targetPath }: ReplacementRecord): ReplacementRecord[] {
    return getAbandonedServerRecords(serverId).filter(
      (record) => record.method === "in-place" && record.targetPath === targetPath,
    );
  }

  async function undoRecord(client: RemoteClient, record: ReplacementRecord): Promise<void> {
    try {
      if (record.method === "in-place") {
        await restoreBackup(client, localFiles, record);
      } else {
        if (record.hasAsideFile) await restoreAsideFile(client, record);
        await deleteSibling(client, record);
      }
      await removeRecord(record);
    } catch (error) {
      // The record stays for the next connection. One file that cannot be undone must not block the server.
      if (isNetworkError(error)) throw error;
    }
  }

  function discardRecord(client: RemoteClient, record: ReplacementRecord): Promise<void> {
    const undo =
      pendingUndos.get(record.id) ?? undoRecord(client, record).finally(() => pendingUndos.delete(record.id));
    pendingUndos.set(record.id, undo);
    return undo;
  }

  async function withRecord<T>(
    client: RemoteClient,
    record: ReplacementRecord,
    operation: () => Promise<T>,
  ): Promise<T> {
    const completion = pDefer<void>();
    pendingWrites.set(record.id, completion.promise);
    try {
      await storeRecord(record);
      const result = await operation();
      await Promise.all([record, ...getSupersededRecords(record)].map(removeRecord));
      return result;
    } catch (error) {
      const latestRecord = records.get(record.id) ?? record;
      const keepsRecord = isNetworkError(error) || (isInterruption(error) && isResumable(latestRecord));
      if (!keepsRecord) await discardRecord(client, latestRecord);
      throw error;
    } finally {
      pendingWrites.delete(record.id);
      completion.resolve();
    }
  }

  async function recoverServer(serverId: string, client: RemoteClient): Promise<void> {
    const inPlaceRecords = getAbandonedServerRecords(serverId).filter(({ method }) => method === "in-place");
    // One file can have several backups, of which the oldest is the original.
    for (const record of inPlaceRecords.reverse()) await discardRecord(client, record);
    const siblingRecords = getAbandonedServerRecords(serverId).filter(({ method }) => method === "sibling");
    await Promise.all(siblingRecords.map((record) => discardRecord(client, record)));
  }

  /** Returns the end of the write that is overwriting `path` in place, if there is one. */
  function findPendingOverwrite(serverId: string, path: string): Promise<void> | undefined {
    for (const [recordId, completion] of pendingWrites) {
      const record = records.get(recordId);
      if (record?.method !== "in-place" || !record.hasBackup) continue;
      if (record.serverId === serverId && record.targetPath === path) return completion;
    }
    return undefined;
  }

  async function verifyRestored(serverId: string, client: RemoteClient, path: string): Promise<void> {
    for (let write = findPendingOverwrite(serverId, path); write; write = findPendingOverwrite(serverId, path)) {
      await write;
      await recoverServer(serverId, client);
    }
    for (const record of getAbandonedServerRecords(serverId)) {
      if (record.method !== "in-place" || !(await isSameFile(client, record.targetPath, path))) continue;
      // A target that the account can no longer read has been changed by someone else since.
      const original = await ignoreErrorCodes(findOriginalToRestore(client, localFiles, record), "permission-denied");
      if (original) throw new RemoteError("restore-failed", { path });
    }
  }

  return {
    getAccount: (serverId) => getRemoteAccount(servers.getState(), serverId),
    getRecord: records.get,
    storeRecord,
    discardRecord,
    withRecord,
    recoverServer,
    verifyRestored,
    getServerIdsToRecover: () => [...new Set(getAbandonedRecords().map((record) => record.serverId))],
    async forgetServer(serverId) {
      for (const record of getAbandonedServerRecords(serverId)) {
        if (record.method === "in-place") await moveBackupToDownloads(localFiles, record);
        await removeRecord(record);
      }
    },
  };
}
