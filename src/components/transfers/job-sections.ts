import { isJobFinished, type TransferJob, type TransferState } from "@/core/transfers/transfer-job";

export const JOB_FILTERS = ["all", "active", "failed", "done"] as const;
export type JobFilter = (typeof JOB_FILTERS)[number];

/** A section's name, or a job. */
export type JobListItem = "today" | "earlier" | TransferJob;

const FILTERS_BY_STATE: Record<TransferState, JobFilter> = {
  queued: "active",
  running: "active",
  paused: "active",
  failed: "failed",
  done: "done",
  cancelled: "done",
};

function getFinishedAt(job: TransferJob): number {
  return job.finishedAt ?? job.createdAt;
}

function createSection(name: "today" | "earlier", jobs: TransferJob[]): JobListItem[] {
  return jobs.length > 0 ? [name, ...jobs] : [];
}

/** Unfinished jobs come first, in queue order, so that pausing one moves no row. Finished ones follow, newest first. */
export function getJobListItems(allJobs: readonly TransferJob[], filter: JobFilter): JobListItem[] {
  const jobs = allJobs.filter((job) => filter === "all" || FILTERS_BY_STATE[job.state] === filter);
  const finishedJobs = jobs.filter(isJobFinished).sort((left, right) => getFinishedAt(right) - getFinishedAt(left));
  const startOfToday = new Date().setHours(0, 0, 0, 0);
  const todayJobs = finishedJobs.filter((job) => getFinishedAt(job) >= startOfToday);
  return [
    ...jobs.filter((job) => !isJobFinished(job)),
    ...createSection("today", todayJobs),
    ...createSection("earlier", finishedJobs.slice(todayJobs.length)),
  ];
}
