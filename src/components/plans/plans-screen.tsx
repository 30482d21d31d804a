import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-views";
import { FormScreen } from "@/components/ui/form-screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { PaidTier, Product } from "@/core/account/billing";
import { isHigherTier, SERVER_LIMITS, TIERS, type Tier } from "@/core/account/tiers";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useDialogs } from "@/hooks/use-dialogs";
import { useServerQuota } from "@/hooks/use-server-quota";
import { useStores } from "@/hooks/use-stores";
import { playHaptic } from "@/lib/feedback";
import { LimitBanner, type StoreResult, StoreResultBanner } from "./plan-banners";
import { PlanCard } from "./plan-card";

/** The tier to buy, or "restore". */
type StoreRequest = PaidTier | "restore";

export function PlansScreen(): ReactNode {
  const { t } = useTranslation();
  const { purchases } = useStores();
  const { showError } = useDialogs();
  const { tier: currentTier, serverCount } = useServerQuota();
  const products = useAsyncValue("products", purchases.getProducts);
  const [lastRequest, setLastRequest] = useState<StoreRequest>();
  const [result, setResult] = useState<StoreResult>();
  const nextTier = TIERS.find((tier) => isHigherTier(tier, currentTier) && SERVER_LIMITS[tier] >= serverCount);
  const suggestedTier = result && "tier" in result ? undefined : nextTier;

  async function sendRequest(request: StoreRequest): Promise<StoreResult | undefined> {
    if (request === "restore") {
      const tier = await purchases.restorePurchase();
      return tier ? { status: "restored", tier } : { status: "nothingToRestore" };
    }
    const status = await purchases.buyTier(request);
    if (status === "purchased") playHaptic("success");
    return status === "cancelled" ? undefined : { status, tier: request };
  }

  const storeAction = useAsyncAction((request: StoreRequest) => {
    setLastRequest(request);
    setResult(undefined);
    return sendRequest(request).then(setResult, showError);
  });

  function findProduct(tier: Tier): Product | undefined {
    return products.value?.find((product) => product.tier === tier);
  }

  function canBuy(tier: Tier): tier is PaidTier {
    return isHigherTier(tier, currentTier) && (!products.value || findProduct(tier) !== undefined);
  }

  function getButtonProps(request: StoreRequest): { isBusy: boolean; isDisabled: boolean; onPress(): void } {
    return {
      isBusy: storeAction.isPending && request === lastRequest,
      isDisabled: storeAction.isPending && request !== lastRequest,
      onPress: () => storeAction.run(request),
    };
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

  const footer = result && (
    <View className="flex-1 gap-3">
      <StoreResultBanner result={result} />
    </View>
  );

  return (
    <FormScreen title={t("plans.title")} subtitle={t("plans.subtitle")} navigation="close" footer={footer}>
      <View className="gap-3">
        <LimitBanner />
        {products.error ? (
          <>
            <ErrorBanner error={products.error} />
            <Button variant="secondary" label={t("common.retry")} onPress={products.reload} />
          </>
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
