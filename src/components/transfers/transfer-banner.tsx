import BellOff from "lucide-react-native/icons/bell-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner, BannerButton } from "@/components/ui/banner";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";

/** Explains what on the device holds back the active jobs or their notifications. */
export function TransferBanner(): ReactNode {
  const { t } = useTranslation();
  const { deviceStatus, openAppSettings } = useServices();
  const { transfers, backgroundTransfers } = useStores();
  const hasActiveJobs = useStore(transfers.counts, ({ queued, running }) => queued + running > 0);
  const isOnline = useStore(deviceStatus, (status) => status.isOnline);
  const notificationPermission = useStore(backgroundTransfers.notificationPermission);
  if (!hasActiveJobs) return null;

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        title={t("connection.offline.title")}
        message={t("transfers.offline.message")}
        className="mb-2"
      />
    );
  }
  if (notificationPermission !== "denied") return null;
  return (
    <Banner
      tone="info"
      icon={BellOff}
      title={t("transfers.notificationsOff.title")}
      message={t("transfers.notificationsOff.message")}
      className="mb-2"
    >
      <BannerButton label={t("transfers.openSettings")} onPress={openAppSettings} />
    </Banner>
  );
}
