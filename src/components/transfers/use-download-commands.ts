import { useTranslation } from "react-i18next";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { LocalFileError } from "@/core/files/local-files";
import type { TransferJob } from "@/core/transfers/transfer-job";
import { useDialogs } from "@/hooks/use-dialogs";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { isFinishedDownload } from "./job-status";
import { useFileErrorDialog } from "./use-file-error-dialog";

/** Commands for the files of finished downloads. Each reports its own failure. */
interface DownloadCommands {
  shareDownload(job: TransferJob): void;
  openInFiles(job: TransferJob): void;
  deleteDownload(job: TransferJob): void;
  /** Also deletes the downloads whose jobs were removed, which on Android no file manager can reach. */
  deleteAllDownloads(): void;
}

export function useDownloadCommands(): DownloadCommands {
  const { t } = useTranslation();
  const { fileSharing, localFiles } = useServices();
  const { transfers } = useStores();
  const { askConfirmation } = useDialogs();
  const showFileError = useFileErrorDialog();

  async function assertFileExists({ localPath }: TransferJob): Promise<void> {
    if (!(await localFiles.stat(localPath))) throw new LocalFileError("not-found", localPath);
  }

  function confirmDeletion(title: string, message: string): Promise<boolean> {
    return askConfirmation({ title, message, confirmLabel: t("common.delete"), isDestructive: true });
  }

  function confirmCopy(): Promise<boolean> {
    return askConfirmation({
      title: t("transfers.actions.openInFiles"),
      message: t("transfers.confirmCopy.message"),
      confirmLabel: t("transfers.confirmCopy.confirm"),
    });
  }

  async function shareDownload(job: TransferJob): Promise<void> {
    await assertFileExists(job);
    await fileSharing.shareFile(job.localPath);
  }

  async function openInFiles(job: TransferJob): Promise<void> {
    await assertFileExists(job);
    if (!fileSharing.copiesBeforeOpening || (await confirmCopy())) await fileSharing.openInFiles(job.localPath);
  }

  async function deleteDownload(job: TransferJob): Promise<void> {
    const title = t("transfers.confirmDelete.title", { name: toDisplayText(job.name) });
    if (!(await confirmDeletion(title, t("transfers.confirmDelete.message")))) return;
    await localFiles.delete(job.localPath);
    transfers.removeJob(job.id);
  }

  async function deleteAllDownloads(): Promise<void> {
    if (!(await confirmDeletion(t("transfers.confirmDelete.allTitle"), t("transfers.confirmDelete.allMessage"))))
      return;
    await localFiles.createDirectory(localFiles.downloadDirectory);
    for (const { path } of await localFiles.list(localFiles.downloadDirectory)) {
      const jobs = transfers.jobs.getState().filter((job) => job.localPath === path && job.state !== "cancelled");
      if (jobs.some((job) => job.state !== "done")) continue;
      await localFiles.delete(path);
      for (const job of jobs.filter(isFinishedDownload)) transfers.removeJob(job.id);
    }
  }

  return {
    shareDownload: (job) => shareDownload(job).catch(showFileError),
    openInFiles: (job) => openInFiles(job).catch(showFileError),
    deleteDownload: (job) => deleteDownload(job).catch(showFileError),
    deleteAllDownloads: () => deleteAllDownloads().catch(showFileError),
  };
}
