import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ErrorPanel } from "@/components/ui/error-views";
import { hasErrorCode, type RemoteErrorCode } from "@/core/remote/remote-error";
import type { Server } from "@/core/servers/server";
import { useDialogs } from "@/hooks/use-dialogs";
import { useStores } from "@/hooks/use-stores";
import { openServerEditor } from "@/lib/server-routes";

const SETTINGS_ERROR_CODES: RemoteErrorCode[] = [
  "unreachable",
  "login-refused",
  "protocol-error",
  "tls-unavailable",
  "tls-required",
  "tls-failed",
  "data-connection-failed",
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
  const { connections, servers } = useStores();
  const { showError } = useDialogs();

  function retryConnection(): void {
    connections.allowRetry(server.id);
    onRetry();
  }

  function allowLegacyAlgorithms(): void {
    servers.editServer(server.id, { allowsLegacyAlgorithms: true }).then(retryConnection, showError);
  }

  return (
    <ErrorPanel error={error} onRetry={retryConnection}>
      {hasErrorCode(error, ...SETTINGS_ERROR_CODES) && (
        <Button variant="secondary" label={t("browser.editServer")} onPress={() => openServerEditor(server.id)} />
      )}
      {hasErrorCode(error, "no-common-algorithm") && !server.allowsLegacyAlgorithms && (
        <Button variant="secondary" label={t("serverEditor.legacyAlgorithms.label")} onPress={allowLegacyAlgorithms} />
      )}
      {hasErrorCode(error, "server-locked") && (
        <Button variant="secondary" label={t("browser.seePlans")} onPress={() => router.push("/plans")} />
      )}
      {children}
    </ErrorPanel>
  );
}
