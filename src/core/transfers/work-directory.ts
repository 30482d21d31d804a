// A job's work directory holds its partial downloads. It is created before the manifest and deleted after it, so the
// directories also tell which jobs have left data behind.
import type { LocalFiles } from "@/core/files/local-files";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { loadJobManifest } from "./job-manifest";

function getWorkRoot(localFiles: LocalFiles): string {
  return localFiles.joinPath(localFiles.privateDirectory, "transfers");
}

export function getWorkDirectory(localFiles: LocalFiles, jobId: string): string {
  return localFiles.joinPath(getWorkRoot(localFiles), jobId);
}

export async function listJobIdsWithWorkData(localFiles: LocalFiles): Promise<string[]> {
  const workRoot = getWorkRoot(localFiles);
  return (await localFiles.stat(workRoot)) ? (await localFiles.list(workRoot)).map(({ name }) => name) : [];
}

/** Deletes the job's manifest and partial downloads. */
export async function deleteWorkData(storage: KeyValueStorage, localFiles: LocalFiles, jobId: string): Promise<void> {
  const manifest = await loadJobManifest(storage, jobId);
  manifest.clear();
  await manifest.flush();
  await localFiles.delete(getWorkDirectory(localFiles, jobId));
}
