import { router } from "expo-router";
import User from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useServerQuota } from "@/hooks/use-server-quota";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { account } = useStore(useStores().session);
  const { tier, serverCount, serverLimit } = useServerQuota();
  const isLimited = Number.isFinite(serverLimit);
  const lockedCount = serverCount - serverLimit;

  function formatUsage(): string {
    if (!isLimited) return t("account.unlimitedUsage", { count: serverCount });
    if (lockedCount > 0) return t("account.lockedUsage", { serverCount, count: lockedCount });
    return t("account.usage", { serverCount, serverLimit });
  }
  const usage = formatUsage();

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={User} size="avatar" tone={account ? "primary" : "neutral"} />
        <View className="flex-1">
          <Text variant="cardTitle" numberOfLines={2}>
            {account?.email ?? (backend ? t("account.signedOut") : t("account.localOnly"))}
          </Text>
          <Text variant="meta">{usage}</Text>
        </View>
        <Badge label={t(`servers.tiers.${tier}`)} tone={tier === "free" ? "neutral" : "primary"} />
      </View>
      {isLimited && (
        <ProgressBar
          label={usage}
          fraction={serverCount / serverLimit}
          tone={lockedCount > 0 ? "warning" : "primary"}
        />
      )}
      {backend && !account && <Button label={t("account.signIn.title")} onPress={() => router.push("/sign-in")} />}
    </Card>
  );
}
