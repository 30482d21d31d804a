import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import History from "lucide-react-native/icons/history";
import SearchX from "lucide-react-native/icons/search-x";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button, IconButton } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-views";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { StatePanel } from "@/components/ui/state-panel";
import { type CommandHistory, type HistoryEntry, searchHistory } from "@/core/console/command-history";
import type { ConsoleSession } from "@/core/console/console-session";
import { useCopyText } from "@/hooks/use-copy-text";
import { useDialogs } from "@/hooks/use-dialogs";
import { useIsCompact } from "@/hooks/use-is-compact";
import { HistoryRow } from "./history-row";
import { useHasSessionEnded } from "./use-has-session-ended";

interface HistorySheetProps {
  session: ConsoleSession;
  history: CommandHistory;
  onClose(): void;
}

function HistoryContent({ session, history, onClose }: HistorySheetProps): ReactNode {
  const { t } = useTranslation();
  const { askConfirmation, showError } = useDialogs();
  const isCompact = useIsCompact();
  const copyText = useCopyText();
  const entries = useStore(history);
  const { historyError } = useStore(session);
  const hasEnded = useHasSessionEnded(session.terminal);
  const [query, setQuery] = useState("");
  const matches = searchHistory(entries, query);
  const emptyState = entries.length === 0 ? "empty" : "noMatches";

  function selectCommand(command: string): void {
    session.inputLine.replaceText(command);
    // The input line is hidden until the user reconnects.
    if (hasEnded) void copyText(command);
    onClose();
  }

  async function deleteAllEntries(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("console.history.deleteAll.title"),
      message: t("console.history.deleteAll.message"),
      confirmLabel: t("console.history.deleteAll.action"),
      isDestructive: true,
    });
    if (isConfirmed) await history.deleteAllEntries().catch(showError);
  }

  const deleteAllProps = { label: t("console.history.deleteAll.action"), onPress: deleteAllEntries };
  const deleteAllButton = isCompact ? (
    <IconButton {...deleteAllProps} variant="destructiveLink" icon={Trash} className="-mr-2.5" />
  ) : (
    <Button {...deleteAllProps} variant="destructiveLink" className="px-0" />
  );

  return (
    <>
      <ScreenHeader
        title={t("console.history.title")}
        subtitle={entries.length > 0 && t("console.history.count", { count: entries.length })}
        navigation="close"
        onNavigate={onClose}
        actions={entries.length > 0 && deleteAllButton}
      />
      {historyError !== undefined && <ErrorBanner error={historyError} className="mx-5 mb-2" />}
      {entries.length > 0 && (
        <SearchField label={t("console.history.search")} value={query} onChangeText={setQuery} className="mx-5 mb-2" />
      )}
      <BottomSheetFlatList<HistoryEntry>
        data={matches}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <HistoryRow history={history} entry={item} onSelect={selectCommand} />}
        ListEmptyComponent={
          <StatePanel
            tone="neutral"
            icon={emptyState === "empty" ? History : SearchX}
            title={t(`console.history.${emptyState}.title`)}
            message={t(`console.history.${emptyState}.message`)}
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      />
    </>
  );
}

export function HistorySheet(props: HistorySheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet size="tall" label={t("console.history.title")} onClose={props.onClose}>
      <HistoryContent {...props} />
    </Sheet>
  );
}
