import { router } from "expo-router";
import Cloud from "lucide-react-native/icons/cloud";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Badge } from "@/components/ui/badge";
import { Banner, BannerButton } from "@/components/ui/banner";
import { ErrorBanner } from "@/components/ui/error-views";
import type { IconComponent } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ListSection, SectionTitle } from "@/components/ui/list-section";
import type { SyncBlocker, SyncProgress } from "@/core/sync/sync-scheduler";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useFormatters } from "@/hooks/use-formatters";
import { useStores } from "@/hooks/use-stores";
import type { Tone } from "@/theme/tones";

const PROGRESS_STYLES: Record<SyncProgress, { icon: IconComponent; tone: Tone }> = {
  "up-to-date": { icon: CloudCheck, tone: "success" },
  syncing: { icon: Cloud, tone: "info" },
  pending: { icon: CloudUpload, tone: "warning" },
  offline: { icon: CloudOff, tone: "neutral" },
  failed: { icon: CloudAlert, tone: "destructive" },
};

const SET_UP_ROUTES = { "signed-out": "/sign-in", "tier-required": "/plans", "not-set-up": "/sync/set-up" } as const;

/** Leads to the next thing that sync needs. */
function SetUpRow({ blocker }: { blocker: Exclude<SyncBlocker, "locked"> }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Cloud}
      label={t("sync.setUp.title")}
      description={t(`sync.hints.${blocker}`)}
      onPress={() => router.push(SET_UP_ROUTES[blocker])}
    />
  );
}

/** A press syncs at once. */
function ProgressRow({ progress }: { progress: SyncProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { vault, sync } = useStores();
  const completedAt = useStore(vault, (state) => state.lastSync?.completedAt);
  const isBehind = progress !== "up-to-date" && progress !== "syncing";
  const { icon, tone } = PROGRESS_STYLES[progress];
  return (
    <ListRow
      icon={icon}
      label={t("sync.title")}
      description={isBehind && completedAt ? t("sync.lastSynced", { time: formatDateTime(completedAt) }) : undefined}
      accessory={null}
      badge={<Badge hasDot tone={tone} label={t(`sync.status.${progress}`)} />}
      onPress={sync.requestSync}
    />
  );
}

export function SyncSection(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useStores();
  const { blocker, progress, error } = useStore(sync);
  const retryAction = useAsyncAction(sync.requestSync);
  return (
    <View className="gap-2">
      <SectionTitle title={t("sync.section")} />
      {blocker === "locked" && (
        <Banner tone="warning" icon={Lock} title={t("sync.errors.vault-locked.title")} message={t("sync.hints.locked")}>
          <BannerButton label={t("sync.unlock.title")} onPress={() => router.push("/sync/unlock")} />
        </Banner>
      )}
      {error !== undefined && !blocker && progress !== "offline" && (
        <ErrorBanner error={error}>
          <BannerButton label={t("common.retry")} isBusy={retryAction.isPending} onPress={retryAction.run} />
        </ErrorBanner>
      )}
      <ListSection>
        {blocker && blocker !== "locked" && <SetUpRow blocker={blocker} />}
        {!blocker && <ProgressRow progress={progress} />}
        {!blocker && (
          <ListRow
            icon={Lock}
            label={t("sync.changePassword.title")}
            onPress={() => router.push("/sync/change-password")}
          />
        )}
        {(!blocker || blocker === "locked") && (
          <ListRow icon={KeyRound} label={t("sync.recover.title")} onPress={() => router.push("/sync/recover")} />
        )}
      </ListSection>
    </View>
  );
}
