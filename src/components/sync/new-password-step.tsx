import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { StepIntro } from "@/components/account/step-intro";
import { useFinishFlow } from "@/components/account/use-finish-flow";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-views";
import { FormScreen } from "@/components/ui/form-screen";
import { SyncError } from "@/core/sync/sync-error";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useDialogs } from "@/hooks/use-dialogs";
import { useStores } from "@/hooks/use-stores";
import { waitForPaint } from "@/lib/wait-for-paint";
import { NewPasswordFields, useNewPasswordForm } from "./new-password-fields";

export function NewPasswordStep({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const { vault, sync } = useStores();
  const { askChoice } = useDialogs();
  const finishFlow = useFinishFlow();
  const form = useNewPasswordForm();

  const change = useAsyncAction(async (password: string) => {
    Keyboard.dismiss();
    await waitForPaint();
    await vault.changePassword(password);
    await sync.requestSync();
    if (!vault.isUnlocked()) throw new SyncError("vault-locked");
    if (!vault.getState().pendingPasswordWrap) return finishFlow(t("sync.changePassword.done"));
    await askChoice({
      title: t("sync.changePassword.queuedTitle"),
      message: t("sync.changePassword.queuedMessage"),
      choices: [],
      dismissLabel: t("common.ok"),
    });
    finishFlow();
  });
  const submitForm = (): Promise<void> => form.handleSubmit(({ password }) => change.run(password))();

  const footer = (
    <Button className="flex-1" label={t("sync.changePassword.submit")} isBusy={change.isPending} onPress={submitForm} />
  );
  return (
    <FormScreen
      title={title}
      navigation="close"
      alert={change.error ? <ErrorBanner error={change.error} /> : null}
      footer={footer}
    >
      <StepIntro
        icon={LockKeyhole}
        heading={t("sync.changePassword.heading")}
        message={t("sync.changePassword.message")}
      />
      <NewPasswordFields form={form} label={t("sync.changePassword.label")} onSubmit={submitForm} />
    </FormScreen>
  );
}
