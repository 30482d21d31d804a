import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner, BannerButton } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { SectionTitle } from "@/components/ui/list-section";
import { BottomBar, CONTENT_COLUMN_CLASS, Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenList } from "@/components/ui/screen-list";
import { applyImportPlan, type ImportPlan } from "@/core/import/import-plan";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useDialogs } from "@/hooks/use-dialogs";
import { useScreenBack } from "@/hooks/use-screen-back";
import { useServerQuota } from "@/hooks/use-server-quota";
import { useStores } from "@/hooks/use-stores";
import { cn } from "@/lib/cn";
import { showToast } from "@/lib/feedback";
import { navigateBack } from "@/lib/navigation";
import { SCREEN_GUTTER_PT } from "@/theme/tokens";
import { PreviewEntry } from "./preview-entry";
import { getPreviewRows, type PreviewRow } from "./preview-rows";

interface ImportPreviewProps {
  fileNames: string[];
  plan: ImportPlan;
  onBack(): void;
}

export function ImportPreview({ fileNames, plan, onBack }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const { showError } = useDialogs();
  const { tier, serverCount, serverLimit } = useServerQuota();
  // The rows must not move to "locked" while the screen closes after the import.
  const [initialServerCount] = useState(serverCount);
  const [isImported, setIsImported] = useState(false);
  const freeSlotCount = Math.max(0, serverLimit - initialServerCount);
  const changeCount = plan.additions.length + plan.completions.length;

  async function importServers(): Promise<void> {
    await applyImportPlan(stores, plan);
    setIsImported(true);
    showToast(t("import.preview.done", { count: changeCount }));
    navigateBack();
  }
  const importAction = useAsyncAction(() => importServers().catch(showError));

  function renderItem({ item }: { item: PreviewRow }): ReactElement {
    if (item.type === "entry") return <PreviewEntry {...item} />;
    return (
      <SectionTitle
        title={t(`import.preview.sections.${item.section}`, { rowCount: item.rowCount })}
        className="pb-2 pt-4"
      />
    );
  }

  useScreenBack(onBack);

  const banners = (
    <>
      {changeCount === 0 && (
        <Banner
          tone="info"
          title={t("import.preview.nothingNew.title")}
          message={t("import.preview.nothingNew.message")}
        />
      )}
      {plan.additions.length > freeSlotCount && (
        <Banner
          tone="warning"
          title={t("import.preview.overLimit.title", { tier: t(`servers.tiers.${tier}`), serverLimit })}
          message={t("import.preview.overLimit.message")}
        >
          <BannerButton label={t("browser.seePlans")} onPress={() => router.push("/plans")} />
        </Banner>
      )}
    </>
  );

  return (
    <Screen>
      <View className={cn(CONTENT_COLUMN_CLASS, "flex-1")}>
        <ScreenHeader
          title={t("import.title")}
          subtitle={fileNames.length === 1 ? fileNames[0] : t("import.preview.fileCount", { count: fileNames.length })}
          navigation="back"
          onNavigate={onBack}
        />
        <ScreenList
          data={getPreviewRows(plan, freeSlotCount)}
          renderItem={renderItem}
          getItemType={(item) => item.type}
          ListHeaderComponent={banners}
          contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER_PT, paddingBottom: SCREEN_GUTTER_PT }}
        />
      </View>
      <BottomBar className={CONTENT_COLUMN_CLASS}>
        {changeCount > 0 ? (
          <Button
            className="flex-1"
            label={t("import.preview.submit", { count: changeCount })}
            isBusy={importAction.isPending || isImported}
            onPress={importAction.run}
          />
        ) : (
          <Button className="flex-1" label={t("import.chooseOtherFiles")} onPress={onBack} />
        )}
      </BottomBar>
    </Screen>
  );
}
