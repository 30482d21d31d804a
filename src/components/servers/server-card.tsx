import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import ServerIcon from "lucide-react-native/icons/server";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Badge } from "@/components/ui/badge";
import { IconTile } from "@/components/ui/icon";
import { RowMenuButton } from "@/components/ui/row-menu-button";
import { type SwipeAction, SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { formatServerAddress, type Server } from "@/core/servers/server";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsTwoPane } from "@/hooks/use-is-two-pane";
import { useStores } from "@/hooks/use-stores";
import { cn } from "@/lib/cn";
import { PROTOCOL_BADGES } from "./protocol-badges";

interface ServerCardProps {
  server: Server;
  isLocked: boolean;
  isSelected: boolean;
  swipeActions: SwipeAction[];
  onPress(): void;
  onLongPress(): void;
}

export function ServerCard({
  server,
  isLocked,
  isSelected,
  swipeActions,
  onPress,
  onLongPress,
}: ServerCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const isConnected = useStore(useStores().connections, (statuses) => statuses[server.id] === "connected");
  const hasMenuButton = useIsTwoPane();
  const lastConnectedText = server.lastConnectedAt !== undefined && formatRelativeTime(server.lastConnectedAt);
  const address = formatServerAddress(server);
  const badges = [
    PROTOCOL_BADGES[server.protocol],
    server.protocol === "ftp" && ({ label: t("servers.unencrypted"), tone: "warning", icon: LockOpen } as const),
    isConnected && ({ label: t("connection.status.connected"), tone: "success", hasDot: true } as const),
    isLocked && { label: t("servers.locked"), icon: Lock },
  ].filter((badge) => badge !== false);

  return (
    <View className={cn("overflow-hidden rounded-xl border", isSelected ? "border-primary" : "border-border")}>
      <SwipeRow
        itemKey={server.id}
        aria-label={[server.name, lastConnectedText, address, ...badges.map((badge) => badge.label)]
          .filter(Boolean)
          .join(", ")}
        actions={swipeActions}
        accessory={
          hasMenuButton && <RowMenuButton name={server.name} onPress={onLongPress} className="bottom-1 right-1" />
        }
        onPress={onPress}
        onLongPress={onLongPress}
        className="flex-row items-center gap-3 bg-card p-3.5 active:bg-muted"
      >
        <IconTile size="avatar" icon={server.protocol === "sftp" ? ServerIcon : Globe} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="cardTitle" numberOfLines={1} className={cn("flex-1", isLocked && "text-muted-foreground")}>
              {server.name}
            </Text>
            {lastConnectedText && <Text variant="meta">{lastConnectedText}</Text>}
          </View>
          <Text variant="mono" numberOfLines={1} className="text-muted-foreground">
            {address}
          </Text>
          <View className={cn("flex-row flex-wrap gap-1.5 pt-1", hasMenuButton && "pr-8")}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        </View>
      </SwipeRow>
    </View>
  );
}
