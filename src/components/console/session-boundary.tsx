import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { ConnectionErrorPanel } from "@/components/connection/connection-error-panel";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { TerminalSession } from "@/core/console/terminal-session";
import { hasErrorCode } from "@/core/remote/remote-error";
import type { Server } from "@/core/servers/server";
import { useStores } from "@/hooks/use-stores";
import { describeError } from "@/i18n/describe-error";

interface SessionBoundaryProps {
  server: Server;
  terminal: TerminalSession;
  onReconnect(): void;
  /** Shown below `children` until the session ends. */
  controls?: ReactNode;
  children: ReactNode;
}

/** Offers to reconnect an ended session: below its scrollback if it has one, and otherwise in a panel. */
export function SessionBoundary({
  server,
  terminal,
  onReconnect,
  controls,
  children,
}: SessionBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { connections } = useStores();
  const { status, error, hasOutput } = useStore(terminal);
  if (status === "failed" && (!hasOutput || hasErrorCode(error, "shell-unavailable"))) {
    return <ConnectionErrorPanel server={server} error={error} onRetry={onReconnect} />;
  }

  function reconnectSession(): void {
    connections.allowRetry(server.id);
    onReconnect();
  }

  return (
    <>
      {children}
      {status === "exited" || status === "failed" ? (
        <View className="flex-row items-center gap-3 border-t border-border px-5 py-3">
          <Text
            variant="label"
            role="alert"
            className={status === "failed" ? "flex-1 text-destructive-text" : "flex-1"}
          >
            {status === "failed" ? describeError(error, t).title : t("console.ended")}
          </Text>
          <Button label={t("console.reconnect")} onPress={reconnectSession} />
        </View>
      ) : (
        controls
      )}
    </>
  );
}
