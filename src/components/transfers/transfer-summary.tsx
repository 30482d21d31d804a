import { router, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { ProgressBar } from "@/components/ui/progress-bar";
import { StatusLine } from "@/components/ui/status-line";
import { Text } from "@/components/ui/text";
import { getDoneFraction, getTransferTotals } from "@/core/background/transfer-totals";
import { isJobActive, type TransferJob } from "@/core/transfers/transfer-job";
import { useFormatters } from "@/hooks/use-formatters";
import { usePausableStore } from "@/hooks/use-pausable-store";
import { useStores } from "@/hooks/use-stores";
import { wasJobSkipped } from "./job-status";

const RECENT_DURATION_MS = 10 * 60_000;

const IDLE_STATES_BY_PRIORITY = [
  { state: "failed", tone: "destructive" },
  { state: "paused", tone: "neutral" },
  { state: "done", tone: "success" },
] as const;

function shouldShowJob(job: TransferJob): boolean {
  return job.state !== "done" || (!wasJobSkipped(job) && Date.now() - (job.finishedAt ?? 0) < RECENT_DURATION_MS);
}

function TransfersLink({ summary, children }: { summary: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t("transfers.showTransfers", { summary })}
      onPress={() => router.navigate("/transfers")}
      className="min-h-11 max-w-[280px] justify-center gap-1.5 active:opacity-70"
    >
      {children}
    </Pressable>
  );
}

function ActiveSummary({ jobs }: { jobs: TransferJob[] }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const progress = usePausableStore(useStores().transfers.progress, !useIsFocused());
  const { activeCount, doneBytes, totalBytes } = getTransferTotals(jobs, progress);
  const fraction = getDoneFraction(doneBytes, totalBytes);
  const label = t("transfers.count.active", { count: activeCount });
  return (
    <TransfersLink summary={`${label}, ${formatPercent(fraction)}`}>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="meta" numberOfLines={1} className="shrink">
          {label}
        </Text>
        <Text variant="mono" className="text-muted-foreground">
          {formatPercent(fraction)}
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </TransfersLink>
  );
}

/** The state of one server's jobs, as a link to the Transfers tab. Without a recent job, it shows `fallback`. */
export function TransferSummary({ serverId, fallback }: { serverId: string; fallback?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const allJobs = usePausableStore(useStores().transfers.jobs, !useIsFocused());
  const jobs = allJobs.filter((job) => job.serverId === serverId);
  if (jobs.some(isJobActive)) return <ActiveSummary jobs={jobs} />;

  const shownJobs = jobs.filter(shouldShowJob);
  const idleState = IDLE_STATES_BY_PRIORITY.find(({ state }) => shownJobs.some((job) => job.state === state));
  if (!idleState) return fallback;
  const count = shownJobs.filter((job) => job.state === idleState.state).length;
  const label = t(`transfers.count.${idleState.state}`, { count });
  return (
    <TransfersLink summary={label}>
      <StatusLine tone={idleState.tone} label={label} />
    </TransfersLink>
  );
}
