import CornerDownLeft from "lucide-react-native/icons/corner-down-left";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "@/components/ui/button";
import { HideKeyboardButton } from "@/components/ui/hide-keyboard-button";
import { Icon } from "@/components/ui/icon";
import { MAX_FONT_SCALE } from "@/components/ui/text";
import { VERBATIM_INPUT_PROPS } from "@/components/ui/text-field";
import type { CommandHistory } from "@/core/console/command-history";
import type { ConsoleSession } from "@/core/console/console-session";
import type { ArrowDirection } from "@/core/console/key-encoding";
import { useIsCompact } from "@/hooks/use-is-compact";
import { cn } from "@/lib/cn";
import { useTheme } from "@/theme/theme";
import { ConsoleKeyBar } from "./console-key-bar";
import { Suggestions } from "./suggestions";
import { useCaret } from "./use-caret";

interface ConsoleControlsProps {
  session: ConsoleSession;
  /** The source of suggestions, if there is room for them. */
  history?: CommandHistory;
  /** The terminal, not the input line, had the keyboard last. */
  isTypingInTerminal: boolean;
  onInputFocus(): void;
}

/** The suggestions, the input line and the key bar. */
export function ConsoleControls({
  session,
  history,
  isTypingInTerminal,
  onInputFocus,
}: ConsoleControlsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { inputLine, terminal } = session;
  const { text, isMasked, isControlActive } = useStore(inputLine);
  const isConnected = useStore(terminal, ({ status }) => status === "connected");
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const caret = useCaret(inputLine);
  const isCompact = useIsCompact();
  const label = isMasked ? t("console.input.password") : t("console.input.command");

  function handleControl(): void {
    inputLine.toggleControl();
    if (isTypingInTerminal) terminal.sendCommand({ type: "focus" });
    else inputRef.current?.focus();
  }

  function handleArrow(direction: ArrowDirection): void {
    const isHorizontal = direction === "left" || direction === "right";
    if (isHorizontal && text !== "" && !isTypingInTerminal) caret.moveCaret(direction);
    else inputLine.pressArrow(direction);
  }

  function handleSymbol(symbol: string): void {
    if (isTypingInTerminal || isControlActive) inputLine.sendKey(symbol);
    else caret.insertText(symbol);
  }

  function handleSuggestion(command: string): void {
    inputLine.replaceText(command);
    inputRef.current?.focus();
  }

  return (
    <View className="border-t border-border">
      {history && <Suggestions session={session} history={history} onSelect={handleSuggestion} />}
      <View className="flex-row items-center gap-2 px-2.5 py-2">
        <View
          className={cn(
            "flex-1 flex-row items-center gap-2 rounded-[10px] border pl-3",
            isFocused ? "border-primary" : "border-border",
          )}
        >
          {isMasked && <Icon icon={LockKeyhole} size={16} color="warning-text" />}
          <TextInput
            {...VERBATIM_INPUT_PROPS}
            {...caret.inputProps}
            ref={inputRef}
            value={text}
            aria-label={label}
            placeholder={isMasked && !isCompact ? t("console.input.passwordPlaceholder") : label}
            placeholderTextColor={colors["muted-foreground"]}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            secureTextEntry={isMasked}
            keyboardType="default"
            returnKeyType="send"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={() => isConnected && inputLine.submit()}
            onFocus={() => {
              setIsFocused(true);
              onInputFocus();
            }}
            onBlur={() => setIsFocused(false)}
            className={cn(
              "min-h-11 min-w-0 flex-1 pr-2 text-[14px] text-foreground web:outline-none",
              isMasked ? "font-sans" : "font-mono",
            )}
          />
          <HideKeyboardButton />
        </View>
        <IconButton
          variant="primary"
          icon={CornerDownLeft}
          label={t("console.input.send")}
          isDisabled={!isConnected}
          onPress={inputLine.submit}
        />
      </View>
      <ConsoleKeyBar
        inputLine={inputLine}
        isDisabled={!isConnected}
        onControl={handleControl}
        onArrow={handleArrow}
        onSymbol={handleSymbol}
      />
    </View>
  );
}
