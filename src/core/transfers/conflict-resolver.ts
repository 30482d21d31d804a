import pLimit from "p-limit";
import { rejectOnAbort } from "@/core/async/abort";
import { createPromptQueue, type PromptQueue } from "@/core/async/prompt-queue";
import { throwIfAborted } from "@/core/remote/remote-error";
import type { JobRun } from "./job-run";
import type { JobStore } from "./job-store";
import { isJobFinished, type TransferJob } from "./transfer-job";
import type { ConflictAnswer, ConflictChoice, ConflictRequest } from "./transfer-queue";

type ConflictSides = Pick<ConflictRequest, "existing" | "incoming">;

export interface ConflictResolver {
  prompts: PromptQueue<ConflictRequest, ConflictAnswer>;
  /** Returns the choice that the job already has, or asks the user. Stopping the run withdraws the question. */
  getChoice(run: JobRun, sides: ConflictSides): Promise<ConflictChoice>;
}

export function createConflictResolver(jobs: JobStore): ConflictResolver {
  const prompts = createPromptQueue<ConflictRequest, ConflictAnswer>();
  // A waiting question can become unnecessary through "apply to all".
  const askExclusively = pLimit(1);

  function getUndecidedSiblings({ id, batchId }: TransferJob): TransferJob[] {
    return jobs
      .getAll()
      .filter((job) => job.batchId === batchId && job.id !== id && !job.conflictChoice && !isJobFinished(job));
  }

  async function askUser(request: ConflictRequest, signal: AbortSignal): Promise<ConflictAnswer> {
    try {
      return await rejectOnAbort(prompts.ask(request), signal);
    } finally {
      const withdrawnPrompt = prompts.getState().find((prompt) => prompt.request === request);
      withdrawnPrompt?.respond({ choice: "skip", appliesToAll: false });
    }
  }

  function getStoredChoice(jobId: string, canReplace: boolean): ConflictChoice | undefined {
    const choice = jobs.get(jobId)?.conflictChoice;
    return choice === "replace" && !canReplace ? undefined : choice;
  }

  async function getChoice({ job, status, signal, updateJob }: JobRun, sides: ConflictSides): Promise<ConflictChoice> {
    const { id: jobId, serverId, remotePath } = job;
    const canReplace = sides.existing.isDirectory === sides.incoming.isDirectory;

    async function askAndStore(): Promise<ConflictChoice> {
      throwIfAborted(signal);
      const remainingCount = getUndecidedSiblings(job).length;
      const answer = await askUser({ ...sides, jobId, serverId, remotePath, canReplace, remainingCount }, signal);
      const siblings = answer.appliesToAll ? getUndecidedSiblings(job) : [];
      for (const { id } of siblings) jobs.update(id, { conflictChoice: answer.choice });
      return answer.choice;
    }

    const previousPhase = status.phase;
    status.phase = "asking";
    const conflictChoice =
      getStoredChoice(jobId, canReplace) ??
      (await rejectOnAbort(
        askExclusively(() => getStoredChoice(jobId, canReplace) ?? askAndStore()),
        signal,
      ));
    status.phase = previousPhase;
    updateJob({ conflictChoice });
    return conflictChoice;
  }

  return { prompts, getChoice };
}
