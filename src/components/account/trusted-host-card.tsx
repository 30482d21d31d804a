import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { formatFingerprint, formatKeyType } from "@/core/servers/fingerprint";
import { CERTIFICATE_KEY_TYPE, getAddressKey, type KnownHost } from "@/core/servers/known-hosts";
import { omitTombstones } from "@/core/servers/server-store";
import { useDialogs } from "@/hooks/use-dialogs";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsCompact } from "@/hooks/use-is-compact";
import { useStores } from "@/hooks/use-stores";

export function TrustedHostCard({ knownHost }: { knownHost: KnownHost }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { knownHosts, servers } = useStores();
  const { askConfirmation, showError } = useDialogs();
  const isCompact = useIsCompact();
  const host = getAddressKey(knownHost);
  const serverNames = omitTombstones(useStore(servers))
    .filter((server) => getAddressKey(server) === host)
    .map((server) => server.name);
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
    <Card className="mb-2 gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          {serverNames.length > 0 && (
            <Text variant="cardTitle" numberOfLines={2}>
              {serverNames.join(", ")}
            </Text>
          )}
          <Text variant="mono" className="text-[13px] leading-[18px]">
            {host}
          </Text>
        </View>
        {!isCompact && forgetButton}
      </View>
      <View className="gap-1 border-t border-border pt-3">
        <Text variant="meta">
          {t("connection.trust.trustedOn", { date: formatDate(knownHost.trustedAt), keyType })}
        </Text>
        <Text variant="mono" selectable>
          {formatFingerprint(knownHost)}
        </Text>
      </View>
      {isCompact && forgetButton}
    </Card>
  );
}
