import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Text } from "@/components/ui/text";
import { getTransferTotals } from "@/core/background/transfer-totals";
import { useFormatters } from "@/hooks/use-formatters";
import { useStores } from "@/hooks/use-stores";

const STATES_BY_PRIORITY = ["running", "queued", "failed", "paused"] as const;

/** "2 running · 31.4 MB/s" */
export function QueueStatus(): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { transfers } = useStores();
  const jobs = useStore(transfers.jobs);
  const state = STATES_BY_PRIORITY.find((candidate) => jobs.some((job) => job.state === candidate));
  const countedJobs = jobs.filter((job) => job.state === state);
  const { bytesPerSecond } = getTransferTotals(countedJobs, useStore(transfers.progress));
  return (
    <Text variant="subtitle" numberOfLines={1}>
      {state ? t(`transfers.count.${state}`, { count: countedJobs.length }) : t("transfers.idle")}
      {bytesPerSecond > 0 && ` · ${t("transfers.rate", { bytes: formatBytes(bytesPerSecond) })}`}
    </Text>
  );
}
