import { FlashList } from "@shopify/flash-list";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CONTENT_COLUMN_CLASS, Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { StatePanel } from "@/components/ui/state-panel";
import { Text } from "@/components/ui/text";
import { formatFingerprint, formatKeyType } from "@/core/servers/fingerprint";
import { CERTIFICATE_KEY_TYPE, getAddressKey, type KnownHost } from "@/core/servers/known-hosts";
import { useDialogs } from "@/hooks/use-dialogs";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsCompact } from "@/hooks/use-is-compact";
import { useStores } from "@/hooks/use-stores";
import { cn } from "@/lib/cn";
import { SCREEN_GUTTER_PT } from "@/theme/tokens";

function TrustedHostCard({ knownHost }: { knownHost: KnownHost }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { knownHosts } = useStores();
  const { askConfirmation, showError } = useDialogs();
  const isCompact = useIsCompact();
  const host = getAddressKey(knownHost);
  const isCertificate = knownHost.keyType === CERTIFICATE_KEY_TYPE;
  const keyType = isCertificate ? t("account.trusted.certificate") : formatKeyType(knownHost.keyType);

  async function forgetHost(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("account.trusted.forgetTitle", { host }),
      message: t("account.trusted.forgetMessage"),
      confirmLabel: t("account.trusted.forget"),
      isDestructive: true,
    });
    if (isConfirmed) await knownHosts.forgetHost(knownHost).catch(showError);
  }

  const forgetButton = (
    <Button
      variant="secondary"
      label={t("account.trusted.forget")}
      accessibilityLabel={t("account.trusted.forgetHost", { host })}
      onPress={forgetHost}
    />
  );
  return (
    <Card className="mb-2 gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="cardTitle">{host}</Text>
          <Text variant="meta">
            {t("connection.trust.trustedOn", { date: formatDate(knownHost.trustedAt), keyType })}
          </Text>
        </View>
        {!isCompact && forgetButton}
      </View>
      <Text variant="mono" selectable>
        {formatFingerprint(knownHost)}
      </Text>
      {isCompact && forgetButton}
    </Card>
  );
}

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
