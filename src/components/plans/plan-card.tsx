import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { SERVER_LIMITS, type Tier } from "@/core/account/tiers";
import { cn } from "@/lib/cn";

function Feature({ label }: { label: string }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon icon={Check} size={16} color="primary-text" />
      </View>
      <Text className="flex-1">{label}</Text>
    </View>
  );
}

interface PlanCardProps {
  tier: Tier;
  isHighlighted: boolean;
  /** The price or a badge. */
  accessory: ReactNode;
  /** The Buy button. */
  children?: ReactNode;
}

export function PlanCard({ tier, isHighlighted, accessory, children }: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const serverLimit = SERVER_LIMITS[tier];
  return (
    <Card className={cn("gap-2 p-4", isHighlighted && "border-primary")}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="screenTitle" role="heading">
          {t(`servers.tiers.${tier}`)}
        </Text>
        {accessory}
      </View>
      <Feature
        label={
          Number.isFinite(serverLimit)
            ? t("plans.features.serverLimit", { serverLimit })
            : t("plans.features.unlimited")
        }
      />
      <Feature label={tier === "free" ? t("plans.features.tools") : t("plans.features.sync")} />
      {children}
    </Card>
  );
}
