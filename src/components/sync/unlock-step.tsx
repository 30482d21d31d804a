import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type TextStyle } from "react-native";
import { StepIntro } from "@/components/account/step-intro";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/form-screen";
import { TextField } from "@/components/ui/text-field";
import { useHasLargeText } from "@/components/ui/use-has-large-text";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useStores } from "@/hooks/use-stores";
import { describeError } from "@/i18n/describe-error";
import { waitForPaint } from "@/lib/wait-for-paint";
import { useMergeConfirmation } from "./use-merge-confirmation";

const RECOVERY_KEY_INPUT_STYLE: TextStyle = { fontSize: 16, lineHeight: 24 };
/** The whole key is visible: it takes two lines, or four with large text. */
const RECOVERY_KEY_INPUT_HEIGHTS_PT = { regular: 72, largeText: 216 };

interface UnlockStepProps {
  secretKind: "password" | "recoveryKey";
  title: string;
  heading: string;
  message: string;
  submitLabel: string;
  onUnlocked(): void;
}

/** Opens the vault with the sync password or the Recovery Key. */
export function UnlockStep({ secretKind, title, submitLabel, onUnlocked, ...introProps }: UnlockStepProps): ReactNode {
  const { t } = useTranslation();
  const { vault, sync } = useStores();
  const confirmMerge = useMergeConfirmation();
  const [secret, setSecret] = useState("");
  const keyInputHeight = RECOVERY_KEY_INPUT_HEIGHTS_PT[useHasLargeText() ? "largeText" : "regular"];
  const usesPassword = secretKind === "password";

  const unlock = useAsyncAction(async () => {
    Keyboard.dismiss();
    if (!secret || !(await confirmMerge())) return;
    await waitForPaint();
    await vault.unlockVault(usesPassword ? { password: secret } : { recoveryKey: secret });
    await sync.requestSync();
    onUnlocked();
  });

  function handleChangeText(text: string): void {
    setSecret(text);
    unlock.clearError();
  }

  const inputProps = { autoFocus: true, value: secret, onChangeText: handleChangeText, onSubmitEditing: unlock.run };
  const footer = (
    <Button
      className="flex-1"
      label={submitLabel}
      isDisabled={!secret}
      isBusy={unlock.isPending}
      onPress={unlock.run}
    />
  );
  const recoveryLink = (
    <Button
      variant="link"
      label={usesPassword ? t("sync.recover.title") : t("sync.recover.lostBoth")}
      onPress={() => router.replace(usesPassword ? "/sync/recover" : "/sync/reset")}
    />
  );
  const alert = unlock.error ? (
    <>
      <Banner
        tone="destructive"
        title={t("sync.errors.unlock-failed.title")}
        message={describeError(unlock.error, t).hint}
      />
      {recoveryLink}
    </>
  ) : null;

  return (
    <FormScreen title={title} navigation="close" alert={alert} footer={footer}>
      <StepIntro icon={usesPassword ? Lock : KeyRound} {...introProps} />
      {usesPassword ? (
        <TextField {...inputProps} kind="secret" autoComplete="current-password" label={t("sync.password.label")} />
      ) : (
        <TextField
          {...inputProps}
          kind="technical"
          autoCapitalize="characters"
          multiline
          submitBehavior="blurAndSubmit"
          style={[RECOVERY_KEY_INPUT_STYLE, { height: keyInputHeight }]}
          label={t("sync.recover.label")}
          hint={t("sync.recover.hint")}
        />
      )}
      {!alert && recoveryLink}
    </FormScreen>
  );
}
