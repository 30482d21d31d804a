import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { type ReactNode, useRef } from "react";
import { FormProvider, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button, PAIRED_BUTTON_CLASS } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/form-screen";
import {
  applyHostAddress,
  createServerFormSchema,
  fromServerForm,
  getLoginMethod,
  type ServerForm,
} from "@/core/servers/server-form";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useDialogs } from "@/hooks/use-dialogs";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useStores } from "@/hooks/use-stores";
import { playHaptic } from "@/lib/feedback";
import { navigateBack } from "@/lib/navigation";
import { AddressFields } from "./address-fields";
import { ConnectionTestResult } from "./connection-test-result";
import { updateForm } from "./form-controls";
import { LoginFields } from "./login-fields";
import { OptionFields } from "./option-fields";
import { useConnectionTest } from "./use-connection-test";

interface ServerEditorProps {
  title: string;
  /** Absent for a new server. */
  serverId?: string;
  initialValues: ServerForm;
}

export function ServerEditor({ title, serverId, initialValues }: ServerEditorProps): ReactNode {
  const { t } = useTranslation();
  const { servers } = useStores();
  const { askConfirmation, showError } = useDialogs();
  const lacksSecret =
    getLoginMethod(initialValues) !== "prompt" && !initialValues.password && !initialValues.privateKey;
  const form = useForm({
    defaultValues: initialValues,
    resolver: standardSchemaResolver(createServerFormSchema(!serverId || !lacksSecret)),
  });
  const { isDirty } = useFormState({ control: form.control });
  const connectionTest = useConnectionTest(form);
  const hasTestResult = Boolean(connectionTest.error) || connectionTest.durationMs !== undefined;
  const isSaved = useRef(false);

  useLeaveGuard(isDirty, async () => {
    if (isSaved.current) return true;
    return askConfirmation({
      title: t("serverEditor.discard.title"),
      message: t("serverEditor.discard.message"),
      confirmLabel: t("serverEditor.discard.confirm"),
      dismissLabel: t("editor.leave.stay"),
      isDestructive: true,
    });
  });

  async function saveServer(values: ServerForm): Promise<void> {
    const { settings, credential } = fromServerForm(values);
    if (serverId) await servers.editServer(serverId, settings, credential);
    else await servers.addServer({ ...settings, bookmarks: [] }, credential);
    isSaved.current = true;
    playHaptic("success");
    navigateBack();
  }
  const saveAction = useAsyncAction(
    async (values: ServerForm) => isSaved.current || saveServer(values).catch(showError),
  );

  function submitForm(onValid: (values: ServerForm) => Promise<void>): void {
    Keyboard.dismiss();
    updateForm(form, applyHostAddress);
    void form.handleSubmit((values) => onValid(values))();
  }

  function saveForm(): void {
    submitForm(saveAction.run);
  }

  const footer = (
    <>
      <Button
        variant="secondary"
        className={PAIRED_BUTTON_CLASS}
        label={t("serverEditor.test")}
        isBusy={connectionTest.isPending}
        onPress={() => submitForm(connectionTest.run)}
      />
      <Button
        className={PAIRED_BUTTON_CLASS}
        label={t("common.save")}
        isBusy={saveAction.isPending}
        onPress={saveForm}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        navigation="close"
        footer={footer}
        alert={hasTestResult && <ConnectionTestResult {...connectionTest} />}
      >
        <AddressFields onSubmit={saveForm} />
        <LoginFields onSubmit={saveForm} />
        <OptionFields serverId={serverId} onSubmit={saveForm} />
      </FormScreen>
    </FormProvider>
  );
}
