import { rejectOnAbort } from "@/core/async/abort";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import type { LocalFiles } from "@/core/files/local-files";
import type { ConnectionPool } from "@/core/remote/connection-pool";
import { RemoteError, throwIfAborted } from "@/core/remote/remote-error";
import type { FileReplacer } from "@/core/replacement/file-replacer";
import { hasAccountChanged } from "@/core/servers/remote-account";
import type { Server } from "@/core/servers/server";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import { createDownloadSteps } from "./download-steps";
import { createDuplicateSteps } from "./duplicate-steps";
import { loadJobManifest, ROOT_ITEM_ID } from "./job-manifest";
import type { JobRun, RunStatus, TransferSteps } from "./job-run";
import type { JobStore } from "./job-store";
import { scanDirectories, transferFiles } from "./process-items";
import { fromStoredError } from "./stored-error";
import type { TransferJob } from "./transfer-job";
import { createUploadSteps, type UploadDependencies } from "./upload-steps";
import { getWorkDirectory } from "./work-directory";

/** A killed app repeats at most this much of its work. */
const CHECKPOINT_INTERVAL_MS = 1000;

const STEP_FACTORIES = { upload: createUploadSteps, download: createDownloadSteps, duplicate: createDuplicateSteps };

export interface RunDependencies extends UploadDependencies {
  storage: KeyValueStorage;
  localFiles: LocalFiles;
  connections: ConnectionPool;
  servers: ReadonlyStore<Server[]>;
  jobs: JobStore;
  replacer: FileReplacer;
}

function resetManifest({ job, manifest, status }: JobRun, state: "pending" | "skipped"): void {
  const size = job.isDirectory ? 0 : job.totalBytes;
  // A skipped directory counts as one skipped file.
  const isDirectory = job.isDirectory && state === "pending";
  status.resumedFromBytes = 0;
  manifest.clear();
  manifest.setItem({ id: ROOT_ITEM_ID, localPath: job.localPath, isDirectory, size, state, contiguousAckedOffset: 0 });
}

/** Continues with the stored manifest, unless the destination directory has been deleted since. */
async function prepareManifest(run: JobRun, steps: TransferSteps, jobs: JobStore): Promise<void> {
  const { job, manifest } = run;
  for (const { id } of manifest.getItems("failed")) manifest.updateItem(id, { state: "pending", error: undefined });
  if (job.isDirectory && !(job.hasDestination && (await steps.hasDestinationDirectory()))) {
    const isSkipped = (await steps.chooseDestinationDirectory()) === "skipped";
    resetManifest(run, isSkipped ? "skipped" : "pending");
    await manifest.flush();
    run.updateJob({ hasDestination: !isSkipped });
    await jobs.flush();
  } else if (manifest.getItemCount() === 0) {
    resetManifest(run, "pending");
  }
}

async function executeRun(run: JobRun, dependencies: RunDependencies): Promise<void> {
  const { job, manifest } = run;
  const steps = STEP_FACTORIES[job.direction](run, dependencies);
  await run.replacer.recoverServer(job.serverId, run.client);
  await prepareManifest(run, steps, dependencies.jobs);
  await scanDirectories(run, steps);
  if (job.isDirectory) run.updateJob(manifest.totals);
  run.status.phase = "transferring";
  await transferFiles(run, steps);
  const firstFileError = manifest.getItems("failed")[0]?.error;
  if (firstFileError) throw fromStoredError(firstFileError);
}

/** Makes one attempt at `job`, continuing from its stored manifest. Settles only when nothing is in flight any more. */
export async function runJob(
  job: TransferJob,
  status: RunStatus,
  abortController: AbortController,
  dependencies: RunDependencies,
): Promise<void> {
  const { storage, localFiles, connections, servers, jobs, replacer } = dependencies;
  const { signal } = abortController;
  await localFiles.createDirectory(getWorkDirectory(localFiles, job.id));
  const manifest = await loadJobManifest(storage, job.id);
  status.manifest = manifest;
  status.resumedFromBytes = manifest.totals.doneBytes;
  throwIfAborted(signal);
  // A later edit closes the connection, so the run cannot reach another account.
  if (hasAccountChanged(servers.getState(), job)) {
    const { protocolFamily, username, host, port } = job.account;
    throw new RemoteError("server-changed", { details: `Queued for ${protocolFamily}://${username}@${host}:${port}` });
  }
  const run: JobRun = {
    job,
    client: await rejectOnAbort(connections.getClient(job.serverId), signal),
    replacer,
    localFiles,
    manifest,
    status,
    signal,
    abort: () => abortController.abort(),
    updateJob(changes) {
      run.job = { ...run.job, ...changes };
      jobs.update(job.id, changes);
    },
  };

  // A checkpoint that cannot be stored only makes a later run resume from an earlier offset.
  const checkpointTimer = setInterval(() => ignoreRejection(manifest.flush()), CHECKPOINT_INTERVAL_MS);
  try {
    await executeRun(run, dependencies);
  } finally {
    clearInterval(checkpointTimer);
    await Promise.allSettled([manifest.flush()]);
  }
}
