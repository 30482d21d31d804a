import { getStringAsync } from "expo-clipboard";
import type { OTPInputRef } from "input-otp-native";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import MailCheck from "lucide-react-native/icons/mail-check";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-views";
import { FormScreen } from "@/components/ui/form-screen";
import { Text } from "@/components/ui/text";
import { CODE_LENGTH, extractCode, RESEND_DELAY_MS } from "@/core/account/sign-in-form";
import { hasApiErrorCode } from "@/core/api/api-error";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useDialogs } from "@/hooks/use-dialogs";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { useStores } from "@/hooks/use-stores";
import { describeError } from "@/i18n/describe-error";
import { playHaptic, showToast } from "@/lib/feedback";
import { CodeInput } from "./code-input";
import { StepIntro } from "./step-intro";
import { useCountdown } from "./use-countdown";

interface CodeStepProps {
  email: string;
  onResend(): Promise<void>;
  onBack(): void;
  onSignedIn(): void;
}

function isCodeRefused(error: unknown): boolean {
  return hasApiErrorCode(error, "codeIncorrect", "codeExpired");
}

export function CodeStep({ email, onResend, onBack, onSignedIn }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const { session, purchases } = useStores();
  const { showError } = useDialogs();
  const input = useRef<OTPInputRef>(null);
  const [code, setCode] = useState("");
  const [hasPasteFailed, setHasPasteFailed] = useState(false);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_MS);
  useHardwareBack(true, onBack);

  function clearCode(): void {
    input.current?.clear();
    setCode("");
  }

  const signIn = useAsyncAction(async (completeCode: string) => {
    await session.signIn(email, completeCode).catch((error) => {
      playHaptic("error");
      if (isCodeRefused(error)) clearCode();
      throw error;
    });
    // Until a purchase made while signed out is posted, the Account tab would ask for a plan.
    await purchases.refreshTier();
    onSignedIn();
  });

  function handleResent(): void {
    restartCountdown();
    clearCode();
    signIn.clearError();
    showToast(t("account.signIn.resent"));
  }
  const resend = useAsyncAction(() => onResend().then(handleResent, showError));

  function handleChange(nextCode: string): void {
    setCode(nextCode);
    setHasPasteFailed(false);
    signIn.clearError();
  }

  const paste = useAsyncAction(async () => {
    const pastedCode = extractCode(await getStringAsync());
    if (pastedCode) input.current?.setValue(pastedCode);
    else setHasPasteFailed(true);
  });

  // A refusal stays next to the code, where the keyboard does not cover it.
  const refusal = isCodeRefused(signIn.error) ? describeError(signIn.error, t) : undefined;

  function renderAlert(): ReactNode {
    if (hasPasteFailed) return <Banner tone="info" title={t("account.signIn.noCodeCopied")} />;
    return signIn.error && !refusal ? <ErrorBanner error={signIn.error} /> : null;
  }

  const footer = (
    <Button
      className="flex-1"
      label={t("account.signIn.title")}
      isDisabled={code.length < CODE_LENGTH}
      isBusy={signIn.isPending}
      onPress={() => signIn.run(code)}
    />
  );

  return (
    <FormScreen
      title={t("account.signIn.title")}
      navigation="back"
      onNavigate={onBack}
      alert={renderAlert()}
      footer={footer}
    >
      <StepIntro
        icon={MailCheck}
        heading={t("account.signIn.codeHeading")}
        message={t("account.signIn.codeMessage", { email })}
      />
      <View className="gap-2">
        <CodeInput ref={input} isInvalid={refusal !== undefined} onChange={handleChange} onComplete={signIn.run} />
        {refusal && (
          <View role="alert" aria-live="polite">
            <Text variant="label" className="text-center text-destructive-text">
              {refusal.title}
            </Text>
            <Text variant="subtitle" className="text-center">
              {refusal.hint}
            </Text>
          </View>
        )}
      </View>
      <View className="items-center gap-1">
        <Button variant="secondary" icon={ClipboardPaste} label={t("account.signIn.paste")} onPress={paste.run} />
        {remainingSeconds > 0 ? (
          <Text className="py-3 text-center text-muted-foreground">
            {t("account.signIn.resendCountdown", { seconds: remainingSeconds })}
          </Text>
        ) : (
          <Button variant="link" label={t("account.signIn.resend")} isBusy={resend.isPending} onPress={resend.run} />
        )}
      </View>
    </FormScreen>
  );
}
