import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { getDoneFraction } from "@/core/background/transfer-totals";
import { findServer } from "@/core/servers/server-store";
import { fromStoredError } from "@/core/transfers/stored-error";
import type { TransferJob } from "@/core/transfers/transfer-job";
import type { TransferProgress } from "@/core/transfers/transfer-queue";
import { useFormatters } from "@/hooks/use-formatters";
import { useStores } from "@/hooks/use-stores";
import { describeError } from "@/i18n/describe-error";
import { wasJobSkipped } from "./job-status";

interface JobDescription {
  /** "212 of 300 files · Production". The server's name is last, since it can be cut short. */
  summary: string;
  /** Why the job failed, waits or started over. */
  notice?: { text: string; tone: "destructive" | "warning" };
}

export function useServerName(serverId: string): string {
  const { t } = useTranslation();
  const serverName = useStore(useStores().servers, (servers) => findServer(servers, serverId)?.name);
  return serverName ?? t("transfers.deletedServer");
}

export function useJobDescription(job: TransferJob, progress: TransferProgress | undefined): JobDescription {
  const { t } = useTranslation();
  const { formatBytes, formatPercent } = useFormatters();
  const serverName = useServerName(job.serverId);

  function describeFiles(count: number): string {
    if (job.state === "done") return t("transfers.files.total", { count: job.doneFileCount });
    return t("transfers.files.progress", { count, doneCount: progress?.doneFileCount ?? job.doneFileCount });
  }

  function getNotice(): JobDescription["notice"] {
    if (job.state === "failed" && job.isDirectory && job.failedFileCount > 0) {
      return { text: t("transfers.files.failed", { count: job.failedFileCount }), tone: "destructive" };
    }
    if (job.error && (job.state === "failed" || job.state === "queued")) {
      const { title } = describeError(fromStoredError(job.error), t);
      return { text: title, tone: job.state === "failed" ? "destructive" : "warning" };
    }
    return job.restartReason && { text: t(`transfers.restarted.${job.restartReason}`), tone: "warning" };
  }

  if (wasJobSkipped(job)) return { summary: serverName };
  const resumedFraction = getDoneFraction(progress?.resumedFromBytes ?? 0, job.totalBytes);
  const summaryParts = [
    job.isDirectory && job.fileCount !== undefined && describeFiles(job.fileCount),
    job.skippedFileCount > 0 && t("transfers.files.skipped", { count: job.skippedFileCount }),
    job.state === "done" && formatBytes(job.totalBytes),
    resumedFraction > 0 && t("transfers.resumedFrom", { percent: formatPercent(resumedFraction) }),
    serverName,
  ];
  return { summary: summaryParts.filter(Boolean).join(" · "), notice: getNotice() };
}
