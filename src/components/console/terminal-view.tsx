import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { WebViewHost, type WebViewHostHandle } from "@/components/ui/web-view-host";
import type { TerminalCommand, TerminalEvent } from "@/core/console/terminal-messages";
import type { TerminalSession } from "@/core/console/terminal-session";
import { useCopyText } from "@/hooks/use-copy-text";
import { useScaledFontSize } from "@/hooks/use-scaled-font-size";
import { useStores } from "@/hooks/use-stores";
import { cn } from "@/lib/cn";
import { useTheme } from "@/theme/theme";

interface TerminalViewProps {
  terminal: TerminalSession;
  onEvent(event: TerminalEvent): void;
  /** Without it, the terminal is read-only. */
  onPaste?(): void;
}

/** It floats, because resizing the terminal would clear the selection. */
function SelectionBar({
  terminal,
  onPaste,
  className,
}: Omit<TerminalViewProps, "onEvent"> & { className: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="toolbar"
      aria-label={t("console.selection.label")}
      className={cn(
        "absolute max-w-full flex-row flex-wrap justify-center self-center rounded-xl border border-border bg-card",
        className,
      )}
    >
      <Button variant="link" label={t("common.copy")} onPress={() => terminal.sendCommand({ type: "copySelection" })} />
      <Button
        variant="link"
        label={t("console.selection.selectAll")}
        onPress={() => terminal.sendCommand({ type: "selectAll" })}
      />
      {onPaste && <Button variant="link" label={t("console.selection.paste")} onPress={onPaste} />}
    </View>
  );
}

/** Displays `terminal`. Each new page, also one that replaces a killed page, gets the recent output replayed. */
export function TerminalView({ terminal, onEvent, onPaste }: TerminalViewProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const isFocused = useIsFocused();
  const copyText = useCopyText();
  const fontSize = useScaledFontSize(useStore(useStores().consoleSettings).fontSize);
  const isLoading = useStore(terminal, ({ status, hasOutput }) => status === "connecting" && !hasOutput);
  const hostRef = useRef<WebViewHostHandle<TerminalCommand>>(null);
  const [pageLoadCount, setPageLoadCount] = useState(0);
  const [selectionHalf, setSelectionHalf] = useState<"top" | "bottom" | null>(null);
  const label = t("console.terminalInput");
  const isReadOnly = onPaste === undefined;

  useEffect(() => {
    if (pageLoadCount === 0) return;
    hostRef.current?.sendCommand({ type: "configure", appearance: { scheme, fontSize, label, isReadOnly } });
  }, [pageLoadCount, scheme, fontSize, label, isReadOnly]);
  useEffect(() => {
    // On a tablet, a second Console of the same server can be opened above this one.
    if (pageLoadCount === 0 || !isFocused) return;
    return terminal.attachPage((command) => hostRef.current?.sendCommand(command));
  }, [pageLoadCount, isFocused, terminal]);

  function handleReady(): void {
    setSelectionHalf(null);
    setPageLoadCount((count) => count + 1);
  }

  function handleEvent(event: TerminalEvent): void {
    if (event.type === "selection") setSelectionHalf(event.half);
    else if (event.type === "copy") void copyText(event.text);
    else if (isFocused) onEvent(event);
  }

  return (
    <View className="flex-1 border-t border-border">
      <WebViewHost
        ref={hostRef}
        pageName="terminal"
        title={t("console.terminal")}
        onReady={handleReady}
        onEvent={handleEvent}
      />
      {isLoading && (
        <View className="absolute inset-0 bg-background">
          <Skeleton className="gap-2 p-3">
            <SkeletonBlock className="h-3 w-3/5" />
            <SkeletonBlock className="h-3 w-4/5" />
            <SkeletonBlock className="h-3 w-2/5" />
          </Skeleton>
        </View>
      )}
      {selectionHalf && (
        <SelectionBar
          terminal={terminal}
          onPaste={onPaste}
          className={selectionHalf === "top" ? "bottom-3" : "top-3"}
        />
      )}
    </View>
  );
}
