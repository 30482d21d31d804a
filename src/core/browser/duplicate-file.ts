import { copyToLocalFile, verifySize, withLocalSource } from "@/core/files/file-copy";
import type { LocalFiles } from "@/core/files/local-files";
import { getCopyMode } from "@/core/remote/file-mode";
import type { RemoteClient } from "@/core/remote/remote-client";
import type { FileReplacer } from "@/core/replacement/file-replacer";
import { findAvailablePath, statRegularFile } from "@/core/replacement/remote-lookup";

interface DuplicateDependencies {
  serverId: string;
  localFiles: LocalFiles;
  replacer: FileReplacer;
}

/** Copies `path` to "name (1).ext" beside it, through a cache file. The copy appears only when it is complete. */
export async function duplicateFile(
  client: RemoteClient,
  path: string,
  { serverId, localFiles, replacer }: DuplicateDependencies,
): Promise<void> {
  await replacer.recoverServer(serverId, client);
  await replacer.verifyRestored(serverId, client, path);
  const original = await statRegularFile(client, path);
  const { size } = original;
  const localPath = localFiles.joinPath(localFiles.cacheDirectory, `duplicate-${crypto.randomUUID()}`);
  await localFiles.createDirectory(localFiles.cacheDirectory);
  try {
    const copiedSize = await copyToLocalFile(client, localFiles, {
      remotePath: path,
      localPath,
      offset: 0,
      endOffset: size,
    });
    verifySize(path, copiedSize, size);
    const copyPath = await findAvailablePath(client, path);
    await withLocalSource(localFiles, { path: localPath, size }, (source) =>
      replacer.writeFile({
        serverId,
        client,
        path: copyPath,
        source,
        disposition: "create",
        mode: getCopyMode(original),
      }),
    );
  } finally {
    await localFiles.delete(localPath);
  }
}
