import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { StatusLine } from "@/components/ui/status-line";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";

const STATUS_TONES = { connected: "success", connecting: "info", disconnected: "neutral", offline: "warning" } as const;

export function ConnectionStatusLine({ serverId, detail }: { serverId: string; detail?: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useStore(useServices().deviceStatus, (device) => device.isOnline);
  const connectionStatus = useStore(useStores().connections, (statuses) => statuses[serverId] ?? "disconnected");
  const status = isOnline ? connectionStatus : "offline";
  return <StatusLine tone={STATUS_TONES[status]} label={t(`connection.status.${status}`)} detail={detail} />;
}
