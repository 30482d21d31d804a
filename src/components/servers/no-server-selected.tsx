import FolderOpen from "lucide-react-native/icons/folder-open";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui/screen";
import { StatePanel } from "@/components/ui/state-panel";
import { useServerQuota } from "@/hooks/use-server-quota";
import { ServersScreen } from "./servers-screen";

/** The right pane before a server opens. Without a server there is no left pane, and Servers fills the window. */
export function NoServerSelected(): ReactNode {
  const { t } = useTranslation();
  const { serverCount } = useServerQuota();
  if (serverCount === 0) return <ServersScreen />;
  return (
    <Screen>
      <StatePanel
        icon={FolderOpen}
        tone="neutral"
        title={t("servers.noSelection.title")}
        message={t("servers.noSelection.message")}
      />
    </Screen>
  );
}
