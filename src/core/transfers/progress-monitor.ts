import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { RunStatus } from "./job-run";
import { createProgressSampler } from "./progress-sampler";
import type { TransferJob } from "./transfer-job";
import type { ProgressByJobId, TransferProgress, TransferQueue } from "./transfer-queue";

const PUBLISH_INTERVAL_MS = 200;

export interface ProgressMonitor {
  progress: TransferQueue["progress"];
  /** Returns the function that stops watching. */
  watchRun(job: TransferJob, status: RunStatus): () => void;
}

/** Samples the watched runs five times a second, and calls `onTick` each time. */
export function createProgressMonitor(onTick: () => void): ProgressMonitor {
  const { setState, ...progress } = createStore<ProgressByJobId>(() => ({}));
  const samplers = new Map<string, (now: number) => TransferProgress>();
  let isTickScheduled = false;

  function scheduleTick(): void {
    if (!isTickScheduled) setTimeout(publishProgress, PUBLISH_INTERVAL_MS);
    isTickScheduled = true;
  }

  function publishProgress(): void {
    isTickScheduled = false;
    if (samplers.size > 0) scheduleTick();
    const previousState = progress.getState();
    const nextState: ProgressByJobId = {};
    for (const [jobId, sampleProgress] of samplers) {
      const sample = sampleProgress(Date.now());
      nextState[jobId] = shallow(previousState[jobId], sample) ? previousState[jobId] : sample;
    }
    onTick();
    if (!shallow(previousState, nextState)) setState(nextState, true);
  }

  return {
    progress,
    watchRun(job, status) {
      samplers.set(job.id, createProgressSampler(job, status));
      scheduleTick();
      return () => void samplers.delete(job.id);
    },
  };
}
