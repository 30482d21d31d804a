import type { BackupFile } from "@/core/backup/backup-file";
import { readLocalFile } from "@/core/files/local-file-content";
import type { LocalEntry, LocalFiles } from "@/core/files/local-files";
import type { KnownHost } from "@/core/servers/known-hosts";
import type { ServerRecord, VaultPayload } from "@/core/sync/vault-payload";
import { ImportError } from "./import-error";
import { type ImportFile, parseImportFile } from "./parse-import-file";
import { assertSiteCount, createSkippedEntry, type Site, type SkippedEntry } from "./site";
import { type ImportedServer, toImportedServers } from "./site-servers";

export const MAX_IMPORT_FILE_BYTES = 5 * 1024 * 1024;

export interface ImportContent {
  servers: ImportedServer[];
  knownHosts: KnownHost[];
  skippedEntries: SkippedEntry[];
}

async function readImportFile(localFiles: LocalFiles, file: LocalEntry): Promise<ImportFile> {
  if (file.size > MAX_IMPORT_FILE_BYTES) throw new ImportError("too-large");
  return parseImportFile(await readLocalFile(localFiles, file));
}

function toRestoredServer({ server, credential = {} }: ServerRecord): ImportedServer {
  return { id: server.id, updatedAt: server.updatedAt, settings: server, credential };
}

/**
 * A bad file among several becomes a skipped entry; a single one rejects with ImportError. `unlockBackup` asks for
 * the password of a backup. If it returns null, so does this function.
 */
export async function readImportFiles(
  localFiles: LocalFiles,
  files: LocalEntry[],
  unlockBackup: (backup: BackupFile) => Promise<VaultPayload | null>,
): Promise<ImportContent | null> {
  const importFiles: ImportFile[] = [];
  for (const file of files) {
    const importFile = await readImportFile(localFiles, file).catch((error) => {
      if (files.length === 1 || !(error instanceof ImportError)) throw error;
      return { entries: [createSkippedEntry({ name: file.name, group: null }, error.code)] };
    });
    importFiles.push(importFile);
  }
  const entries = importFiles.flatMap((file) => ("entries" in file ? file.entries : []));
  const sites = entries.filter((entry): entry is Site => !("skipped" in entry));
  assertSiteCount(sites.length);

  const payloads: VaultPayload[] = [];
  for (const { backup } of importFiles.filter((file) => "backup" in file)) {
    const payload = await unlockBackup(backup);
    if (!payload) return null;
    payloads.push(payload);
  }
  return {
    servers: [...payloads.flatMap((payload) => payload.servers.map(toRestoredServer)), ...toImportedServers(sites)],
    knownHosts: payloads.flatMap((payload) => payload.knownHosts),
    skippedEntries: entries.filter((entry) => "skipped" in entry),
  };
}
