import { router } from "expo-router";
import Languages from "lucide-react-native/icons/languages";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { AppLockRow } from "@/components/lock/app-lock-row";
import { SyncSection } from "@/components/sync/sync-section";
import { Banner } from "@/components/ui/banner";
import { FormScreen } from "@/components/ui/form-screen";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { LANGUAGE_NAMES } from "@/core/settings/languages";
import { useFormatters } from "@/hooks/use-formatters";
import { useServices } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";
import { useStores } from "@/hooks/use-stores";
import { AccountCard } from "./account-card";
import { SessionSection } from "./session-section";

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { backend } = useServices();
  const { session, knownHosts } = useStores();
  const { account, expiredEmail } = useStore(session);
  const trustedHostCount = useStore(knownHosts, (hosts) => hosts.filter((host) => !host.forgotten).length);
  const [{ language, appearance }] = useSettings();

  return (
    <FormScreen title={t("common.tabs.account")} subtitle={t("account.subtitle")}>
      {expiredEmail && (
        <Banner tone="warning" title={t("account.expired.title")} message={t("account.expired.message")} />
      )}
      <AccountCard />
      {backend && <SyncSection />}
      <ListSection title={t("account.sections.security")}>
        <AppLockRow />
        <ListRow
          icon={ShieldCheck}
          label={t("account.trusted.title")}
          value={formatNumber(trustedHostCount)}
          onPress={() => router.push("/trusted-servers")}
        />
      </ListSection>
      <ListSection title={t("account.sections.app")}>
        <ListRow
          icon={Languages}
          label={t("account.language")}
          value={language === "system" ? t("account.followSystem") : LANGUAGE_NAMES[language]}
          onPress={() => router.push("/language")}
        />
        <ListRow
          icon={SunMoon}
          label={t("account.appearance.title")}
          value={appearance === "system" ? t("account.followSystem") : t(`account.appearance.${appearance}`)}
          onPress={() => router.push("/appearance")}
        />
        <ListRow icon={ShoppingBag} label={t("account.plans")} onPress={() => router.push("/plans")} />
      </ListSection>
      {account && <SessionSection email={account.email} />}
    </FormScreen>
  );
}
