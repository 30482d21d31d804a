import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "@/components/ui/form-dialog";
import { ANY_SCRIPT_KEYBOARD_TYPE, TextField } from "@/components/ui/text-field";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { useAsyncAction } from "@/hooks/use-async-action";
import { playHaptic } from "@/lib/feedback";

interface NameDialogProps {
  title: string;
  submitLabel: string;
  /** Defaults to "Name". */
  fieldLabel?: string;
  initialValue?: string;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onSubmit(value: string): Promise<void>;
  onClose(): void;
}

/** Asks for a remote name or path. */
export function NameDialog({ fieldLabel, initialValue = "", onSubmit, ...dialogProps }: NameDialogProps): ReactNode {
  const { t } = useTranslation();
  const initialText = toDisplayText(initialValue);
  const [text, setText] = useState(initialText);
  const { run, isPending, error } = useAsyncAction(async () => {
    // Unedited text stands for the original bytes, which a text field cannot hold.
    await onSubmit(text === initialText ? initialValue : text);
    playHaptic("success");
    dialogProps.onClose();
  });

  return (
    <FormDialog {...dialogProps} onSubmit={run} isSubmitting={isPending} isSubmitDisabled={text === ""} error={error}>
      <TextField
        kind="technical"
        autoFocus
        selectTextOnFocus
        keyboardType={ANY_SCRIPT_KEYBOARD_TYPE}
        label={fieldLabel ?? t("browser.nameDialog.label")}
        value={text}
        onChangeText={setText}
        submitBehavior="submit"
        onSubmitEditing={() => text && run()}
      />
    </FormDialog>
  );
}
