import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";
import { Button, PAIRED_BUTTON_CLASS } from "./button";
import { Dialog, type DialogProps } from "./dialog";
import { ErrorBanner } from "./error-views";

interface FormDialogProps extends Omit<DialogProps, "scrollRef"> {
  submitLabel: string;
  onSubmit(): void;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  /** The failure of the last submission. */
  error?: unknown;
}

/** A Dialog with fields, Cancel and one completing action. */
export function FormDialog({
  submitLabel,
  onSubmit,
  isSubmitting,
  isSubmitDisabled,
  error,
  children,
  ...dialogProps
}: FormDialogProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <Dialog {...dialogProps} scrollRef={scrollRef}>
      {children}
      {error ? (
        <View onLayout={() => scrollRef.current?.scrollToEnd()}>
          <ErrorBanner error={error} />
        </View>
      ) : null}
      <View className="flex-row flex-wrap-reverse gap-2">
        <Button
          variant="secondary"
          className={PAIRED_BUTTON_CLASS}
          label={t("common.cancel")}
          onPress={dialogProps.onClose}
        />
        <Button
          className={PAIRED_BUTTON_CLASS}
          label={submitLabel}
          onPress={onSubmit}
          isBusy={isSubmitting}
          isDisabled={isSubmitDisabled}
        />
      </View>
    </Dialog>
  );
}
