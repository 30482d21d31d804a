import type { i18n } from "i18next";
import type { NotificationTexts } from "@/core/background/background-transfers";
import type { TransferResult } from "@/core/background/result-notification";
import { getDoneFraction } from "@/core/background/transfer-totals";
import { getFormatters } from "./formatters";

function getResultKind({ failedCount, suspendedCount }: TransferResult): "failed" | "suspended" | "done" {
  if (failedCount > 0) return "failed";
  return suspendedCount > 0 ? "suspended" : "done";
}

export function createNotificationTexts(instance: i18n): NotificationTexts {
  const { t } = instance;
  return {
    describeProgress({ activeCount, doneBytes, totalBytes, bytesPerSecond }, isOnline) {
      const { formatBytes } = getFormatters(t, instance.language);
      const progressParts = [
        t("transfers.bytesOfTotal", { done: formatBytes(doneBytes), total: formatBytes(totalBytes) }),
        t("transfers.rate", { bytes: formatBytes(bytesPerSecond) }),
      ];
      return {
        channelName: t("transfers.notification.progressChannel"),
        title: t("transfers.count.active", { count: activeCount }),
        body: isOnline ? progressParts.join(" · ") : t("transfers.status.offline"),
        fraction: getDoneFraction(doneBytes, totalBytes),
      };
    },
    describeResult(result) {
      const { doneCount, failedCount, suspendedCount } = result;
      const sentences = [
        doneCount > 0 && t("transfers.notification.done", { count: doneCount }),
        failedCount > 0 && t("transfers.notification.failed", { count: failedCount }),
        suspendedCount > 0 && t("transfers.notification.suspended", { count: suspendedCount }),
      ];
      return {
        channelName: t("transfers.notification.resultChannel"),
        title: t(`transfers.notification.title.${getResultKind(result)}`),
        body: sentences.filter(Boolean).join("\n"),
      };
    },
  };
}
