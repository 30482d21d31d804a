import Activity from "lucide-react-native/icons/activity";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConnectionStatusLine } from "@/components/connection/connection-status";
import { IconButton } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/screen-header";
import { formatServerAddress, type Server } from "@/core/servers/server";
import { useIsCompact } from "@/hooks/use-is-compact";
import { useIsTwoPane } from "@/hooks/use-is-two-pane";
import { openConsole, openProcesses } from "@/lib/server-routes";

interface BrowserHeaderProps {
  server: Server;
  path?: string;
  /** Replaces leaving the screen. */
  onBack?(): void;
  /** Further actions. */
  children?: ReactNode;
}

export function BrowserHeader({ server, path, onBack, children }: BrowserHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isTwoPane = useIsTwoPane();
  const isCompact = useIsCompact();
  const hasShell = server.protocol === "sftp";
  return (
    <ScreenHeader
      title={server.name}
      subtitle={
        <ConnectionStatusLine serverId={server.id} detail={isTwoPane ? formatServerAddress(server) : undefined} />
      }
      navigation={isTwoPane && !onBack ? undefined : "back"}
      onNavigate={onBack}
      actions={
        <>
          {hasShell && (
            <IconButton
              icon={SquareTerminal}
              label={t("servers.actions.console")}
              onPress={() => openConsole(server.id, path)}
            />
          )}
          {hasShell && !isCompact && (
            <IconButton
              icon={Activity}
              label={t("servers.actions.processes")}
              onPress={() => openProcesses(server.id, path)}
            />
          )}
          {children}
        </>
      }
    />
  );
}
