import { FlashList } from "@shopify/flash-list";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { CONTENT_COLUMN_CLASS, Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { StatePanel } from "@/components/ui/state-panel";
import { getAddressKey } from "@/core/servers/known-hosts";
import { useStores } from "@/hooks/use-stores";
import { cn } from "@/lib/cn";
import { SCREEN_GUTTER_PT } from "@/theme/tokens";
import { TrustedHostCard } from "./trusted-host-card";

export function TrustedServersScreen(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const trustedHosts = useStore(useStores().knownHosts)
    .filter((knownHost) => !knownHost.forgotten)
    .sort((first, second) => (getAddressKey(first) < getAddressKey(second) ? -1 : 1));

  return (
    <Screen>
      <View className={cn(CONTENT_COLUMN_CLASS, "flex-1")}>
        <ScreenHeader title={t("account.trusted.title")} subtitle={t("account.trusted.subtitle")} navigation="back" />
        {trustedHosts.length === 0 ? (
          <StatePanel
            icon={ShieldCheck}
            title={t("account.trusted.emptyTitle")}
            message={t("account.trusted.emptyMessage")}
          />
        ) : (
          <FlashList
            data={trustedHosts}
            keyExtractor={getAddressKey}
            renderItem={({ item }) => <TrustedHostCard knownHost={item} />}
            contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER_PT, paddingBottom: SCREEN_GUTTER_PT + bottom }}
          />
        )}
      </View>
    </Screen>
  );
}
