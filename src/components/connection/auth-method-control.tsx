import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { ServerSettings } from "@/core/servers/server";

type AuthMethod = ServerSettings["authMethod"];

export function AuthMethodControl(props: { value: AuthMethod; onChange(value: AuthMethod): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl<AuthMethod>
      {...props}
      label={t("serverEditor.authMethod")}
      options={[
        { value: "password", label: t("serverEditor.password") },
        { value: "key", label: t("serverEditor.key") },
      ]}
    />
  );
}
