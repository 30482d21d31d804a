import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckboxIndicator } from "@/components/ui/checkbox";
import { RowMenuButton } from "@/components/ui/row-menu-button";
import { type SwipeAction, SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import type { BrowserEntry } from "@/core/browser/browser-entry";
import { formatOctalMode, formatSymbolicMode } from "@/core/browser/permissions";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { cn } from "@/lib/cn";
import { EntryIcon } from "./entry-icon";
import { useEntrySummary } from "./use-entry-summary";

/** The `min-h` class of the row. */
export const MIN_ROW_HEIGHT_PT = 60;

interface EntryRowProps {
  entry: BrowserEntry;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  /** Shows the permissions in octal, which leaves more width for the name. */
  isCompact: boolean;
  hasMenuButton?: boolean;
  swipeActions: SwipeAction[];
  onPress(): void;
  onLongPress(): void;
}

export function EntryRow({
  entry,
  isSelected,
  isCompact,
  hasMenuButton,
  swipeActions,
  onPress,
  onLongPress,
}: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const name = toDisplayText(entry.name);
  const summary = useEntrySummary(entry);
  const formatMode = isCompact ? formatOctalMode : formatSymbolicMode;
  const modeText = entry.mode === undefined ? undefined : formatMode(entry.mode);
  return (
    <SwipeRow
      itemKey={entry.path}
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={[name, summary, modeText, t(`browser.types.${entry.type}`)].filter(Boolean).join(", ")}
      actions={swipeActions}
      accessory={hasMenuButton && <RowMenuButton name={name} onPress={onLongPress} className="inset-y-0 right-3" />}
      onPress={onPress}
      onLongPress={onLongPress}
      className={cn(
        "min-h-[60px] flex-row items-center gap-3 border-b border-border/60 px-5 py-2 active:bg-muted",
        hasMenuButton && "pr-16",
        isSelected ? "bg-card" : "bg-background",
      )}
    >
      {isSelected !== undefined && <CheckboxIndicator isChecked={isSelected} />}
      <EntryIcon entry={entry} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="meta" numberOfLines={1}>
          {summary}
        </Text>
      </View>
      {modeText !== undefined && (
        <Text variant="mono" className="text-muted-foreground">
          {modeText}
        </Text>
      )}
    </SwipeRow>
  );
}
