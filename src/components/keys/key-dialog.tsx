import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "@/components/ui/form-dialog";
import { TextField } from "@/components/ui/text-field";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useServices } from "@/hooks/use-services";
import { waitForPaint } from "@/lib/wait-for-paint";

interface KeyDialogProps {
  /** The content of a picked file, which then needs only its passphrase. Empty to paste a key. */
  initialText: string;
  onImport(privateKey: string): void;
  onClose(): void;
}

export function KeyDialog({ initialText, onImport, onClose }: KeyDialogProps): ReactNode {
  const { t } = useTranslation();
  const { keys } = useServices();
  const [text, setText] = useState(initialText);
  const [passphrase, setPassphrase] = useState("");
  const { run, isPending, error } = useAsyncAction(async () => {
    await waitForPaint();
    onImport(await keys.importPrivateKey(text, passphrase));
    onClose();
  });
  const isComplete = (initialText ? passphrase : text) !== "";
  const passphraseHint = initialText ? t("keys.requiredPassphraseHint") : t("keys.passphraseHint");

  return (
    <FormDialog
      title={initialText ? t("keys.errors.passphrase-required.title") : t("keys.add")}
      submitLabel={t("keys.submit")}
      onSubmit={run}
      onClose={onClose}
      isSubmitting={isPending}
      isSubmitDisabled={!isComplete}
      error={error}
    >
      {!initialText && (
        <TextField
          kind="technical"
          multiline
          autoFocus
          label={t("keys.title")}
          placeholder="-----BEGIN OPENSSH PRIVATE KEY-----"
          value={text}
          onChangeText={setText}
        />
      )}
      <TextField
        kind="secret"
        autoFocus={initialText !== ""}
        label={t("keys.passphrase")}
        hint={isPending && passphrase ? t("keys.unlocking") : passphraseHint}
        value={passphrase}
        onChangeText={setPassphrase}
        onSubmitEditing={() => isComplete && run()}
      />
    </FormDialog>
  );
}
