import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import History from "lucide-react-native/icons/history";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import SearchX from "lucide-react-native/icons/search-x";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button, IconButton } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-views";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { StatePanel } from "@/components/ui/state-panel";
import { Text } from "@/components/ui/text";
import { type CommandHistory, type HistoryEntry, searchHistory } from "@/core/console/command-history";
import type { ConsoleSession } from "@/core/console/console-session";
import { useCopyText } from "@/hooks/use-copy-text";
import { useDialogs } from "@/hooks/use-dialogs";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsCompact } from "@/hooks/use-is-compact";
import { CommandButton } from "./command-button";

interface HistoryRowProps {
  history: CommandHistory;
  entry: HistoryEntry;
  onSelect(command: string): void;
}

function HistoryRow({ history, entry: { id, command, runAt, isPinned }, onSelect }: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { showError } = useDialogs();
  return (
    <View className="flex-row items-center border-b border-border pr-2.5">
      <View className="flex-1">
        <CommandButton
          label={command}
          onPress={() => onSelect(command)}
          className="min-h-14 justify-center gap-0.5 py-2 pl-5 pr-1"
        >
          <Text variant="mono" aria-hidden numberOfLines={3} className="text-left text-[13px] leading-[18px]">
            {command}
          </Text>
          <Text variant="meta" className="text-left">
            {isPinned && `${t("console.history.pinned")} · `}
            {formatRelativeTime(runAt)}
          </Text>
        </CommandButton>
      </View>
      <IconButton
        variant={isPinned ? "link" : "ghost"}
        icon={isPinned ? PinOff : Pin}
        label={isPinned ? t("console.history.unpin", { command }) : t("console.history.pin", { command })}
        onPress={() => history.setPinned(id, !isPinned).catch(showError)}
      />
      <IconButton
        variant="ghost"
        icon={Trash}
        label={t("console.history.delete", { command })}
        onPress={() => history.deleteEntry(id).catch(showError)}
      />
    </View>
  );
}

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
  const { status } = useStore(session.terminal);
  const [query, setQuery] = useState("");
  const matches = searchHistory(entries, query);
  const emptyState = entries.length === 0 ? "empty" : "noMatches";

  function selectCommand(command: string): void {
    session.inputLine.replaceText(command);
    // The input line is hidden until the user reconnects.
    if (status === "exited" || status === "failed") void copyText(command);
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
        subtitle={t("console.history.count", { count: entries.length })}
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
