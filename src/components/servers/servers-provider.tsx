import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Import from "lucide-react-native/icons/import";
import { createContext, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet } from "@/components/ui/action-sheet";
import { formatServerAddress, type Server } from "@/core/servers/server";
import { useServerActions } from "./use-server-actions";

/** Opens the menu of a server, or of the whole list. */
export const ServerMenuContext = createContext<(target: Server | "list") => void>(() => undefined);
export const ServerQueryContext = createContext<[string, (query: string) => void]>(["", () => undefined]);

function ListMenu({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const actions = [
    { label: t("servers.actions.import"), icon: Import, onSelect: () => router.push("/import") },
    { label: t("servers.actions.backup"), icon: Archive, onSelect: () => router.push("/backup") },
  ];
  return <ActionSheet title={t("common.tabs.servers")} actions={actions} onClose={onClose} />;
}

function ServerMenu({ server, onClose }: { server: Server; onClose(): void }): ReactNode {
  const actions = useServerActions().getMenuActions(server);
  return <ActionSheet title={server.name} location={formatServerAddress(server)} actions={actions} onClose={onClose} />;
}

/** Holds the search text and the open menu of ServersScreen, which remounts when the number of panes changes. */
export function ServersProvider({ children }: { children: ReactNode }): ReactNode {
  const queryState = useState("");
  const [menuTarget, setMenuTarget] = useState<Server | "list">();
  const closeMenu = (): void => setMenuTarget(undefined);
  return (
    <ServerMenuContext value={setMenuTarget}>
      <ServerQueryContext value={queryState}>{children}</ServerQueryContext>
      {menuTarget === "list" && <ListMenu onClose={closeMenu} />}
      {typeof menuTarget === "object" && <ServerMenu server={menuTarget} onClose={closeMenu} />}
    </ServerMenuContext>
  );
}
