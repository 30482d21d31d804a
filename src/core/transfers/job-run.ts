import type { LocalFiles } from "@/core/files/local-files";
import type { RemoteClient } from "@/core/remote/remote-client";
import { joinPath } from "@/core/remote/remote-path";
import type { FileReplacer } from "@/core/replacement/file-replacer";
import { type JobManifest, ROOT_ITEM_ID, type TransferItem } from "./job-manifest";
import type { RestartReason, TransferJob } from "./transfer-job";
import type { TransferProgress } from "./transfer-queue";

export type FileVersion = Pick<TransferItem, "size" | "modifiedAt">;

/** What a run has done so far. The run changes it in place, and the queue samples it. */
export interface RunStatus extends Pick<TransferProgress, "phase" | "resumedFromBytes"> {
  manifest?: JobManifest;
}

/** One attempt at a job, on one connection. */
export interface JobRun {
  /** As it was before this run, plus the changes made through `updateJob`. */
  job: TransferJob;
  client: RemoteClient;
  replacer: FileReplacer;
  localFiles: LocalFiles;
  manifest: JobManifest;
  status: RunStatus;
  signal: AbortSignal;
  abort(): void;
  updateJob(changes: Partial<TransferJob>): void;
}

/** A directory's child, before it has an id. */
export type ChildItem = Omit<TransferItem, "id" | "contiguousAckedOffset"> & { remoteName: string };

/** The steps of a run that depend on its direction. */
export interface TransferSteps {
  /** Reports whether the directory that an earlier run chose still exists. */
  hasDestinationDirectory(): Promise<boolean>;
  chooseDestinationDirectory(): Promise<"done" | "skipped">;
  /** Creates `directory` at the destination and returns its children at the source. */
  expandDirectory(directory: TransferItem): Promise<ChildItem[]>;
  transferFile(file: TransferItem): Promise<"done" | "skipped">;
}

function getItemPath(rootPath: string, itemId: string): string {
  return itemId === ROOT_ITEM_ID ? rootPath : joinPath(rootPath, itemId);
}

export function getRemotePath({ job }: JobRun, itemId: string): string {
  return getItemPath(job.remotePath, itemId);
}

/** Returns the path that a download or a duplicate reads the item from. */
export function getRemoteSourcePath({ job }: JobRun, itemId: string): string {
  return getItemPath(job.originalPath ?? job.remotePath, itemId);
}

export function isSameVersion(first: FileVersion, second: FileVersion): boolean {
  return first.size === second.size && first.modifiedAt === second.modifiedAt;
}

/** Lowers the item's offset to what its destination really holds. */
export function rewindItem({ manifest, status }: JobRun, itemId: string, offset: number): void {
  const lostBytes = manifest.getItem(itemId).contiguousAckedOffset - offset;
  status.resumedFromBytes = Math.max(0, status.resumedFromBytes - lostBytes);
  manifest.updateItem(itemId, { contiguousAckedOffset: offset });
}

export function restartItem(run: JobRun, itemId: string, restartReason: RestartReason): void {
  if (run.manifest.getItem(itemId).contiguousAckedOffset > 0) run.updateJob({ restartReason });
  rewindItem(run, itemId, 0);
}

/** Records the source's current version, and restarts the item if its partial file belongs to another. */
export function setSourceVersion(run: JobRun, itemId: string, { size, modifiedAt }: FileVersion): void {
  if (isSameVersion(run.manifest.getItem(itemId), { size, modifiedAt })) return;
  restartItem(run, itemId, "source-changed");
  run.manifest.updateItem(itemId, { size, modifiedAt });
  const { totalBytes } = run.manifest.totals;
  if (totalBytes !== run.job.totalBytes) run.updateJob({ totalBytes });
}
