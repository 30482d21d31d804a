import { router, useGlobalSearchParams, useNavigationContainerRef } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";
import { type ReactElement, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { SectionTitle } from "@/components/ui/list-section";
import { ScreenList } from "@/components/ui/screen-list";
import { getLockedServerIds } from "@/core/account/tiers";
import type { Server } from "@/core/servers/server";
import type { ServerGroup } from "@/core/servers/server-groups";
import { useServerQuota } from "@/hooks/use-server-quota";
import { useStores } from "@/hooks/use-stores";
import { openBrowser } from "@/lib/server-routes";
import { SCREEN_GUTTER_PT } from "@/theme/tokens";
import { ServerCard } from "./server-card";
import { ServerMenuContext } from "./servers-provider";
import { useServerActions } from "./use-server-actions";

/** A group's name, or a server. */
type ListItem = string | Server;

export function ServerList({ groups }: { groups: ServerGroup[] }): ReactNode {
  const { t } = useTranslation();
  const { serverId: selectedServerId } = useGlobalSearchParams<{ serverId?: string }>();
  const navigation = useNavigationContainerRef();
  const lockedServerIds = getLockedServerIds(useStore(useStores().servers), useServerQuota().tier);
  const { getSwipeActions } = useServerActions();
  const openMenu = use(ServerMenuContext);
  const hasNamedGroup = groups.some((group) => group.name);
  const items = groups.flatMap<ListItem>((group) => (hasNamedGroup ? [group.name, ...group.servers] : group.servers));

  function openServer({ id }: Server): void {
    if (lockedServerIds.has(id)) {
      router.push("/plans");
    } else if (!selectedServerId) {
      openBrowser(id);
    } else if (id !== selectedServerId) {
      // One action replaces the right pane, so that unsaved text there can hold back all of it.
      const routes = [{ name: "index" }, { name: "servers/[serverId]/index", params: { serverId: id } }];
      navigation.dispatch(CommonActions.reset({ index: 1, routes }));
    }
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item === "string") return <SectionTitle title={item || t("servers.ungrouped")} className="my-2" />;
    return (
      <View className="pb-2">
        <ServerCard
          server={item}
          isLocked={lockedServerIds.has(item.id)}
          isSelected={item.id === selectedServerId}
          swipeActions={getSwipeActions(item)}
          onPress={() => openServer(item)}
          onLongPress={() => openMenu(item)}
        />
      </View>
    );
  }

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === "string" ? `group:${item}` : item.id)}
      getItemType={(item) => typeof item}
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER_PT, paddingBottom: SCREEN_GUTTER_PT }}
    />
  );
}
