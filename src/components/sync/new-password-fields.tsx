import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { type ReactNode, useDeferredValue } from "react";
import { type UseFormReturn, useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ErrorBanner } from "@/components/ui/error-views";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import {
  createNewPasswordSchema,
  loadStrengthEstimator,
  MIN_PASSWORD_LENGTH,
  type NewPasswordError,
  type NewPasswordForm,
  PASSWORD_STRENGTHS,
  type PasswordStrength,
} from "@/core/sync/password-strength";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useServices } from "@/hooks/use-services";
import { cn } from "@/lib/cn";
import { TONES, type Tone } from "@/theme/tones";

const STRENGTH_TONES: Record<PasswordStrength, Tone> = {
  veryWeak: "destructive",
  weak: "destructive",
  fair: "warning",
  good: "success",
  strong: "success",
};

export function useNewPasswordForm(): UseFormReturn<NewPasswordForm> {
  const { readBundledFile } = useServices();
  return useForm<NewPasswordForm>({
    defaultValues: { password: "", confirmation: "" },
    async resolver(values, context, options) {
      // StrengthMeter reports this failure.
      const estimateStrength = await loadStrengthEstimator(readBundledFile).catch(() => undefined);
      return standardSchemaResolver(createNewPasswordSchema(estimateStrength))(values, context, options);
    },
  });
}

function StrengthMeter({ password }: { password: string }): ReactNode {
  const { t } = useTranslation();
  const { readBundledFile } = useServices();
  const { value: estimateStrength, error } = useAsyncValue("estimator", () => loadStrengthEstimator(readBundledFile));
  if (error) return <ErrorBanner error={error} />;

  const strength = password ? estimateStrength?.(password) : undefined;
  const tone = strength ? STRENGTH_TONES[strength] : "neutral";
  const fraction = strength ? (PASSWORD_STRENGTHS.indexOf(strength) + 1) / PASSWORD_STRENGTHS.length : 0;
  return (
    <View className="gap-1.5 px-0.5">
      <ProgressBar label={t("sync.password.strength")} tone={tone} fraction={fraction} />
      <Text variant="meta" aria-live="polite" className={cn(strength && "font-medium", TONES[tone].textClass)}>
        {strength ? t(`sync.password.strengths.${strength}`) : t("sync.password.advice")}
      </Text>
    </View>
  );
}

interface PasswordFieldProps extends TextFieldProps {
  form: UseFormReturn<NewPasswordForm>;
  name: keyof NewPasswordForm;
}

function PasswordField({ form, name, ...props }: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const errorCode = fieldState.error?.message as NewPasswordError | undefined;
  return (
    <TextField
      {...props}
      ref={ref}
      kind="secret"
      autoComplete="new-password"
      value={value}
      onChangeText={onChange}
      error={errorCode && t(`sync.password.errors.${errorCode}`, { minLength: MIN_PASSWORD_LENGTH })}
    />
  );
}

interface NewPasswordFieldsProps {
  form: UseFormReturn<NewPasswordForm>;
  label: string;
  onSubmit(): void;
}

/** A password, its strength and its confirmation. */
export function NewPasswordFields({ form, label, onSubmit }: NewPasswordFieldsProps): ReactNode {
  const { t } = useTranslation();
  const password = useDeferredValue(useWatch({ control: form.control, name: "password" }));
  return (
    <>
      <View className="gap-2">
        <PasswordField
          form={form}
          name="password"
          label={label}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("confirmation")}
        />
        <StrengthMeter password={password} />
      </View>
      <PasswordField
        form={form}
        name="confirmation"
        label={t("sync.password.confirmation")}
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
