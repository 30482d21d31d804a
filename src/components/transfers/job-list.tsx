import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { SectionTitle } from "@/components/ui/list-section";
import { ScreenList } from "@/components/ui/screen-list";
import type { TransferJob } from "@/core/transfers/transfer-job";
import { useStores } from "@/hooks/use-stores";
import { SCREEN_GUTTER_PT } from "@/theme/tokens";
import { JobRow } from "./job-row";
import type { JobListItem } from "./job-sections";
import { JobSheet } from "./job-sheet";
import { isFinishedDownload } from "./job-status";
import { TransferBanner } from "./transfer-banner";
import { useDownloadCommands } from "./use-download-commands";
import { useJobActions } from "./use-job-actions";

export function JobList({ items, onScroll }: { items: JobListItem[]; onScroll(): void }): ReactNode {
  const { t } = useTranslation();
  const [menuJobId, setMenuJobId] = useState<string>();
  const menuJob = useStore(useStores().transfers.jobs, (jobs) => menuJobId && jobs.find((job) => job.id === menuJobId));
  const actions = useJobActions();
  const { shareDownload } = useDownloadCommands();

  function openMenu(job: TransferJob): void {
    setMenuJobId(job.id);
  }

  function openJob(job: TransferJob): void {
    if (isFinishedDownload(job) && !job.isDirectory) shareDownload(job);
    else openMenu(job);
  }

  function renderItem({ item }: { item: JobListItem }): ReactElement {
    if (typeof item !== "string")
      return <JobRow job={item} actions={actions} onPress={openJob} onLongPress={openMenu} />;
    return <SectionTitle title={item === "today" ? t("common.time.today") : t("transfers.earlier")} className="py-2" />;
  }

  return (
    <>
      <ScreenList
        data={items}
        onScrollOffsetChange={onScroll}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
        getItemType={(item) => typeof item}
        ListHeaderComponent={TransferBanner}
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER_PT, paddingBottom: SCREEN_GUTTER_PT }}
      />
      {menuJob && <JobSheet job={menuJob} onClose={() => setMenuJobId(undefined)} />}
    </>
  );
}
