import Download from "lucide-react-native/icons/download";
import FolderInput from "lucide-react-native/icons/folder-input";
import ListChecks from "lucide-react-native/icons/list-checks";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTransferActions } from "@/components/transfers/use-transfer-actions";
import { Button, IconButton } from "@/components/ui/button";
import { BottomBar } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { BrowserEntry } from "@/core/browser/browser-entry";
import { useIsCompact } from "@/hooks/use-is-compact";
import type { Overlay } from "./overlay";
import type { DirectoryCommands } from "./use-directory-commands";
import type { Selection } from "./use-selection";

const LABELED_BUTTONS_MIN_WIDTH_PT = 900;

export function SelectionHeader({
  selection,
  visibleEntries,
}: {
  selection: Selection;
  visibleEntries: BrowserEntry[];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenHeader
      title={t("browser.selection.count", { count: selection.entries.length })}
      navigation="close"
      onNavigate={selection.end}
      actions={
        <IconButton
          icon={ListChecks}
          label={t("browser.selection.all")}
          onPress={() => selection.select(visibleEntries)}
        />
      }
    />
  );
}

interface SelectionBarProps {
  serverId: string;
  selection: Selection;
  commands: DirectoryCommands;
  showOverlay(overlay: Overlay): void;
}

export function SelectionBar({ serverId, selection, commands, showOverlay }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const { downloadEntries } = useTransferActions(serverId);
  const { entries } = selection;
  const isEmpty = entries.length === 0;
  const SecondaryButton = useIsCompact(LABELED_BUTTONS_MIN_WIDTH_PT) ? IconButton : Button;

  async function deleteSelection(): Promise<void> {
    if (await commands.confirmAndDelete(entries)) selection.end();
  }

  function moveSelection(): void {
    showOverlay({ type: "move", entries });
    selection.end();
  }

  function downloadSelection(): void {
    downloadEntries(entries);
    selection.end();
  }

  return (
    <BottomBar>
      <SecondaryButton
        variant="destructiveLink"
        className="bg-destructive/[0.14]"
        icon={Trash}
        label={t("common.delete")}
        isDisabled={isEmpty}
        onPress={deleteSelection}
      />
      <View className="flex-1" />
      <SecondaryButton
        variant="secondary"
        icon={FolderInput}
        label={t("browser.actions.move")}
        isDisabled={isEmpty}
        onPress={moveSelection}
      />
      <Button icon={Download} label={t("browser.actions.download")} isDisabled={isEmpty} onPress={downloadSelection} />
    </BottomBar>
  );
}
