import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "@/components/ui/form-dialog";
import { TextField } from "@/components/ui/text-field";
import { hasSudoErrorCode } from "@/core/editor/sudo-error";
import { useAsyncAction } from "@/hooks/use-async-action";

interface SudoDialogProps {
  username: string;
  onSubmit(password: string): Promise<void>;
  onClose(): void;
}

export function SudoDialog({ username, onSubmit, onClose }: SudoDialogProps): ReactNode {
  const { t } = useTranslation();
  const [password, setPassword] = useState("");
  const submission = useAsyncAction(async () => password && onSubmit(password).then(onClose));
  const isWrongPassword = hasSudoErrorCode(submission.error, "wrong-password");

  function changePassword(nextPassword: string): void {
    submission.clearError();
    setPassword(nextPassword);
  }

  return (
    <FormDialog
      title={t("editor.sudo.edit")}
      message={t("editor.sudo.message", { username })}
      submitLabel={t("common.continue")}
      isSubmitting={submission.isPending}
      isSubmitDisabled={password === ""}
      error={isWrongPassword ? undefined : submission.error}
      onSubmit={submission.run}
      onClose={onClose}
    >
      <TextField
        autoFocus
        kind="secret"
        label={t("editor.sudo.password")}
        error={isWrongPassword ? t("editor.sudo.errors.wrong-password.title") : undefined}
        value={password}
        onChangeText={changePassword}
        onSubmitEditing={() => submission.run()}
      />
    </FormDialog>
  );
}
