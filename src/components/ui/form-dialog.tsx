import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";
import { Button } from "./button";
import { Dialog } from "./dialog";
import { ErrorBanner } from "./error-views";

interface FormDialogProps {
  title: string;
  message?: string;
  submitLabel: string;
  onSubmit(): void;
  onClose(): void;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  /** The failure of the last submission. */
  error?: unknown;
  children: ReactNode;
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
      <View className="flex-row flex-wrap gap-2">
        <Button variant="secondary" className="grow" label={t("common.cancel")} onPress={dialogProps.onClose} />
        <Button
          className="grow"
          label={submitLabel}
          onPress={onSubmit}
          isBusy={isSubmitting}
          isDisabled={isSubmitDisabled}
        />
      </View>
    </Dialog>
  );
}
