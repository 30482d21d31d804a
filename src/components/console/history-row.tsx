import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { CommandHistory, HistoryEntry } from "@/core/console/command-history";
import { useDialogs } from "@/hooks/use-dialogs";
import { useFormatters } from "@/hooks/use-formatters";
import { CommandButton } from "./command-button";

interface HistoryRowProps {
  history: CommandHistory;
  entry: HistoryEntry;
  onSelect(command: string): void;
}

export function HistoryRow({ history, entry: { id, command, runAt, isPinned }, onSelect }: HistoryRowProps): ReactNode {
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
