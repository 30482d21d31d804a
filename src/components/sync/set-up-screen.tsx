import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StepIntro } from "@/components/account/step-intro";
import { useFinishFlow } from "@/components/account/use-finish-flow";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/form-screen";
import type { ScreenHeaderProps } from "@/components/ui/screen-header";
import { generateRecoveryKey } from "@/core/sync/recovery-key";
import { hasSyncErrorCode } from "@/core/sync/sync-error";
import { useDialogs } from "@/hooks/use-dialogs";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useScreenBack } from "@/hooks/use-screen-back";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { waitForPaint } from "@/lib/wait-for-paint";
import { ConfirmKeyStep } from "./confirm-key-step";
import { NewPasswordFields, useNewPasswordForm } from "./new-password-fields";
import { RecoveryKeyCard } from "./recovery-key-card";
import { useMergeConfirmation } from "./use-merge-confirmation";

const STEPS = ["password", "recoveryKey", "confirmation"] as const;

/** Creates the vault. Nothing is uploaded until the user has confirmed the Recovery Key. */
export function SetUpScreen({ replacesExisting }: { replacesExisting: boolean }): ReactNode {
  const { t } = useTranslation();
  const { cipher } = useServices();
  const { vault, sync } = useStores();
  const { askConfirmation, showError } = useDialogs();
  const confirmMerge = useMergeConfirmation();
  const finishFlow = useFinishFlow();
  const form = useNewPasswordForm();
  const [recoveryKey] = useState(() => generateRecoveryKey(cipher));
  const [stepIndex, setStepIndex] = useState(0);
  const isFinished = useRef(false);

  useLeaveGuard(stepIndex > 0, async () => {
    if (isFinished.current) return true;
    return askConfirmation({
      title: t("sync.setUp.discardTitle"),
      message: t("sync.setUp.discardMessage"),
      confirmLabel: t("sync.setUp.discard"),
      isDestructive: true,
    });
  });

  function confirmReset(): Promise<boolean> {
    return askConfirmation({
      title: t("sync.reset.confirmTitle"),
      message: t("sync.reset.confirmMessage"),
      confirmLabel: t("sync.reset.confirm"),
      isDestructive: true,
    });
  }

  async function finishSetUp(): Promise<void> {
    await sync.requestSync();
    isFinished.current = true;
    finishFlow(t("sync.setUp.done"));
  }

  function handleFailure(error: unknown): void {
    if (!hasSyncErrorCode(error, "vault-exists")) throw error;
    isFinished.current = true;
    showError(error);
    router.replace("/sync/unlock");
  }

  async function createVault(): Promise<void> {
    if (replacesExisting && !(await confirmReset())) return;
    if (!(await confirmMerge())) return;
    await waitForPaint();
    const password = form.getValues("password");
    await vault.createVault({ password, recoveryKey, replacesExisting }).then(finishSetUp, handleFailure);
  }

  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const submitPassword = (): Promise<void> => form.handleSubmit(showNextStep)();
  const headerProps: ScreenHeaderProps = {
    title: replacesExisting ? t("sync.reset.title") : t("sync.setUp.title"),
    subtitle: t("sync.setUp.step", { step: stepIndex + 1, stepCount: STEPS.length }),
    navigation: stepIndex === 0 ? "close" : "back",
    onNavigate: stepIndex === 0 ? undefined : () => setStepIndex(stepIndex - 1),
  };
  useScreenBack(headerProps.onNavigate);

  switch (STEPS[stepIndex]) {
    case "password":
      return (
        <FormScreen
          {...headerProps}
          footer={<Button className="flex-1" label={t("common.continue")} onPress={submitPassword} />}
        >
          {replacesExisting && (
            <Banner tone="warning" title={t("sync.reset.warningTitle")} message={t("sync.reset.warningMessage")} />
          )}
          <StepIntro
            icon={LockKeyhole}
            heading={t("sync.setUp.passwordHeading")}
            message={t("sync.setUp.passwordMessage")}
          />
          <NewPasswordFields form={form} label={t("sync.password.label")} onSubmit={submitPassword} />
        </FormScreen>
      );
    case "recoveryKey":
      return (
        <FormScreen
          {...headerProps}
          footer={<Button className="flex-1" label={t("sync.setUp.keySaved")} onPress={showNextStep} />}
        >
          <StepIntro icon={KeyRound} heading={t("sync.setUp.keyHeading")} message={t("sync.setUp.keyMessage")} />
          <RecoveryKeyCard recoveryKey={recoveryKey} />
          <Banner tone="warning" title={t("sync.setUp.keyWarning")} />
        </FormScreen>
      );
    case "confirmation":
      return (
        <ConfirmKeyStep
          {...headerProps}
          recoveryKey={recoveryKey}
          submitLabel={replacesExisting ? t("sync.reset.title") : t("sync.setUp.finish")}
          onConfirmed={createVault}
        />
      );
  }
}
