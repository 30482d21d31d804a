import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFinishFlow } from "@/components/account/use-finish-flow";
import { UnlockStep } from "./unlock-step";

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const finishFlow = useFinishFlow();
  return (
    <UnlockStep
      secretKind="password"
      title={t("sync.unlock.title")}
      heading={t("sync.unlock.heading")}
      message={t("sync.unlock.message")}
      submitLabel={t("sync.unlock.submit")}
      onUnlocked={() => finishFlow(t("sync.unlock.done"))}
    />
  );
}
