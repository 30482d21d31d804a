import { router } from "expo-router";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ErrorPanel } from "@/components/ui/error-views";
import { StatePanel } from "@/components/ui/state-panel";
import { hasErrorCode, type RemoteErrorCode } from "@/core/remote/remote-error";
import type { Server } from "@/core/servers/server";
import { useDialogs } from "@/hooks/use-dialogs";
import { useStores } from "@/hooks/use-stores";
import { openServerEditor } from "@/lib/server-routes";
import { useConnectionRetry } from "./use-connection-retry";

/** Failures that a retry with the same settings repeats. */
const SETTINGS_ERROR_CODES: RemoteErrorCode[] = [
  "login-refused",
  "protocol-error",
  "tls-unavailable",
  "tls-required",
  "tls-failed",
  "jump-host-missing",
  "forwarding-refused",
];

interface ConnectionErrorPanelProps {
  server: Server;
  error: unknown;
  onRetry(): void;
  children?: ReactNode;
}

/** An ErrorPanel for a screen of `server`, with the action that resolves each connection failure. */
export function ConnectionErrorPanel({ server, error, onRetry, children }: ConnectionErrorPanelProps): ReactNode {
  const { t } = useTranslation();
  const { servers } = useStores();
  const { showError } = useDialogs();
  const editAction = { label: t("browser.editServer"), onPress: () => openServerEditor(server.id) };
  const { isOffline, retryConnection } = useConnectionRetry(server.id, error, onRetry);

  function allowLegacyAlgorithms(): void {
    servers.editServer(server.id, { allowsLegacyAlgorithms: true }).then(retryConnection, showError);
  }

  function getPrimaryAction(): { label: string; onPress(): void } | undefined {
    if (hasErrorCode(error, ...SETTINGS_ERROR_CODES)) return editAction;
    if (hasErrorCode(error, "server-locked"))
      return { label: t("browser.seePlans"), onPress: () => router.push("/plans") };
    return undefined;
  }

  if (isOffline) {
    return (
      <StatePanel
        icon={WifiOff}
        tone="warning"
        title={t("connection.offline.title")}
        message={t("connection.offline.message")}
      >
        <Button variant="secondary" label={t("common.retry")} onPress={retryConnection} />
        {children}
      </StatePanel>
    );
  }
  const primaryAction = getPrimaryAction();
  const retryLabel = hasErrorCode(error, "host-untrusted", "host-identity-changed")
    ? t("connection.checkFingerprint")
    : t("common.retry");
  return (
    <ErrorPanel error={error}>
      {primaryAction && <Button {...primaryAction} />}
      <Button variant={primaryAction ? "secondary" : "primary"} label={retryLabel} onPress={retryConnection} />
      {hasErrorCode(error, "unreachable", "data-connection-failed") && <Button variant="secondary" {...editAction} />}
      {hasErrorCode(error, "no-common-algorithm") && !server.allowsLegacyAlgorithms && (
        <Button variant="secondary" label={t("serverEditor.legacyAlgorithms.label")} onPress={allowLegacyAlgorithms} />
      )}
      {children}
    </ErrorPanel>
  );
}
