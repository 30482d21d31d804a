import FolderOpen from "lucide-react-native/icons/folder-open";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen } from "@/components/ui/screen";
import { StatePanel } from "@/components/ui/state-panel";
import { useIsTwoPane } from "@/hooks/use-is-two-pane";
import { ServersScreen } from "./servers-screen";

/** Puts the server list beside `children` in a wide window. Resizing never remounts `children`. */
export function ServerPanes({ children }: { children: ReactNode }): ReactNode {
  const isTwoPane = useIsTwoPane();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 flex-row">
      {isTwoPane && (
        <View className="w-2/5 max-w-[380px] border-r border-border">
          <SafeAreaInsetsContext value={{ ...insets, right: 0 }}>
            <ServersScreen />
          </SafeAreaInsetsContext>
        </View>
      )}
      <View className="flex-1 overflow-hidden">
        <SafeAreaInsetsContext value={isTwoPane ? { ...insets, left: 0, bottom: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
      </View>
    </View>
  );
}

export function NoServerSelected(): ReactNode {
  const { t } = useTranslation();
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
