import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import Mail from "lucide-react-native/icons/mail";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-views";
import { FormScreen } from "@/components/ui/form-screen";
import { TextField } from "@/components/ui/text-field";
import { emailFormSchema } from "@/core/account/sign-in-form";
import { resolveLocale } from "@/core/settings/languages";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useStores } from "@/hooks/use-stores";
import { CodeStep } from "./code-step";
import { StepIntro } from "./step-intro";
import { useFinishFlow } from "./use-finish-flow";

export function SignInScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { session } = useStores();
  const finishFlow = useFinishFlow();
  const [recipient, setRecipient] = useState<string>();
  const form = useForm({
    defaultValues: { email: session.getState().expiredEmail ?? "" },
    resolver: standardSchemaResolver(emailFormSchema),
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: "email" });

  async function requestCode(email: string): Promise<void> {
    await session.requestCode(email, resolveLocale("system", [i18n.language]).language);
    setRecipient(email);
  }
  const codeRequest = useAsyncAction(requestCode);
  const submitForm = (): Promise<void> => form.handleSubmit(({ email }) => codeRequest.run(email))();

  if (recipient) {
    return (
      <CodeStep
        email={recipient}
        onResend={() => requestCode(recipient)}
        onBack={() => setRecipient(undefined)}
        onSignedIn={() => finishFlow(t("account.signIn.done"))}
      />
    );
  }

  const footer = (
    <Button
      className="flex-1"
      label={t("account.signIn.sendCode")}
      isBusy={codeRequest.isPending}
      onPress={submitForm}
    />
  );
  return (
    <FormScreen
      title={t("account.signIn.title")}
      navigation="close"
      alert={codeRequest.error ? <ErrorBanner error={codeRequest.error} /> : null}
      footer={footer}
    >
      <StepIntro icon={Mail} heading={t("account.signIn.heading")} message={t("account.signIn.message")} />
      <TextField
        ref={ref}
        label={t("account.signIn.email")}
        hint={t("account.signIn.emailHint")}
        error={fieldState.error && t("account.signIn.emailInvalid")}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={submitForm}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="send"
      />
    </FormScreen>
  );
}
