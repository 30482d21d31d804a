import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { CARD_CLASS } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow, SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Text } from "@/components/ui/text";
import { ANONYMOUS_USERNAME, getLoginMethod, type ServerForm } from "@/core/servers/server-form";
import { cn } from "@/lib/cn";
import { FormSwitchRow, FormTextField, updateForm } from "./form-controls";
import { GroupField } from "./group-field";
import { JumpHostRow } from "./jump-host-row";

export function LegacyAlgorithmsRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSwitchRow
      name="allowsLegacyAlgorithms"
      label={t("serverEditor.legacyAlgorithms.label")}
      description={t("serverEditor.legacyAlgorithms.description")}
    />
  );
}

function OptionRows({ serverId }: { serverId?: string }): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext<ServerForm>();
  const [protocol, passiveMode] = useWatch({ control: form.control, name: ["protocol", "passiveMode"] });
  const loginMethod = useWatch({ control: form.control, compute: getLoginMethod });

  function setAnonymous(isAnonymous: boolean): void {
    updateForm(form, (values) => ({ ...values, username: isAnonymous ? ANONYMOUS_USERNAME : "", password: "" }));
  }

  return (
    <ListSection>
      {(loginMethod === "password" || loginMethod === "prompt") && (
        <FormSwitchRow
          name="asksForPassword"
          label={t("serverEditor.asksForPassword.label")}
          description={t("serverEditor.asksForPassword.description")}
        />
      )}
      {protocol !== "sftp" && (
        <SwitchRow
          label={t("serverEditor.anonymous.label")}
          description={t("serverEditor.anonymous.description")}
          isOn={loginMethod === "anonymous"}
          onChange={setAnonymous}
        />
      )}
      {protocol === "ftp" && (
        <FormSwitchRow
          name="passiveMode"
          label={t("serverEditor.passiveMode.label")}
          description={
            passiveMode ? t("serverEditor.passiveMode.description") : t("serverEditor.passiveMode.activeDescription")
          }
        />
      )}
      {protocol === "ftps" && (
        <ListRow
          label={t("serverEditor.passiveMode.label")}
          description={t("serverEditor.passiveMode.ftpsDescription")}
        />
      )}
      {protocol === "sftp" && <JumpHostRow serverId={serverId} />}
      {protocol === "sftp" && <LegacyAlgorithmsRow />}
    </ListSection>
  );
}

/** The rarely needed fields, behind a disclosure row. */
export function OptionFields({ serverId, onSubmit }: { serverId?: string; onSubmit(): void }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="gap-3">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className={cn(CARD_CLASS, "flex-row items-center gap-3 active:bg-muted")}
      >
        <Text className="flex-1">{t("serverEditor.options")}</Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted-foreground" />
      </Pressable>
      {isExpanded && (
        <>
          <FormTextField
            name="initialPath"
            nextName="group"
            kind="technical"
            keyboardType="url"
            label={t("serverEditor.initialPath")}
            placeholder="/var/www"
            hint={t("serverEditor.initialPathHint")}
          />
          <GroupField onSubmit={onSubmit} />
          <OptionRows serverId={serverId} />
        </>
      )}
    </View>
  );
}
