import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { type ReactNode, useRef } from "react";
import { Controller, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import type { ShellScreenProps } from "@/components/console/shell-route";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-views";
import { FormScreen } from "@/components/ui/form-screen";
import { TextField } from "@/components/ui/text-field";
import { type StartRequest, type StartRequestError, startRequestSchema } from "@/core/processes/start-request";
import { hasErrorCode } from "@/core/remote/remote-error";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useDialogs } from "@/hooks/use-dialogs";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useStores } from "@/hooks/use-stores";
import { describeError } from "@/i18n/describe-error";
import { playHaptic } from "@/lib/feedback";
import { navigateBack } from "@/lib/navigation";

const FIELD_NAMES = ["scriptPath", "name", "workingDirectory"] as const;

function StartFailure({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  if (!hasErrorCode(error, "not-found")) return <ErrorBanner error={error} />;
  return <Banner tone="destructive" title={describeError(error, t).title} message={t("processes.start.checkPaths")} />;
}

export function StartProcessScreen({ server, directory = "" }: ShellScreenProps): ReactNode {
  const { t } = useTranslation();
  const { getProcessMonitor } = useStores();
  const { askConfirmation } = useDialogs();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { scriptPath: "", name: "", workingDirectory: directory },
    resolver: standardSchemaResolver(startRequestSchema),
  });
  const { isDirty } = useFormState({ control });
  const isLeaving = useRef(false);

  useLeaveGuard(isDirty, async () => {
    if (isLeaving.current) return true;
    isLeaving.current = await askConfirmation({
      title: t("processes.start.discard.title"),
      message: t("processes.start.discard.message"),
      confirmLabel: t("serverEditor.discard.confirm"),
      isDestructive: true,
    });
    return isLeaving.current;
  });

  const startAction = useAsyncAction(async (request: StartRequest) => {
    await getProcessMonitor(server.id).startScript(request);
    playHaptic("success");
    if (isLeaving.current) return;
    isLeaving.current = true;
    navigateBack();
  });
  const submitForm = (): Promise<void> => handleSubmit((request) => startAction.run(request))();

  function getReturnKeyProps(fieldIndex: number): TextInputProps {
    const nextName = FIELD_NAMES.at(fieldIndex + 1);
    if (!nextName) return { returnKeyType: "go", onSubmitEditing: submitForm };
    return { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: () => setFocus(nextName) };
  }

  return (
    <FormScreen
      title={t("processes.start.title")}
      subtitle={server.name}
      navigation="close"
      alert={startAction.error !== undefined && <StartFailure error={startAction.error} />}
      footer={
        <Button
          className="flex-1"
          label={t("processes.actions.start")}
          isBusy={startAction.isPending}
          onPress={submitForm}
        />
      }
    >
      {FIELD_NAMES.map((name, index) => (
        <Controller
          key={name}
          name={name}
          control={control}
          render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
            <TextField
              {...getReturnKeyProps(index)}
              ref={ref}
              kind="technical"
              label={t(`processes.start.${name}`)}
              hint={t(`processes.start.${name}Hint`)}
              placeholder={name === "scriptPath" ? "server.js" : undefined}
              error={error && t(`processes.start.errors.${error.message as StartRequestError}`)}
              value={value}
              onChangeText={onChange}
            />
          )}
        />
      ))}
    </FormScreen>
  );
}
