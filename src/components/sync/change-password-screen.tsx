import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { NewPasswordStep } from "./new-password-step";
import { UnlockStep } from "./unlock-step";

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const [isVerified, setIsVerified] = useState(false);
  if (isVerified) return <NewPasswordStep title={t("sync.changePassword.title")} />;
  return (
    <UnlockStep
      secretKind="password"
      title={t("sync.changePassword.title")}
      heading={t("sync.changePassword.currentHeading")}
      message={t("sync.changePassword.currentMessage")}
      submitLabel={t("common.continue")}
      onUnlocked={() => setIsVerified(true)}
    />
  );
}
