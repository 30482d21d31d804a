import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Text } from "@/components/ui/text";
import { getTotalRate } from "@/core/background/transfer-totals";
import { useFormatters } from "@/hooks/use-formatters";
import { useStores } from "@/hooks/use-stores";

const STATES_BY_PRIORITY = ["running", "queued", "failed", "paused"] as const;

/** "2 running · 31.4 MB/s" */
export function QueueStatus(): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { transfers } = useStores();
  const counts = useStore(transfers.counts);
  const state = STATES_BY_PRIORITY.find((candidate) => counts[candidate] > 0);
  const bytesPerSecond = useStore(transfers.progress, getTotalRate);
  return (
    <Text variant="subtitle" numberOfLines={1}>
      {state ? t(`transfers.count.${state}`, { count: counts[state] }) : t("transfers.idle")}
      {state === "running" && bytesPerSecond > 0 && ` · ${t("transfers.rate", { bytes: formatBytes(bytesPerSecond) })}`}
    </Text>
  );
}
