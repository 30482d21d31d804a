import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { StatusLine } from "@/components/ui/status-line";
import type { TerminalSession } from "@/core/console/terminal-session";
import { useServices } from "@/hooks/use-services";
import { useHasSessionEnded } from "./use-has-session-ended";

interface SessionStatusLineProps {
  terminal: TerminalSession;
  connectedLabel: string;
  detail?: string;
}

export function SessionStatusLine({ terminal, connectedLabel, detail }: SessionStatusLineProps): ReactNode {
  const { t } = useTranslation();
  const { status } = useStore(terminal);
  const { isOnline } = useStore(useServices().deviceStatus);
  const hasEnded = useHasSessionEnded(terminal);
  if (!isOnline) return <StatusLine tone="warning" label={t("connection.status.offline")} detail={detail} />;
  if (status === "connected") return <StatusLine tone="success" label={connectedLabel} detail={detail} />;
  if (hasEnded) return <StatusLine tone="neutral" label={t("connection.status.disconnected")} detail={detail} />;
  return <StatusLine tone="info" label={t("connection.status.connecting")} detail={detail} />;
}
