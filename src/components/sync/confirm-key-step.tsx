import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { StepIntro } from "@/components/account/step-intro";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-views";
import { FormScreen } from "@/components/ui/form-screen";
import type { ScreenHeaderProps } from "@/components/ui/screen-header";
import { TextField } from "@/components/ui/text-field";
import { matchesLastGroup } from "@/core/sync/recovery-key";
import { useAsyncAction } from "@/hooks/use-async-action";

interface ConfirmKeyStepProps extends ScreenHeaderProps {
  recoveryKey: string;
  submitLabel: string;
  onConfirmed(): Promise<void>;
}

export function ConfirmKeyStep({
  recoveryKey,
  submitLabel,
  onConfirmed,
  ...headerProps
}: ConfirmKeyStepProps): ReactNode {
  const { t } = useTranslation();
  const [lastGroup, setLastGroup] = useState("");
  const [refusedGroup, setRefusedGroup] = useState<string>();

  const submit = useAsyncAction(async () => {
    if (!matchesLastGroup(recoveryKey, lastGroup)) return setRefusedGroup(lastGroup);
    Keyboard.dismiss();
    await onConfirmed();
  });

  const footer = <Button className="flex-1" label={submitLabel} isBusy={submit.isPending} onPress={submit.run} />;
  return (
    <FormScreen {...headerProps} alert={submit.error ? <ErrorBanner error={submit.error} /> : null} footer={footer}>
      <StepIntro icon={ShieldCheck} heading={t("sync.setUp.confirmHeading")} message={t("sync.setUp.confirmMessage")} />
      <TextField
        kind="technical"
        autoFocus
        autoCapitalize="characters"
        label={t("sync.setUp.lastGroup")}
        error={lastGroup === refusedGroup ? t("sync.setUp.lastGroupMismatch") : undefined}
        value={lastGroup}
        onChangeText={setLastGroup}
        onSubmitEditing={submit.run}
      />
    </FormScreen>
  );
}
