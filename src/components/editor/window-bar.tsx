import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, IconButton } from "@/components/ui/button";
import type { FileWindow, WindowMove } from "@/core/editor/file-window";
import { useDialogs } from "@/hooks/use-dialogs";

interface WindowBarProps {
  window: FileWindow;
  onMove(move: WindowMove): Promise<void>;
}

/** Pages through a file that is not loaded whole. "Jump to end" stays enabled, since it also fetches new lines. */
export function WindowBar({ window, onMove }: WindowBarProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useDialogs();
  const [pendingMove, setPendingMove] = useState<WindowMove>();
  const isAtStart = window.offset === 0;
  const isAtEnd = window.endOffset >= window.fileSize;
  if (isAtStart && isAtEnd) return null;

  async function moveWindow(move: WindowMove): Promise<void> {
    if (pendingMove) return;
    setPendingMove(move);
    await onMove(move).catch(showError);
    setPendingMove(undefined);
  }

  function getButtonProps(move: WindowMove): ComponentProps<typeof Button> {
    return { label: t(`editor.window.${move}`), isBusy: pendingMove === move, onPress: () => moveWindow(move) };
  }

  return (
    <View className="flex-row justify-end gap-2 border-t border-border px-5 py-2">
      <IconButton {...getButtonProps("first")} icon={ArrowUpToLine} isDisabled={isAtStart} />
      <IconButton {...getButtonProps("previous")} icon={ChevronUp} isDisabled={isAtStart} />
      <IconButton {...getButtonProps("next")} icon={ChevronDown} isDisabled={isAtEnd} />
      <Button {...getButtonProps("last")} className="max-w-60 flex-1 px-2" />
    </View>
  );
}
