import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "@/components/ui/form-dialog";
import { TextField } from "@/components/ui/text-field";
import { type BackupFile, decryptBackup } from "@/core/backup/backup-file";
import type { VaultPayload } from "@/core/sync/vault-payload";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useServices } from "@/hooks/use-services";
import { waitForPaint } from "@/lib/wait-for-paint";

export interface UnlockRequest {
  backup: BackupFile;
  /** Receives null if the user cancels. */
  respond(payload: VaultPayload | null): void;
}

export function UnlockBackupDialog({ backup, respond }: UnlockRequest): ReactNode {
  const { t } = useTranslation();
  const { cipher } = useServices();
  const [password, setPassword] = useState("");
  const { run, isPending, error } = useAsyncAction(async () => {
    await waitForPaint();
    respond(decryptBackup(cipher, backup, password));
  });

  return (
    <FormDialog
      title={t("import.backup.unlock.title")}
      submitLabel={t("import.backup.unlock.submit")}
      onSubmit={run}
      onClose={() => respond(null)}
      isSubmitting={isPending}
      isSubmitDisabled={!password}
      error={error}
    >
      <TextField
        kind="secret"
        autoFocus
        autoComplete="current-password"
        label={t("import.backup.password")}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => password && run()}
      />
    </FormDialog>
  );
}
