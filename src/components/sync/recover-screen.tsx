import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/lib/feedback";
import { NewPasswordStep } from "./new-password-step";
import { UnlockStep } from "./unlock-step";

/** Changes the password with the Recovery Key in place of the current password. */
export function RecoverScreen(): ReactNode {
  const { t } = useTranslation();
  const [isVerified, setIsVerified] = useState(false);
  if (isVerified) return <NewPasswordStep title={t("sync.recover.title")} />;
  return (
    <UnlockStep
      secretKind="recoveryKey"
      title={t("sync.recover.title")}
      heading={t("sync.recover.heading")}
      message={t("sync.recover.message")}
      submitLabel={t("sync.unlock.submit")}
      onUnlocked={() => {
        showToast(t("sync.unlock.done"));
        setIsVerified(true);
      }}
    />
  );
}
