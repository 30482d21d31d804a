import { getStringAsync } from "expo-clipboard";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import History from "lucide-react-native/icons/history";
import Power from "lucide-react-native/icons/power";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import type { MenuAction } from "@/components/ui/action-sheet";
import { IconButton } from "@/components/ui/button";
import { KeyboardScreen } from "@/components/ui/keyboard-screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { TerminalEvent } from "@/core/console/terminal-messages";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useDialogs } from "@/hooks/use-dialogs";
import { useIsCompact } from "@/hooks/use-is-compact";
import { useIsShortAboveKeyboard } from "@/hooks/use-is-short-above-keyboard";
import { useStores } from "@/hooks/use-stores";
import { ConsoleControls } from "./console-controls";
import { HistorySheet } from "./history-sheet";
import { SessionBoundary } from "./session-boundary";
import { SessionStatusLine } from "./session-status-line";
import type { ShellScreenProps } from "./shell-route";
import { TerminalMenu } from "./terminal-menu";
import { TerminalView } from "./terminal-view";
import { useHasSessionEnded } from "./use-has-session-ended";

/** With less room above the keyboard, the header and the suggestions are hidden. */
const MIN_REGULAR_HEIGHT_PT = 380;

export function ConsoleScreen({ server, directory }: ShellScreenProps): ReactNode {
  const { t } = useTranslation();
  const { connections, getConsoleSession, getCommandHistory } = useStores();
  const { askConfirmation, showError } = useDialogs();
  const [session] = useState(() => getConsoleSession(server.id));
  const { terminal } = session;
  const isConnected = useStore(terminal, ({ status }) => status === "connected");
  const hasEnded = useHasSessionEnded(terminal);
  const history = useAsyncValue(server.id, () => getCommandHistory(server.id));
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const [isTypingInTerminal, setIsTypingInTerminal] = useState(false);
  const isShort = useIsShortAboveKeyboard(MIN_REGULAR_HEIGHT_PT);
  // A narrow header has no room for the server's name after the status.
  const isCompact = useIsCompact();

  useEffect(() => {
    connections.allowRetry(server.id);
    session.open(directory);
  }, [connections, server.id, session, directory]);

  function handleEvent(event: TerminalEvent): void {
    if (event.type === "focus") setIsTypingInTerminal(true);
    else session.handleEvent(event);
  }

  function handleInputFocus(): void {
    // Otherwise the page keeps its focused element and does not report the next tap on it.
    terminal.sendCommand({ type: "blur" });
    setIsTypingInTerminal(false);
  }

  function openHistory(): void {
    terminal.sendCommand({ type: "blur" });
    setIsHistoryOpen(true);
    if (history.error === undefined) return;
    showError(history.error);
    history.reload();
  }

  async function pasteClipboard(): Promise<void> {
    const text = await getStringAsync();
    const isConfirmed =
      !/[\r\n]/.test(text) ||
      (await askConfirmation({
        title: t("console.pasteLines.title"),
        message: t("console.pasteLines.message"),
        confirmLabel: t("console.selection.paste"),
      }));
    if (isConfirmed) terminal.sendCommand({ type: "paste", text });
  }

  async function endSession(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("console.end.title"),
      message: t("console.end.message"),
      confirmLabel: t("console.end.action"),
      isDestructive: true,
    });
    if (isConfirmed) terminal.stop();
  }

  const handlePaste = (): Promise<void> => pasteClipboard().catch(showError);
  const sessionActions: MenuAction[] = [
    { label: t("console.selection.paste"), icon: ClipboardPaste, onSelect: handlePaste },
    { label: t("console.end.action"), icon: Power, isDestructive: true, onSelect: endSession },
  ];

  return (
    <KeyboardScreen>
      <View className={isShort ? "hidden" : "flex"}>
        <ScreenHeader
          title={isCompact ? server.name : t("console.title")}
          subtitle={
            <SessionStatusLine
              terminal={terminal}
              connectedLabel={t("connection.status.connected")}
              detail={isCompact ? undefined : server.name}
            />
          }
          navigation="back"
          actions={
            <>
              <IconButton icon={History} label={t("console.history.title")} onPress={openHistory} />
              <TerminalMenu
                title={t("console.title")}
                terminal={terminal}
                actions={isConnected ? sessionActions : []}
              />
            </>
          }
        />
      </View>
      <SessionBoundary
        server={server}
        terminal={terminal}
        onReconnect={session.restart}
        controls={
          <ConsoleControls
            session={session}
            history={isShort ? undefined : history.value}
            isTypingInTerminal={isTypingInTerminal}
            onInputFocus={handleInputFocus}
          />
        }
      >
        <TerminalView terminal={terminal} onEvent={handleEvent} onPaste={hasEnded ? undefined : handlePaste} />
      </SessionBoundary>
      {isHistoryOpen && history.value && (
        <HistorySheet session={session} history={history.value} onClose={() => setIsHistoryOpen(false)} />
      )}
    </KeyboardScreen>
  );
}
