import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Badge } from "@/components/ui/badge";
import { BannerButton } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-views";
import { FormScreen } from "@/components/ui/form-screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { PaidTier, Product } from "@/core/account/billing";
import { isHigherTier, SERVER_LIMITS, TIERS, type Tier } from "@/core/account/tiers";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useServerQuota } from "@/hooks/use-server-quota";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { LimitBanner, StoreResultBanner } from "./plan-banners";
import { PlanCard } from "./plan-card";
import { useStoreRequests } from "./use-store-requests";

export function PlansScreen(): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { purchases, sync } = useStores();
  const syncBlocker = useStore(sync, (status) => status.blocker);
  const { tier: currentTier, serverCount } = useServerQuota();
  const products = useAsyncValue("products", purchases.getProducts);
  const { result, getButtonProps } = useStoreRequests();
  const nextTier = TIERS.find((tier) => isHigherTier(tier, currentTier) && SERVER_LIMITS[tier] >= serverCount);
  const suggestedTier = result && "tier" in result ? undefined : nextTier;

  function findProduct(tier: Tier): Product | undefined {
    return products.value?.find((product) => product.tier === tier);
  }

  function canBuy(tier: Tier): tier is PaidTier {
    return isHigherTier(tier, currentTier) && (!products.value || findProduct(tier) !== undefined);
  }

  function renderAccessory(tier: Tier): ReactNode {
    if (tier === currentTier)
      return <Badge label={t("plans.current")} tone={tier === "free" ? "neutral" : "primary"} />;
    if (isHigherTier(currentTier, tier) || products.error) return null;
    if (!products.value) {
      return (
        <Skeleton>
          <SkeletonBlock className="h-5 w-20" />
        </Skeleton>
      );
    }
    const product = findProduct(tier);
    if (!product) return <Badge label={t("plans.unavailable")} />;
    return (
      <Text variant="cardTitle">
        {product.displayPrice}{" "}
        <Text variant="meta" className="font-normal">
          {t("plans.once")}
        </Text>
      </Text>
    );
  }

  function renderNextStep(): ReactNode {
    if (!backend || !result || result.status === "pending") return null;
    if (syncBlocker !== "signed-out" && syncBlocker !== "not-set-up") return null;
    const isSignedOut = syncBlocker === "signed-out";
    return (
      <Button
        className="flex-1"
        label={isSignedOut ? t("account.signIn.title") : t("sync.setUp.title")}
        variant={suggestedTier ? "secondary" : "primary"}
        onPress={() => router.replace(isSignedOut ? "/sign-in" : "/sync/set-up")}
      />
    );
  }

  return (
    <FormScreen
      title={t("plans.title")}
      subtitle={t("plans.subtitle")}
      navigation="close"
      alert={result && <StoreResultBanner result={result} />}
      footer={renderNextStep()}
    >
      <View className="gap-3">
        <LimitBanner />
        {products.error ? (
          <ErrorBanner error={products.error}>
            <BannerButton label={t("common.retry")} onPress={products.reload} />
          </ErrorBanner>
        ) : null}
        {TIERS.map((tier) => (
          <PlanCard key={tier} tier={tier} isHighlighted={tier === suggestedTier} accessory={renderAccessory(tier)}>
            {canBuy(tier) && (
              <Button
                {...getButtonProps(tier)}
                className="mt-1.5"
                variant={tier === suggestedTier ? "primary" : "secondary"}
                label={t("plans.buy", { tier: t(`servers.tiers.${tier}`) })}
              />
            )}
          </PlanCard>
        ))}
        <Button {...getButtonProps("restore")} variant="link" label={t("plans.restore")} />
      </View>
    </FormScreen>
  );
}
