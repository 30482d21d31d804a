import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "@/components/ui/form-dialog";
import { TextField } from "@/components/ui/text-field";

interface GoToLineDialogProps {
  lineCount: number;
  onSubmit(line: number): void;
  onClose(): void;
}

export function GoToLineDialog({ lineCount, onSubmit, onClose }: GoToLineDialogProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const line = Number(text);
  const isValid = Number.isInteger(line) && line >= 1 && line <= lineCount;
  const rangeText = t("editor.goToLine.range", { lineCount });

  function submitLine(): void {
    if (!isValid) return;
    onClose();
    onSubmit(line);
  }

  return (
    <FormDialog
      title={t("editor.goToLine.title")}
      submitLabel={t("editor.goToLine.submit")}
      isSubmitDisabled={!isValid}
      onSubmit={submitLine}
      onClose={onClose}
    >
      <TextField
        autoFocus
        kind="technical"
        keyboardType="number-pad"
        label={t("editor.goToLine.field")}
        hint={rangeText}
        error={text !== "" && !isValid ? rangeText : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitLine}
      />
    </FormDialog>
  );
}
