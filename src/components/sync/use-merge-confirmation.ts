import { useTranslation } from "react-i18next";
import { useDialogs } from "@/hooks/use-dialogs";
import { useStores } from "@/hooks/use-stores";

/** Returns a function that resolves to true if this device's servers may enter the current account's vault. */
export function useMergeConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { session, vault } = useStores();
  const { askConfirmation } = useDialogs();
  return async () =>
    !vault.hasSyncedOtherAccount() ||
    askConfirmation({
      title: t("sync.otherAccount.title"),
      message: t("sync.otherAccount.message", { email: session.getState().account?.email }),
      confirmLabel: t("sync.otherAccount.confirm"),
    });
}
