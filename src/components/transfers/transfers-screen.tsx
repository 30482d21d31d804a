import { router, useIsFocused } from "expo-router";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionSheet } from "@/components/ui/action-sheet";
import { Button, IconButton } from "@/components/ui/button";
import { CONTENT_COLUMN_CLASS, Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { StatePanel } from "@/components/ui/state-panel";
import { useIsScrolling } from "@/components/ui/use-is-scrolling";
import { usePausableStore } from "@/hooks/use-pausable-store";
import { useStores } from "@/hooks/use-stores";
import { cn } from "@/lib/cn";
import { JobList } from "./job-list";
import { getJobListItems, JOB_FILTERS, type JobFilter } from "./job-sections";
import { QueueStatus } from "./queue-status";
import { useJobActions } from "./use-job-actions";

function EmptyPanel({ filter, onShowAll }: { filter: JobFilter; onShowAll(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatePanel
      icon={ArrowUpDown}
      tone={filter === "all" ? "primary" : "neutral"}
      title={t(`transfers.empty.${filter}.title`)}
      message={t(`transfers.empty.${filter}.message`)}
    >
      {filter === "all" ? (
        <Button label={t("transfers.empty.openServers")} onPress={() => router.navigate("/")} />
      ) : (
        <Button variant="secondary" label={t("transfers.empty.showAll")} onPress={onShowAll} />
      )}
    </StatePanel>
  );
}

export function TransfersScreen(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isScrolling, recordScrollEvent] = useIsScrolling();
  // Rows must not move while the list scrolls.
  const jobs = usePausableStore(useStores().transfers.jobs, isScrolling || !isFocused);
  const { getQueueActions } = useJobActions();
  const [filter, setFilter] = useState<JobFilter>("all");
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items = getJobListItems(jobs, filter);
  const title = t("common.tabs.transfers");

  return (
    <Screen>
      <View className={cn("flex-1", CONTENT_COLUMN_CLASS)}>
        <ScreenHeader
          title={title}
          subtitle={<QueueStatus />}
          actions={<IconButton icon={Ellipsis} label={t("common.more")} onPress={() => setIsMenuOpen(true)} />}
        />
        {jobs.length > 0 && (
          <View className="px-5 pb-2">
            <SegmentedControl<JobFilter>
              label={t("transfers.filter.label")}
              value={filter}
              options={JOB_FILTERS.map((value) => ({ value, label: t(`transfers.filter.${value}`) }))}
              onChange={setFilter}
            />
          </View>
        )}
        {items.length > 0 ? (
          <JobList key={filter} items={items} onScroll={recordScrollEvent} />
        ) : (
          <EmptyPanel filter={jobs.length > 0 ? filter : "all"} onShowAll={() => setFilter("all")} />
        )}
      </View>
      {isMenuOpen && <ActionSheet title={title} actions={getQueueActions(jobs)} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
