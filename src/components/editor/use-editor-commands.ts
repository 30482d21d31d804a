import { useTranslation } from "react-i18next";
import type { EditorSession } from "@/core/editor/editor-session";
import { hasUnsavedChanges, isEditable } from "@/core/editor/editor-state";
import { hasSudoErrorCode } from "@/core/editor/sudo-error";
import { useDialogs } from "@/hooks/use-dialogs";
import { playHaptic, showToast } from "@/lib/feedback";

/** The session's operations with their prompts and feedback. None rejects. */
export interface EditorCommands {
  saveFile(): Promise<boolean>;
  overwriteFile(): Promise<boolean>;
  reloadFile(): Promise<boolean>;
  confirmAndReloadFile(): Promise<void>;
  restorePreviousVersion(): Promise<void>;
  enableSudo(): Promise<boolean>;
  /** Resolves with true if the screen can close. */
  confirmLeave(): Promise<boolean>;
}

export function useEditorCommands(session: EditorSession, name: string, askSudoPassword: () => void): EditorCommands {
  const { t } = useTranslation();
  const { askChoice, askConfirmation, showError } = useDialogs();

  function reportFailure(error: unknown): false {
    if (hasSudoErrorCode(error, "password-required", "wrong-password")) askSudoPassword();
    else showError(error);
    return false;
  }

  function reportOutcome(operation: Promise<void>): Promise<boolean> {
    return operation.then(() => true, reportFailure);
  }

  async function saveText(overwritesConflict: boolean): Promise<boolean> {
    const isSaved = await session.save({ overwritesConflict }).catch(reportFailure);
    if (isSaved) playHaptic("success");
    return isSaved;
  }

  function reloadFile(): Promise<boolean> {
    return reportOutcome(session.reload());
  }

  async function confirmAndReloadFile(): Promise<void> {
    const isConfirmed =
      !hasUnsavedChanges(session.getState()) ||
      (await askConfirmation({
        title: t("editor.reload.title"),
        message: t("editor.reload.message"),
        confirmLabel: t("editor.conflict.reload"),
        isDestructive: true,
      }));
    if (isConfirmed) await reloadFile();
  }

  async function restorePreviousVersion(): Promise<void> {
    const isDestructive = hasUnsavedChanges(session.getState());
    const isConfirmed = await askConfirmation({
      title: t("editor.previousVersion.title"),
      message: t(`editor.previousVersion.${isDestructive ? "messageWithChanges" : "message"}`, { name }),
      confirmLabel: t("editor.previousVersion.confirm"),
      isDestructive,
    });
    if (isConfirmed && (await session.restorePreviousVersion().catch(reportFailure))) {
      showToast(t("editor.previousVersion.restored"));
    }
  }

  async function keepDraft(): Promise<boolean> {
    await session.flushDraft();
    const { draftError } = session.getState();
    return !draftError || reportFailure(draftError);
  }

  async function confirmLeave(): Promise<boolean> {
    await session.waitUntilIdle();
    if (!hasUnsavedChanges(session.getState())) return true;
    // The save that has just ended shows its own prompt.
    if (session.getState().conflict) return false;

    const choice = await askChoice({
      title: t("editor.leave.title"),
      message: t("editor.leave.message", { name }),
      choices: [
        ...(isEditable(session.getState()) ? [{ value: "save", label: t("common.save") } as const] : []),
        { value: "keep", label: t("editor.leave.keepDraft"), variant: "secondary" },
        { value: "discard", label: t("editor.discard"), variant: "destructive" },
      ],
      dismissLabel: t("editor.leave.stay"),
    });
    if (choice === null) return false;
    if (choice === "keep") return keepDraft();
    if (choice === "discard") return reportOutcome(session.discardChanges());
    await saveText(false);
    return !hasUnsavedChanges(session.getState());
  }

  return {
    reloadFile,
    confirmAndReloadFile,
    restorePreviousVersion,
    confirmLeave,
    saveFile: () => saveText(false),
    overwriteFile: () => saveText(true),
    enableSudo: () => reportOutcome(session.enableSudo()),
  };
}
