import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { FieldHint } from "@/components/ui/text-field";
import { useHasLargeText } from "@/components/ui/use-has-large-text";
import { PROTOCOLS } from "@/core/servers/server";
import { applyHostAddress, applyProtocol, getLoginMethod, type ServerForm } from "@/core/servers/server-form";
import { FormTextField, updateForm } from "./form-controls";

const FTPS_MODES = ["explicit", "implicit"] as const;

export function AddressFields({ onSubmit }: { onSubmit(): void }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const form = useFormContext<ServerForm>();
  const [protocol, ftpsMode, host] = useWatch({ control: form.control, name: ["protocol", "ftpsMode", "host"] });
  const loginMethod = useWatch({ control: form.control, compute: getLoginMethod });

  function parseHostField(): void {
    updateForm(form, applyHostAddress);
  }

  return (
    <View className="gap-3">
      <SegmentedControl
        label={t("serverEditor.protocol")}
        value={protocol}
        options={PROTOCOLS.map((value) => ({ value, label: value.toUpperCase() }))}
        onChange={(value) => updateForm(form, (values) => applyProtocol(values, { protocol: value }))}
      />
      {protocol === "ftps" && (
        <View className="gap-1.5">
          <SegmentedControl
            label={t("serverEditor.ftpsMode.label")}
            value={ftpsMode}
            options={FTPS_MODES.map((value) => ({ value, label: t(`serverEditor.ftpsMode.${value}`) }))}
            onChange={(value) => updateForm(form, (values) => applyProtocol(values, { ftpsMode: value }))}
          />
          <FieldHint message={t("serverEditor.ftpsMode.hint")} />
        </View>
      )}
      {protocol === "ftp" && (
        <Banner
          tone="warning"
          title={t("serverEditor.unencrypted.title")}
          message={t("serverEditor.unencrypted.message")}
        />
      )}
      <FormTextField
        name="name"
        nextName="host"
        label={t("serverEditor.name")}
        placeholder={host || t("serverEditor.optional")}
      />
      <View className="flex-row gap-2">
        <FormTextField
          name="host"
          nextName="username"
          kind="technical"
          label={t("serverEditor.host")}
          placeholder="example.com"
          keyboardType="url"
          className="flex-1"
          onPaste={parseHostField}
          onBlur={parseHostField}
        />
        <FormTextField
          name="port"
          nextName="username"
          kind="technical"
          label={t("serverEditor.port")}
          keyboardType="number-pad"
          className={hasLargeText ? "w-1/3" : "w-1/4"}
        />
      </View>
      <FormTextField
        name="username"
        nextName={loginMethod === "password" ? "password" : undefined}
        kind="technical"
        label={t("serverEditor.username")}
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}
