import Ellipsis from "lucide-react-native/icons/ellipsis";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ActionSheet, type MenuAction } from "@/components/ui/action-sheet";
import { IconButton } from "@/components/ui/button";
import { FontSizeRow } from "@/components/ui/font-size-row";
import { ListSection } from "@/components/ui/list-section";
import type { TerminalSession } from "@/core/console/terminal-session";
import { useDialogs } from "@/hooks/use-dialogs";
import { useStores } from "@/hooks/use-stores";

interface TerminalMenuProps {
  title: string;
  terminal: TerminalSession;
  /** Follow "Select all". */
  actions?: MenuAction[];
}

/** A header button and the menu that it opens. */
export function TerminalMenu({ title, terminal, actions = [] }: TerminalMenuProps): ReactNode {
  const { t } = useTranslation();
  const { consoleSettings } = useStores();
  const { showError } = useDialogs();
  const settings = useStore(consoleSettings);
  const hasNoTerminal = useStore(terminal, ({ status, hasOutput }) => status === "failed" && !hasOutput);
  const [isOpen, setIsOpen] = useState(false);
  const selectAllAction: MenuAction = {
    label: t("console.selection.selectAll"),
    icon: TextCursorInput,
    onSelect: () => terminal.sendCommand({ type: "selectAll" }),
  };

  function openMenu(): void {
    // A sheet dismisses only the keyboard of a native input.
    terminal.sendCommand({ type: "blur" });
    setIsOpen(true);
  }

  function changeFontSize(fontSize: number): void {
    consoleSettings.update((current) => ({ ...current, fontSize })).catch(showError);
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t("common.more")} isDisabled={hasNoTerminal} onPress={openMenu} />
      {isOpen && (
        <ActionSheet title={title} actions={[selectAllAction, ...actions]} onClose={() => setIsOpen(false)}>
          <ListSection>
            <FontSizeRow fontSize={settings.fontSize} onChange={changeFontSize} />
          </ListSection>
        </ActionSheet>
      )}
    </>
  );
}
