import { router } from "expo-router";
import Activity from "lucide-react-native/icons/activity";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import Trash from "lucide-react-native/icons/trash";
import Unplug from "lucide-react-native/icons/unplug";
import { useTranslation } from "react-i18next";
import type { MenuAction } from "@/components/ui/action-sheet";
import type { SwipeAction } from "@/components/ui/swipe-row";
import type { Server } from "@/core/servers/server";
import { useDialogs } from "@/hooks/use-dialogs";
import { useServerQuota } from "@/hooks/use-server-quota";
import { useStores } from "@/hooks/use-stores";
import { openConsole, openProcesses, openServerEditor } from "@/lib/server-routes";

interface ServerActions {
  getSwipeActions(server: Server): SwipeAction[];
  getMenuActions(server: Server): MenuAction[];
}

export function useServerActions(): ServerActions {
  const { t } = useTranslation();
  const { servers, connections } = useStores();
  const { askConfirmation, showError } = useDialogs();
  const { canAddServer } = useServerQuota();

  async function deleteServer({ id, name }: Server): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("servers.delete.title", { name }),
      message: t("servers.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await servers.deleteServer(id).catch(showError);
  }

  function duplicateServer({ id }: Server): void {
    router.push(canAddServer ? { pathname: "/server-editor", params: { copiedServerId: id } } : "/plans");
  }

  function getSwipeActions(server: Server): SwipeAction[] {
    return [
      { label: t("common.edit"), icon: Pencil, variant: "secondary", onSelect: () => openServerEditor(server.id) },
      {
        label: t("common.delete"),
        icon: Trash,
        variant: "destructive",
        isDestructive: true,
        onSelect: () => deleteServer(server),
      },
    ];
  }

  function getMenuActions(server: Server): MenuAction[] {
    const isSftp = server.protocol === "sftp";
    const isConnected = connections.getState()[server.id] === "connected";
    return [
      isSftp && { label: t("servers.actions.console"), icon: SquareTerminal, onSelect: () => openConsole(server.id) },
      isSftp && { label: t("servers.actions.processes"), icon: Activity, onSelect: () => openProcesses(server.id) },
      isConnected && {
        label: t("servers.actions.disconnect"),
        icon: Unplug,
        onSelect: () => connections.disconnect(server.id),
      },
      { label: t("servers.actions.duplicate"), icon: Copy, onSelect: () => duplicateServer(server) },
      ...getSwipeActions(server),
    ].filter((action) => action !== false);
  }

  return { getSwipeActions, getMenuActions };
}
