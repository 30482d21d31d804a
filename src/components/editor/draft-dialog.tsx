import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { ErrorBanner } from "@/components/ui/error-views";
import { findDraftEntry } from "@/core/editor/draft-store";
import type { EditorSession } from "@/core/editor/editor-session";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useFormatters } from "@/hooks/use-formatters";
import { useStores } from "@/hooks/use-stores";
import { navigateBack } from "@/lib/navigation";

/** Offers the file's draft. Dismissing it leaves the Editor, since a new edit would replace the draft. */
export function DraftDialog({ session, name }: { session: EditorSession; name: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const entry = useStore(useStores().drafts, (entries) => findDraftEntry(entries, session.location));
  const decision = useAsyncAction((applyDecision: () => Promise<void>) => applyDecision());
  if (!entry) return null;

  return (
    <Dialog
      title={t("editor.draft.title")}
      message={t("editor.draft.message", { name, time: formatDateTime(entry.updatedAt) })}
      onClose={navigateBack}
    >
      {decision.error ? <ErrorBanner error={decision.error} /> : null}
      <View className="gap-2">
        <Button label={t("editor.draft.restore")} onPress={() => decision.run(session.restoreDraft)} />
        <Button variant="secondary" label={t("editor.draft.later")} onPress={navigateBack} />
        <Button
          variant="destructiveLink"
          label={t("editor.discard")}
          onPress={() => decision.run(session.discardChanges)}
        />
      </View>
    </Dialog>
  );
}
