import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/banner";
import { useServerQuota } from "@/hooks/use-server-quota";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import type { StoreResult } from "./use-store-requests";

/** Says why the current tier is not enough, if it is not. */
export function LimitBanner(): ReactNode {
  const { t } = useTranslation();
  const { tier, serverCount, serverLimit, canAddServer } = useServerQuota();
  if (canAddServer || tier === "pro") return null;
  if (serverCount === serverLimit) return <Banner tone="info" title={t(`plans.limitReached.${tier}`)} />;
  const title = t("plans.lockedTitle", { count: serverCount - serverLimit, tier: t(`servers.tiers.${tier}`) });
  return <Banner tone="warning" title={title} message={t("plans.lockedMessage")} />;
}

export function StoreResultBanner({ result }: { result: StoreResult }): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { account } = useStore(useStores().session);
  if (result.status === "nothingToRestore") {
    return (
      <Banner
        tone="info"
        title={t("plans.results.nothingToRestore")}
        message={t("plans.results.nothingToRestoreHint")}
      />
    );
  }

  const tier = t(`servers.tiers.${result.tier}`);
  if (result.status === "pending") {
    return <Banner tone="info" title={t("plans.results.pending")} message={t("plans.results.pendingHint", { tier })} />;
  }
  const title = t(`plans.results.${result.status}`, { tier });
  return (
    <Banner tone="success" title={title} message={backend && !account ? t("plans.results.signInHint") : undefined} />
  );
}
