import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import ServerIcon from "lucide-react-native/icons/server";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { DraftReminder } from "@/components/editor/draft-reminder";
import { Button, IconButton } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { StatePanel } from "@/components/ui/state-panel";
import { groupServers } from "@/core/servers/server-groups";
import { useServerQuota } from "@/hooks/use-server-quota";
import { useStores } from "@/hooks/use-stores";
import { ServerList } from "./server-list";
import { ServerMenuContext, ServerQueryContext } from "./servers-provider";

function SearchableServerList(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = use(ServerQueryContext);
  const groups = groupServers(useStore(useStores().servers), query);
  return (
    <>
      <SearchField label={t("servers.search")} value={query} onChangeText={setQuery} className="mx-5 mb-2" />
      <DraftReminder />
      {groups.length > 0 ? (
        <ServerList groups={groups} />
      ) : (
        <StatePanel
          icon={SearchX}
          tone="neutral"
          title={t("servers.noMatches.title")}
          message={t("servers.noMatches.message")}
        >
          <Button variant="secondary" label={t("common.clearSearch")} onPress={() => setQuery("")} />
        </StatePanel>
      )}
    </>
  );
}

export function ServersScreen(): ReactNode {
  const { t } = useTranslation();
  const { tier, serverCount, serverLimit, canAddServer } = useServerQuota();
  const openMenu = use(ServerMenuContext);

  function describeUsage(): string {
    const values = { serverCount, serverLimit, tier: t(`servers.tiers.${tier}`) };
    if (serverCount > serverLimit) return t("servers.overLimitUsage", { ...values, count: serverCount - serverLimit });
    if (Number.isFinite(serverLimit)) return t("servers.usage", values);
    return t("servers.unlimitedUsage", { ...values, count: serverCount });
  }

  function addServer(): void {
    router.push(canAddServer ? "/server-editor" : "/plans");
  }

  const headerActions = (
    <>
      <IconButton icon={Ellipsis} label={t("common.more")} onPress={() => openMenu("list")} />
      <IconButton variant="primary" icon={Plus} label={t("common.add")} onPress={addServer} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t("common.tabs.servers")}
        subtitle={describeUsage()}
        actions={serverCount > 0 && headerActions}
      />
      {serverCount > 0 ? (
        <SearchableServerList />
      ) : (
        <StatePanel icon={ServerIcon} title={t("servers.empty.title")} message={t("servers.empty.message")}>
          <Button icon={Plus} label={t("common.add")} onPress={addServer} />
          <Button variant="link" label={t("servers.actions.import")} onPress={() => router.push("/import")} />
        </StatePanel>
      )}
    </Screen>
  );
}
