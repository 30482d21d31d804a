import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import FolderDown from "lucide-react-native/icons/folder-down";
import FolderUp from "lucide-react-native/icons/folder-up";
import SkipForward from "lucide-react-native/icons/skip-forward";
import X from "lucide-react-native/icons/x";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Badge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/button";
import { type IconComponent, IconTile } from "@/components/ui/icon";
import { RowMenuButton } from "@/components/ui/row-menu-button";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { getDoneFraction } from "@/core/background/transfer-totals";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { getParentPath } from "@/core/remote/remote-path";
import { isJobFinished, type TransferJob } from "@/core/transfers/transfer-job";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsCompact } from "@/hooks/use-is-compact";
import { useIsTwoPane } from "@/hooks/use-is-two-pane";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { cn } from "@/lib/cn";
import { TONES, type Tone } from "@/theme/tones";
import { JobProgress } from "./job-progress";
import { getJobStatus, hasJobStarted, isFinishedDownload, type JobStatus } from "./job-status";
import { useCurrentJob } from "./use-current-job";
import type { JobActions } from "./use-job-actions";
import { useJobDescription } from "./use-job-description";

const FILE_ICONS = { upload: ArrowUp, download: ArrowDown, duplicate: CopyPlus };
const DIRECTORY_ICONS = { upload: FolderUp, download: FolderDown, duplicate: CopyPlus };

/** For rows without a button. A banner already says that the device is offline. */
const STATUS_BADGES: Partial<Record<JobStatus, { status: JobStatus; icon: IconComponent; tone?: Tone }>> = {
  queued: { status: "queued", icon: Clock },
  offline: { status: "queued", icon: Clock },
  done: { status: "done", icon: Check, tone: "success" },
  skipped: { status: "skipped", icon: SkipForward },
  cancelled: { status: "cancelled", icon: X },
};

interface JobRowProps {
  job: TransferJob;
  actions: JobActions;
  onPress(job: TransferJob): void;
  onLongPress(job: TransferJob): void;
}

/**
 * Subscribes to the job's progress itself, so that an update renders no other row. It is memoized because each job that
 * finishes changes the index of all later rows, and FlashList then calls `renderItem` for them.
 */
export const JobRow = memo(function JobRow({ job: listedJob, actions, onPress, onLongPress }: JobRowProps): ReactNode {
  const { t } = useTranslation();
  const job = useCurrentJob(listedJob);
  const { formatPercent } = useFormatters();
  const progress = useStore(useStores().transfers.progress, (progressByJobId) => progressByJobId[job.id]);
  const isOnline = useStore(useServices().deviceStatus, (deviceStatus) => deviceStatus.isOnline);
  const { summary, notice } = useJobDescription(job, progress);
  const isCompact = useIsCompact();
  const hasMenuButton = useIsTwoPane();
  const name = toDisplayText(job.name);
  const status = getJobStatus(job, progress, isOnline);
  const showsProgress = !isJobFinished(job) && (hasJobStarted(job) || status === "paused");
  const primaryAction = actions.getPrimaryAction(job);
  const badge = primaryAction ? undefined : STATUS_BADGES[status];
  const statusText = t(`transfers.status.${status}`);
  // Voice control needs the visible texts first and in their order. The Set omits a status that is among them.
  const labelParts = new Set([
    isFinishedDownload(job) && statusText,
    summary,
    badge && t(`transfers.status.${badge.status}`),
    notice?.text,
    statusText,
    t(`transfers.direction.${job.direction}`),
    showsProgress && formatPercent(getDoneFraction(progress?.doneBytes ?? job.doneBytes, job.totalBytes)),
    toDisplayText(getParentPath(job.remotePath)),
  ]);

  const statusBadge = badge && (
    <Badge icon={badge.icon} tone={badge.tone} label={t(`transfers.status.${badge.status}`)} />
  );
  const buttons = (
    <>
      {primaryAction && (
        <IconButton
          icon={primaryAction.icon}
          label={t("transfers.actionOnJob", { action: primaryAction.label, name })}
          onPress={primaryAction.onSelect}
          className={cn("absolute top-3", hasMenuButton ? "right-[54px]" : "right-3.5")}
        />
      )}
      {hasMenuButton && <RowMenuButton name={name} onPress={() => onLongPress(job)} className="right-1.5 top-3" />}
    </>
  );

  return (
    <View className="mb-2 overflow-hidden rounded-xl border border-border">
      <SwipeRow
        itemKey={job.id}
        aria-label={[name, ...labelParts].filter(Boolean).join(", ")}
        actions={actions.getSwipeActions(job)}
        accessory={buttons}
        onPress={() => onPress(job)}
        onLongPress={() => onLongPress(job)}
        className="bg-card px-3.5 py-3 active:bg-muted"
      >
        <View
          className={cn("min-h-11 flex-row items-center gap-3", primaryAction && "pr-[52px]", hasMenuButton && "mr-10")}
        >
          <IconTile icon={(job.isDirectory ? DIRECTORY_ICONS : FILE_ICONS)[job.direction]} />
          <View className="flex-1 gap-0.5">
            <Text variant="label" numberOfLines={1} ellipsizeMode="middle" className="text-left">
              {name}
            </Text>
            <Text variant="meta" numberOfLines={2} className="text-left">
              {isFinishedDownload(job) && (
                <Text
                  variant="meta"
                  className="font-medium text-success-text"
                >{`${t("transfers.status.done")} · `}</Text>
              )}
              {summary}
            </Text>
            {isCompact && <View className="items-start">{statusBadge}</View>}
          </View>
          {!isCompact && statusBadge}
        </View>
        {showsProgress && <JobProgress job={job} progress={progress} status={status} />}
        {notice && (
          <Text variant="meta" numberOfLines={4} className={cn("pt-1.5 text-left", TONES[notice.tone].textClass)}>
            {notice.text}
          </Text>
        )}
      </SwipeRow>
    </View>
  );
});
