import { useSegments } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import Server from "lucide-react-native/icons/server";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { TransferCountBadge } from "@/components/transfers/transfer-count-badge";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsTwoPane } from "@/hooks/use-is-two-pane";
import { cn } from "@/lib/cn";

const TABS = [
  { routeName: "(servers)", name: "servers", icon: Server },
  { routeName: "transfers", name: "transfers", icon: ArrowUpDown },
  { routeName: "account", name: "account", icon: CircleUserRound },
] as const;

/** On one pane it hides inside a server, where each screen has a bottom bar of its own. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const isTwoPane = useIsTwoPane();
  const segments: string[] = useSegments();
  if (!isTwoPane && segments.includes("[serverId]")) return null;

  return (
    <View role="tablist" className="flex-row border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
      {TABS.map(({ routeName, name, icon }) => {
        const isSelected = state.routes[state.index].name === routeName;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5 active:opacity-70"
          >
            <View>
              <Icon icon={icon} size={22} color={isSelected ? "primary-text" : "muted-foreground"} />
              {name === "transfers" && <TransferCountBadge />}
            </View>
            <Text variant="meta" numberOfLines={1} className={cn("font-medium", isSelected && "text-primary-text")}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
