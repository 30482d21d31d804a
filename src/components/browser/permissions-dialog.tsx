import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { FormDialog } from "@/components/ui/form-dialog";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import type { BrowserEntry } from "@/core/browser/browser-entry";
import {
  ACCESS_BITS,
  formatOctalMode,
  formatSymbolicMode,
  PERMISSION_SUBJECTS,
  parseOctalMode,
} from "@/core/browser/permissions";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { useAsyncAction } from "@/hooks/use-async-action";

const ACCESS_TYPES = ["read", "write", "execute"] as const;

function PermissionGrid({ mode, onChange }: { mode: number; onChange(mode: number): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="pb-1 pl-2.5 pr-0.5">
      <View className="flex-row">
        <View className="flex-[1.45]" />
        {ACCESS_TYPES.map((access) => (
          <Text key={access} variant="meta" numberOfLines={1} adjustsFontSizeToFit className="flex-1 text-center">
            {t(`browser.permissions.${access}`)}
          </Text>
        ))}
      </View>
      {PERMISSION_SUBJECTS.map(({ subject, shift }) => (
        <View key={subject} className="flex-row items-center">
          <Text variant="subtitle" numberOfLines={1} adjustsFontSizeToFit className="flex-[1.45] text-foreground">
            {t(`browser.permissions.${subject}`)}
          </Text>
          {ACCESS_TYPES.map((access) => {
            const bit = ACCESS_BITS[access] << shift;
            const label = t("browser.permissions.checkbox", {
              subject: t(`browser.permissions.${subject}`),
              access: t(`browser.permissions.${access}`),
            });
            return (
              <Checkbox
                key={access}
                label={label}
                isLabelHidden
                isChecked={(mode & bit) !== 0}
                onChange={() => onChange(mode ^ bit)}
                className="flex-1 justify-center"
              />
            );
          })}
        </View>
      ))}
    </Card>
  );
}

interface PermissionsDialogProps {
  entry: BrowserEntry;
  onSubmit(mode: number): Promise<void>;
  onClose(): void;
}

export function PermissionsDialog({ entry, onSubmit, onClose }: PermissionsDialogProps): ReactNode {
  const { t } = useTranslation();
  const originalMode = entry.mode ?? 0;
  const [octalText, setOctalText] = useState(formatOctalMode(originalMode));
  const mode = parseOctalMode(octalText);
  const { run, isPending, error } = useAsyncAction(() => onSubmit(mode ?? originalMode).then(onClose));

  return (
    <FormDialog
      title={t("browser.actions.permissions")}
      message={toDisplayText(entry.name)}
      submitLabel={t("common.save")}
      onSubmit={run}
      onClose={onClose}
      isSubmitting={isPending}
      isSubmitDisabled={mode === null}
      error={error}
    >
      <TextField
        kind="technical"
        keyboardType="number-pad"
        label={t("browser.permissions.octal")}
        value={octalText}
        onChangeText={setOctalText}
        onSubmitEditing={() => mode !== null && run()}
        suffix={mode === null ? undefined : formatSymbolicMode(mode)}
        error={mode === null ? t("browser.permissions.octalInvalid") : undefined}
      />
      <PermissionGrid mode={mode ?? originalMode} onChange={(nextMode) => setOctalText(formatOctalMode(nextMode))} />
    </FormDialog>
  );
}
