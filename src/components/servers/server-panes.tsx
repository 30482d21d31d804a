import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsTwoPane } from "@/hooks/use-is-two-pane";
import { useServerQuota } from "@/hooks/use-server-quota";
import { ServersProvider } from "./servers-provider";
import { ServersScreen } from "./servers-screen";

/** Puts the server list beside `children` in a wide window. Resizing never remounts `children`. */
export function ServerPanes({ children }: { children: ReactNode }): ReactNode {
  const { serverCount } = useServerQuota();
  const hasListPane = useIsTwoPane() && serverCount > 0;
  const insets = useSafeAreaInsets();
  return (
    <ServersProvider>
      <View className="flex-1 flex-row">
        {hasListPane && (
          <View className="w-2/5 max-w-[380px] border-r border-border">
            <SafeAreaInsetsContext value={{ ...insets, right: 0 }}>
              <ServersScreen />
            </SafeAreaInsetsContext>
          </View>
        )}
        <View className="flex-1 overflow-hidden">
          <SafeAreaInsetsContext value={hasListPane ? { ...insets, left: 0, bottom: 0 } : insets}>
            {children}
          </SafeAreaInsetsContext>
        </View>
      </View>
    </ServersProvider>
  );
}
