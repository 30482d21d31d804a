import type { RunStatus } from "./job-run";
import { getRunTotals } from "./run-outcome";
import type { TransferJob } from "./transfer-job";
import type { TransferProgress } from "./transfer-queue";

const RATE_WINDOW_MS = 3000;
const STALL_THRESHOLD_MS = 6000;

/** Returns a function that measures the run's progress at the time `now`. Call it at a steady interval. */
export function createProgressSampler(job: TransferJob, status: RunStatus): (now: number) => TransferProgress {
  const samples: { time: number; doneBytes: number }[] = [];
  let lastChange = { time: 0, doneBytes: -1, doneFileCount: -1 };

  function measureRate(now: number, doneBytes: number): number {
    // The offset goes back when a file restarts.
    if (doneBytes < (samples.at(-1)?.doneBytes ?? 0)) samples.length = 0;
    samples.push({ time: now, doneBytes });
    while (samples.length > 2 && now - samples[0].time > RATE_WINDOW_MS) samples.shift();
    const elapsedMs = now - samples[0].time;
    return elapsedMs > 0 ? Math.round(((doneBytes - samples[0].doneBytes) * 1000) / elapsedMs) : 0;
  }

  return (now) => {
    const { phase } = status;
    // A run that is still connecting cannot know whether its partial file exists.
    const resumedFromBytes = phase === "preparing" ? 0 : status.resumedFromBytes;
    const { doneBytes, doneFileCount } = { ...job, ...getRunTotals(status) };
    const progress = { phase, doneBytes, doneFileCount, resumedFromBytes };
    if (phase !== "transferring") {
      lastChange.time = now;
      samples.length = 0;
      return { ...progress, bytesPerSecond: 0, isStalled: false };
    }
    if (doneBytes !== lastChange.doneBytes || doneFileCount !== lastChange.doneFileCount) {
      lastChange = { time: now, doneBytes, doneFileCount };
    }
    const isStalled = now - lastChange.time >= STALL_THRESHOLD_MS;
    return { ...progress, bytesPerSecond: measureRate(now, doneBytes), isStalled };
  };
}
