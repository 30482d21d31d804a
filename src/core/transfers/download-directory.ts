import pLimit from "p-limit";
import type { LocalFiles } from "@/core/files/local-files";
import { findAvailableName, getBaseName } from "@/core/remote/remote-path";
import { toLocalName } from "./local-names";
import type { TransferJob } from "./transfer-job";

/** Keeps two callers from choosing the same name. */
const claimExclusively = pLimit(1);

/** Chooses a name for `remotePath` that the download directory lacks, and has `create` occupy it. */
export function claimDownloadPath(
  localFiles: LocalFiles,
  { remotePath, isDirectory }: Pick<TransferJob, "remotePath" | "isDirectory">,
  create: (localPath: string) => Promise<void>,
): Promise<Pick<TransferJob, "name" | "localPath">> {
  const getLocalPath = (name: string): string => localFiles.joinPath(localFiles.downloadDirectory, name);
  return claimExclusively(async () => {
    await localFiles.createDirectory(localFiles.downloadDirectory);
    const name = await findAvailableName(
      toLocalName(getBaseName(remotePath)),
      async (candidate) => (await localFiles.stat(getLocalPath(candidate))) !== null,
      isDirectory,
    );
    await create(getLocalPath(name));
    return { name, localPath: getLocalPath(name) };
  });
}
