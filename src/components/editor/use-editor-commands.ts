import { useTranslation } from "react-i18next";
import type { EditorSession } from "@/core/editor/editor-session";
import { hasUnsavedChanges, isEditable } from "@/core/editor/editor-state";
import { hasSudoErrorCode } from "@/core/editor/sudo-error";
import { useDialogs } from "@/hooks/use-dialogs";
import { describeError } from "@/i18n/describe-error";
import { playHaptic, showToast } from "@/lib/feedback";

/** The session's operations with their prompts and feedback. None rejects. */
export interface EditorCommands {
  saveFile(): Promise<void>;
  overwriteFile(): Promise<void>;
  reloadFile(): Promise<boolean>;
  confirmAndReloadFile(): Promise<void>;
  restorePreviousVersion(): Promise<void>;
  enableSudo(): Promise<boolean>;
  /** Resolves with true if the screen can close. */
  confirmLeave(): Promise<boolean>;
}

function needsSudoPassword(error: unknown): boolean {
  return hasSudoErrorCode(error, "password-required", "wrong-password");
}

export function useEditorCommands(session: EditorSession, name: string, askSudoPassword: () => void): EditorCommands {
  const { t } = useTranslation();
  const { askChoice, askConfirmation, showError } = useDialogs();

  function reportFailure(error: unknown): false {
    if (needsSudoPassword(error)) askSudoPassword();
    else showError(error);
    return false;
  }

  function reportOutcome(operation: Promise<void>): Promise<boolean> {
    return operation.then(() => true, reportFailure);
  }

  async function confirmSaveRetry(error: unknown): Promise<boolean> {
    const { title, hint, details } = describeError(error, t);
    playHaptic("error");
    const choice = await askChoice({
      title,
      details,
      message: `${hint}\n\n${t("editor.saveFailed")}`,
      choices: [{ value: "retry", label: t("common.retry") }],
      dismissLabel: t("editor.leave.stay"),
    });
    return choice === "retry";
  }

  async function saveText(overwritesConflict: boolean): Promise<void> {
    try {
      if (await session.save({ overwritesConflict })) playHaptic("success");
    } catch (error) {
      if (needsSudoPassword(error)) askSudoPassword();
      // The file can change again while the dialog is open, so a retry checks for a conflict anew.
      else if (await confirmSaveRetry(error)) await saveText(false);
    }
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
        { value: "discard", label: t("editor.discard"), variant: "destructiveLink" },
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
