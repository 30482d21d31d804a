import FolderOpen from "lucide-react-native/icons/folder-open";
import ListX from "lucide-react-native/icons/list-x";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import type { MenuAction } from "@/components/ui/action-sheet";
import type { SwipeAction } from "@/components/ui/swipe-row";
import { isJobActive, isJobFinished, type TransferJob } from "@/core/transfers/transfer-job";
import { useDialogs } from "@/hooks/use-dialogs";
import { useStores } from "@/hooks/use-stores";
import { hasJobStarted, isFinishedDownload } from "./job-status";
import { useDownloadCommands } from "./use-download-commands";

const ACTION_ICONS = {
  pause: Pause,
  pauseAll: Pause,
  resume: Play,
  resumeAll: Play,
  retry: RotateCw,
  retryAll: RotateCw,
  cancel: X,
  cancelAll: X,
  remove: ListX,
  clearFinished: ListX,
  deleteDownload: Trash,
  deleteAllDownloads: Trash,
  share: Share,
  openInFiles: FolderOpen,
};
type ActionName = keyof typeof ACTION_ICONS;

const DESTRUCTIVE_ACTIONS: ActionName[] = ["cancel", "cancelAll", "deleteDownload", "deleteAllDownloads"];

export interface JobActions {
  /** The action of the button on the job's row. */
  getPrimaryAction(job: TransferJob): MenuAction | undefined;
  getSwipeActions(job: TransferJob): SwipeAction[];
  getMenuActions(job: TransferJob): MenuAction[];
  getQueueActions(jobs: readonly TransferJob[]): MenuAction[];
}

export function useJobActions(): JobActions {
  const { t } = useTranslation();
  const { transfers } = useStores();
  const { askConfirmation } = useDialogs();
  const downloads = useDownloadCommands();

  function createAction(name: ActionName, onSelect: () => void): MenuAction {
    const label = t(`transfers.actions.${name}`);
    return { label, icon: ACTION_ICONS[name], isDestructive: DESTRUCTIVE_ACTIONS.includes(name), onSelect };
  }

  function confirmCancellation(count: number): Promise<boolean> {
    return askConfirmation({
      title: t("transfers.confirmCancel.title", { count }),
      message: t("transfers.confirmCancel.message"),
      confirmLabel: t("transfers.confirmCancel.confirm", { count }),
      isDestructive: true,
      dismissLabel: t("transfers.confirmCancel.dismiss"),
    });
  }

  async function cancelJobs(jobs: TransferJob[], cancel: () => void): Promise<void> {
    const discardsProgress = jobs.some(hasJobStarted);
    if (discardsProgress && !(await confirmCancellation(jobs.length))) return;
    cancel();
  }

  function getPrimaryAction(job: TransferJob): MenuAction | undefined {
    if (isJobActive(job) && hasJobStarted(job)) return createAction("pause", () => transfers.pauseJob(job.id));
    if (job.state === "paused") return createAction("resume", () => transfers.resumeJob(job.id));
    if (job.state === "failed") return createAction("retry", () => transfers.retryJob(job.id));
    return isFinishedDownload(job) ? createAction("openInFiles", () => downloads.openInFiles(job)) : undefined;
  }

  function getDismissAction(job: TransferJob): SwipeAction {
    return isJobFinished(job)
      ? { ...createAction("remove", () => transfers.removeJob(job.id)), variant: "secondary" }
      : {
          ...createAction("cancel", () => cancelJobs([job], () => transfers.cancelJob(job.id))),
          variant: "destructive",
        };
  }

  function getMenuActions(job: TransferJob): MenuAction[] {
    const isDownloaded = isFinishedDownload(job);
    const canRetry = job.state === "cancelled" || (job.state === "queued" && job.retryAt !== undefined);
    const dismissLabel = isJobFinished(job)
      ? t("transfers.actions.removeFromList")
      : t("transfers.confirmCancel.confirm", { count: 1 });
    return [
      isDownloaded && !job.isDirectory && createAction("share", () => downloads.shareDownload(job)),
      getPrimaryAction(job),
      canRetry && createAction("retry", () => transfers.retryJob(job.id)),
      job.state === "queued" && !hasJobStarted(job) && createAction("pause", () => transfers.pauseJob(job.id)),
      { ...getDismissAction(job), label: dismissLabel },
      isDownloaded && createAction("deleteDownload", () => downloads.deleteDownload(job)),
    ].filter((action) => typeof action === "object");
  }

  function getQueueActions(jobs: readonly TransferJob[]): MenuAction[] {
    const unfinishedJobs = jobs.filter((job) => !isJobFinished(job));
    return [
      jobs.some(isJobActive) && createAction("pauseAll", transfers.pauseAll),
      jobs.some((job) => job.state === "paused") && createAction("resumeAll", transfers.resumeAll),
      jobs.some((job) => job.state === "failed") && createAction("retryAll", transfers.retryAll),
      jobs.some(isJobFinished) && createAction("clearFinished", transfers.clearFinishedJobs),
      unfinishedJobs.length > 0 && createAction("cancelAll", () => cancelJobs(unfinishedJobs, transfers.cancelAll)),
      createAction("deleteAllDownloads", downloads.deleteAllDownloads),
    ].filter((action) => action !== false);
  }

  return { getPrimaryAction, getSwipeActions: (job) => [getDismissAction(job)], getMenuActions, getQueueActions };
}
