import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { FormDialog } from "@/components/ui/form-dialog";
import { TextField } from "@/components/ui/text-field";
import { installKey } from "@/core/keys/install-key";
import { formatServerAddress } from "@/core/servers/server";
import { fromServerForm, type ServerForm } from "@/core/servers/server-form";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { playHaptic } from "@/lib/feedback";

interface InstallKeyDialogProps {
  /** The validated values of the server form. */
  values: ServerForm;
  onInstalled(privateKey: string): void;
  onClose(): void;
}

export function InstallKeyDialog({ values, onInstalled, onClose }: InstallKeyDialogProps): ReactNode {
  const { t } = useTranslation();
  const { keys } = useServices();
  const { connector, loginPrompts } = useStores();
  const isTrustPromptOpen = useStore(loginPrompts.trust, (prompts) => prompts.length > 0);
  const [password, setPassword] = useState(values.password);
  const settings = { ...fromServerForm(values).settings, bookmarks: [] };
  const { run, isPending, error } = useAsyncAction(async () => {
    await installKey({ connector, keys }, settings, { password, privateKey: values.privateKey });
    playHaptic("success");
    onInstalled(values.privateKey);
    onClose();
  });

  // A dialog would cover the sheet with the host's fingerprint.
  if (isTrustPromptOpen) return null;
  return (
    <FormDialog
      title={t("keys.install.title")}
      message={t("keys.install.message", { address: formatServerAddress(settings) })}
      submitLabel={t("keys.install.submit")}
      onSubmit={run}
      onClose={onClose}
      isSubmitting={isPending}
      isSubmitDisabled={!password}
      error={error}
    >
      <TextField
        kind="secret"
        autoFocus={!password}
        label={t("serverEditor.password")}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => password && run()}
      />
    </FormDialog>
  );
}
