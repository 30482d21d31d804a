import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AuthMethodControl } from "@/components/connection/auth-method-control";
import { KeyField } from "@/components/keys/key-field";
import { SectionTitle } from "@/components/ui/list-section";
import { getLoginMethod, type ServerForm } from "@/core/servers/server-form";
import { FormTextField } from "./form-controls";

export function LoginFields({ onSubmit }: { onSubmit(): void }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ServerForm>();
  const [protocol, authMethod] = useWatch({ control, name: ["protocol", "authMethod"] });
  const loginMethod = useWatch({ control, compute: getLoginMethod });
  const passwordField = loginMethod === "password" && (
    <FormTextField name="password" kind="secret" label={t("serverEditor.password")} onSubmitEditing={onSubmit} />
  );
  if (protocol !== "sftp") return passwordField;

  return (
    <View className="gap-2">
      <SectionTitle title={t("serverEditor.authMethod")} />
      <AuthMethodControl
        value={authMethod}
        onChange={(value) => setValue("authMethod", value, { shouldDirty: true })}
      />
      {loginMethod === "key" ? <KeyField /> : passwordField}
    </View>
  );
}
