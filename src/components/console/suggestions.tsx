import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Text } from "@/components/ui/text";
import { useHasLargeText } from "@/components/ui/use-has-large-text";
import { type CommandHistory, getSuggestions } from "@/core/console/command-history";
import type { ConsoleSession } from "@/core/console/console-session";
import { useFormatters } from "@/hooks/use-formatters";
import { CommandButton } from "./command-button";

const MAX_SUGGESTIONS = 2;

interface SuggestionsProps {
  session: ConsoleSession;
  history: CommandHistory;
  onSelect(command: string): void;
}

export function Suggestions({ session, history, onSelect }: SuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { suggestedCommand } = useStore(session);
  const { text, isMasked } = useStore(session.inputLine);
  const entries = useStore(history);
  const hasLargeText = useHasLargeText();
  if (isMasked) return null;

  const suggestions =
    suggestedCommand && text === ""
      ? [{ command: suggestedCommand, detail: t("console.input.currentDirectory") }]
      : getSuggestions(entries, text)
          .slice(0, MAX_SUGGESTIONS)
          .map(({ command, runAt }) => ({ command, detail: formatRelativeTime(runAt) }));
  return suggestions.map(({ command, detail }) => (
    <CommandButton
      key={command}
      label={t("console.input.insert", { command })}
      onPress={() => onSelect(command)}
      className="min-h-11 flex-row items-center gap-3 border-b border-border px-5"
    >
      <Text variant="mono" aria-hidden numberOfLines={1} className="flex-1 text-left text-[13px] text-muted-foreground">
        {text}
        <Text variant="mono" className="text-[13px]">
          {command.slice(text.length)}
        </Text>
      </Text>
      {!hasLargeText && <Text variant="meta">{detail}</Text>}
    </CommandButton>
  ));
}
