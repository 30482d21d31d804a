import { useTranslation } from "react-i18next";
import { type BrowserEntry, opensAsDirectory } from "@/core/browser/browser-entry";
import type { PickedEntry } from "@/core/files/file-picker";
import { fromStoredError } from "@/core/transfers/stored-error";
import { isJobActive, type TransferJob } from "@/core/transfers/transfer-job";
import type { DownloadSource, TransferQueue } from "@/core/transfers/transfer-queue";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { showToast } from "@/lib/feedback";
import { useFileErrorDialog } from "./use-file-error-dialog";

interface TransferActions {
  downloadEntries(entries: BrowserEntry[]): void;
  /** Downloads the file, then opens the share sheet if the user is still in the app. */
  shareEntry(entry: BrowserEntry): void;
  /** Opens a picker by calling `pickEntries`, and queues what it returns. */
  uploadEntries(pickEntries: () => Promise<PickedEntry[]>, remoteDirectory: string): void;
}

function toDownloadSource(entry: BrowserEntry): DownloadSource {
  return { path: entry.path, isDirectory: opensAsDirectory(entry), size: (entry.linkTarget ?? entry).size };
}

/** Resolves when the job is no longer active, with undefined if it was removed. */
function waitForJob({ jobs }: TransferQueue, jobId: string): Promise<TransferJob | undefined> {
  return new Promise((resolve) => {
    function checkJob(): void {
      const job = jobs.getState().find(({ id }) => id === jobId);
      if (job && isJobActive(job)) return;
      unsubscribe();
      resolve(job);
    }
    const unsubscribe = jobs.subscribe(checkJob);
    checkJob();
  });
}

export function useTransferActions(serverId: string): TransferActions {
  const { t } = useTranslation();
  const { deviceStatus, fileSharing } = useServices();
  const { transfers, pickedUploads, appLock } = useStores();
  const showFileError = useFileErrorDialog();

  async function downloadEntries(entries: BrowserEntry[]): Promise<void> {
    await transfers.enqueueDownloads(serverId, entries.map(toDownloadSource));
    showToast(t("transfers.downloadStarted", { count: entries.length }));
  }

  async function shareEntry(entry: BrowserEntry): Promise<void> {
    const [jobId] = await transfers.enqueueDownloads(serverId, [toDownloadSource(entry)]);
    const job = await waitForJob(transfers, jobId);
    if (job?.state === "failed" && job.error) throw fromStoredError(job.error);
    const isUserPresent = deviceStatus.getState().isForeground && !appLock.getState().isLocked;
    if (job?.state === "done" && isUserPresent) await fileSharing.shareFile(job.localPath);
  }

  async function uploadEntries(pickEntries: () => Promise<PickedEntry[]>, remoteDirectory: string): Promise<void> {
    const entries = await pickEntries();
    if (entries.length > 0) await pickedUploads.enqueueUploads(serverId, entries, remoteDirectory);
  }

  return {
    downloadEntries: (entries) => downloadEntries(entries).catch(showFileError),
    shareEntry: (entry) => shareEntry(entry).catch(showFileError),
    uploadEntries: (pickEntries, remoteDirectory) => uploadEntries(pickEntries, remoteDirectory).catch(showFileError),
  };
}
