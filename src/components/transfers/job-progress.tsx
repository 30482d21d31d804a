import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { getDoneFraction } from "@/core/background/transfer-totals";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import type { TransferJob } from "@/core/transfers/transfer-job";
import type { TransferProgress } from "@/core/transfers/transfer-queue";
import { useFormatters } from "@/hooks/use-formatters";
import { cn } from "@/lib/cn";
import { TONES, type Tone } from "@/theme/tones";
import type { JobStatus } from "./job-status";

const STATUS_TONES: Partial<Record<JobStatus, Tone>> = {
  transferring: "primary",
  preparing: "primary",
  stalled: "warning",
  offline: "warning",
  retrying: "warning",
  failed: "destructive",
};

/** "304 MB" beside "482 MB" becomes "304". */
function omitSharedUnit(size: string, otherSize: string): string {
  const unitPattern = /\D+$/;
  return size.match(unitPattern)?.[0] === otherSize.match(unitPattern)?.[0] ? size.replace(unitPattern, "") : size;
}

interface JobProgressProps {
  job: TransferJob;
  progress: TransferProgress | undefined;
  status: JobStatus;
}

export function JobProgress({ job, progress, status }: JobProgressProps): ReactNode {
  const { t } = useTranslation();
  const { formatBytes, formatDuration, formatPercent } = useFormatters();
  const tone = STATUS_TONES[status] ?? "neutral";
  const doneBytes = progress?.doneBytes ?? job.doneBytes;
  const fraction = getDoneFraction(doneBytes, job.totalBytes);
  const bytesPerSecond = progress && status === "transferring" ? progress.bytesPerSecond : 0;
  const total = formatBytes(job.totalBytes);
  const byteCounts = t("transfers.bytesOfTotal", { done: omitSharedUnit(formatBytes(doneBytes), total), total });

  function describeRate(): string {
    const remainingMs = (Math.max(0, job.totalBytes - doneBytes) / bytesPerSecond) * 1000;
    return `${t("transfers.rate", { bytes: formatBytes(bytesPerSecond) })} · ${formatDuration(remainingMs)}`;
  }

  return (
    <View className="pt-2.5">
      <ProgressBar
        label={toDisplayText(job.name)}
        tone={tone}
        fraction={fraction}
        markerFraction={getDoneFraction(progress?.resumedFromBytes ?? 0, job.totalBytes)}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="mono" className="text-muted-foreground">
            {job.totalBytes > 0 ? `${formatPercent(fraction)} · ${byteCounts}` : ""}
          </Text>
          {bytesPerSecond > 0 ? (
            <Text variant="mono" className="text-muted-foreground">
              {describeRate()}
            </Text>
          ) : (
            <Text variant="meta" className={cn("shrink font-medium", TONES[tone].textClass)}>
              {t(`transfers.status.${status}`)}
            </Text>
          )}
        </View>
      </ProgressBar>
    </View>
  );
}
