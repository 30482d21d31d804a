import { useTranslation } from "react-i18next";
import { LocalFileError } from "@/core/files/local-files";
import { useDialogs } from "@/hooks/use-dialogs";
import { useServices } from "@/hooks/use-services";
import { describeError } from "@/i18n/describe-error";

export function isLocalPermissionError(error: unknown): boolean {
  return error instanceof LocalFileError && error.code === "permission-denied";
}

/** Returns a `showError` that also offers the system's settings for a refused permission. */
export function useFileErrorDialog(): (error: unknown) => void {
  const { t } = useTranslation();
  const { openAppSettings } = useServices();
  const { askConfirmation, showError } = useDialogs();

  async function offerSettings(error: unknown): Promise<void> {
    const { title, hint } = describeError(error, t);
    const isConfirmed = await askConfirmation({ title, message: hint, confirmLabel: t("transfers.openSettings") });
    if (isConfirmed) await openAppSettings();
  }

  return (error) => (isLocalPermissionError(error) ? offerSettings(error).catch(showError) : showError(error));
}
