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
import { useHasLargeText } from "@/components/ui/use-has-large-text";
import { useIsCompact } from "@/hooks/use-is-compact";
import { useServerQuota } from "@/hooks/use-server-quota";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { cn } from "@/lib/cn";

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { account } = useStore(useStores().session);
  const { tier, serverCount, serverLimit } = useServerQuota();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const isLimited = Number.isFinite(serverLimit);
  const lockedCount = serverCount - serverLimit;

  function formatUsage(): string {
    if (!isLimited) return t("account.unlimitedUsage", { count: serverCount });
    if (lockedCount > 0) return t("account.lockedUsage", { serverCount, count: lockedCount });
    return t("account.usage", { serverCount, serverLimit });
  }
  const usage = formatUsage();
  const tierBadge = <Badge label={t(`servers.tiers.${tier}`)} tone={tier === "free" ? "neutral" : "primary"} />;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!hasLargeText && <IconTile icon={User} size="avatar" tone={account ? "primary" : "neutral"} />}
        <View className={cn("flex-1", isCompact && "gap-1")}>
          <Text variant="cardTitle">
            {account?.email ?? (backend ? t("account.signedOut") : t("account.localOnly"))}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {isCompact && tierBadge}
            <Text variant="meta" className="shrink">
              {usage}
            </Text>
          </View>
        </View>
        {!isCompact && tierBadge}
      </View>
      {isLimited && (
        <ProgressBar
          label={usage}
          fraction={serverCount / serverLimit}
          tone={lockedCount > 0 ? "warning" : "primary"}
        />
      )}
      {backend && !account && <Button label={t("account.signIn.title")} onPress={() => router.push("/sign-in")} />}
      {lockedCount > 0 && (
        <Button variant="secondary" label={t("browser.seePlans")} onPress={() => router.push("/plans")} />
      )}
    </Card>
  );
}
