import type { Cipher } from "@/core/crypto/cipher";
import { writeLocalFile } from "@/core/files/local-file-content";
import type { LocalFiles } from "@/core/files/local-files";
import { ImportError } from "@/core/import/import-error";
import { MAX_IMPORT_FILE_BYTES } from "@/core/import/read-import-files";
import type { ServerDataStores } from "@/core/servers/server-data-stores";
import { omitTombstones } from "@/core/servers/server-store";
import { PAYLOAD_FORMAT_VERSION, type VaultPayload } from "@/core/sync/vault-payload";
import { encryptBackup } from "./backup-file";

/** Lists the oldest servers first, so that the same ones are within the plan's limit after a restore. */
async function collectPayload({ servers, credentials, knownHosts }: ServerDataStores): Promise<VaultPayload> {
  const serversByAge = omitTombstones(servers.getState()).sort((first, second) => first.createdAt - second.createdAt);
  const records = serversByAge.map(async (server) => ({
    server,
    credential: (await credentials.getCredential(server.id)) ?? undefined,
  }));
  return {
    formatVersion: PAYLOAD_FORMAT_VERSION,
    servers: await Promise.all(records),
    knownHosts: knownHosts.getState(),
  };
}

/** Writes the servers, their credentials and the known hosts to an encrypted file in the cache. Returns its path. */
export async function writeBackup(
  { cipher, localFiles }: { cipher: Cipher; localFiles: LocalFiles },
  stores: ServerDataStores,
  password: string,
): Promise<string> {
  const json = encryptBackup(cipher, await collectPayload(stores), password);
  if (json.length > MAX_IMPORT_FILE_BYTES) throw new ImportError("backup-too-large");
  const directory = localFiles.joinPath(localFiles.cacheDirectory, "backup");
  const path = localFiles.joinPath(directory, `siteskiff-backup-${new Date().toISOString().slice(0, 10)}.json`);
  // On Android the receiving app can read the file after the share sheet has closed, so only the next backup removes it.
  await localFiles.delete(directory);
  await localFiles.createDirectory(directory);
  await writeLocalFile(localFiles, path, Buffer.from(json));
  return path;
}
