import type { ReactNode } from "react";
import { type FieldPathByValue, type UseFormReturn, useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { SwitchRow } from "@/components/ui/list-row";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import type { ServerForm, ServerFormError } from "@/core/servers/server-form";

/** Applies a rule from core/servers/server-form that changes several fields at once. */
export function updateForm(form: UseFormReturn<ServerForm>, getNextValues: (values: ServerForm) => ServerForm): void {
  const values = form.getValues();
  const nextValues = getNextValues(values);
  for (const name of Object.keys(nextValues) as (keyof ServerForm)[]) {
    if (nextValues[name] === values[name]) continue;
    form.setValue(name, nextValues[name], { shouldDirty: true });
    form.clearErrors(name);
  }
}

interface FormTextFieldProps extends TextFieldProps {
  name: FieldPathByValue<ServerForm, string>;
  /** The field that Return moves to. */
  nextName?: FieldPathByValue<ServerForm, string>;
  /** Called after a change that inserted several characters at once. */
  onPaste?(): void;
}

export function FormTextField({ name, nextName, onPaste, ...props }: FormTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<ServerForm>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<ServerForm, typeof name>({ name });
  const error = fieldState.error && t(`serverEditor.errors.${fieldState.error.message as ServerFormError}`);

  function handleChangeText(text: string): void {
    onChange(text);
    if (text.length > value.length + 1) onPaste?.();
  }

  const returnKeyProps: TextInputProps = nextName
    ? { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: () => setFocus(nextName) }
    : { returnKeyType: "done" };
  return (
    <TextField {...props} {...returnKeyProps} ref={ref} value={value} onChangeText={handleChangeText} error={error} />
  );
}

interface FormSwitchRowProps {
  name: FieldPathByValue<ServerForm, boolean>;
  label: string;
  description: string;
}

export function FormSwitchRow({ name, ...props }: FormSwitchRowProps): ReactNode {
  const { value, onChange } = useController<ServerForm, typeof name>({ name }).field;
  return <SwitchRow {...props} isOn={value} onChange={onChange} />;
}
