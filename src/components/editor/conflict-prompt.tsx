import FileDiff from "lucide-react-native/icons/file-diff";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, PAIRED_BUTTON_CLASS } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import type { Conflict } from "@/core/editor/save-file";
import { DiffSheet } from "./diff-sheet";

interface ConflictPromptProps {
  name: string;
  conflict: Conflict;
  /** The user's version. */
  text: string;
  onOverwrite(): void;
  onReload(): void;
  onClose(): void;
}

export function ConflictPrompt({
  name,
  conflict,
  text,
  onOverwrite,
  onReload,
  onClose,
}: ConflictPromptProps): ReactNode {
  const { t } = useTranslation();
  const [showsDiff, setShowsDiff] = useState(false);
  const { isDeleted, serverText } = conflict;

  function resolveConflict(applyChoice: () => void): void {
    onClose();
    applyChoice();
  }

  const choices = (
    <View className="max-w-full grow flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        className={PAIRED_BUTTON_CLASS}
        label={t("editor.conflict.reload")}
        onPress={() => resolveConflict(onReload)}
      />
      <Button
        variant="destructive"
        className={PAIRED_BUTTON_CLASS}
        label={t("editor.conflict.overwrite")}
        onPress={() => resolveConflict(onOverwrite)}
      />
    </View>
  );

  if (showsDiff && serverText !== undefined) {
    return (
      <DiffSheet
        name={name}
        serverText={serverText}
        text={text}
        actions={choices}
        onClose={() => setShowsDiff(false)}
      />
    );
  }

  const kind = isDeleted ? "deleted" : "changed";
  return (
    <Dialog
      title={t(`editor.conflict.${kind}.title`)}
      message={t(`editor.conflict.${kind}.message`, { name })}
      onClose={onClose}
    >
      <View className="gap-2">
        {serverText !== undefined && (
          <Button icon={FileDiff} label={t("editor.conflict.showDifferences")} onPress={() => setShowsDiff(true)} />
        )}
        {isDeleted ? (
          <Button label={t("editor.conflict.recreate")} onPress={() => resolveConflict(onOverwrite)} />
        ) : (
          choices
        )}
        <Button variant={isDeleted ? "secondary" : "ghost"} label={t("common.cancel")} onPress={onClose} />
      </View>
    </Dialog>
  );
}
