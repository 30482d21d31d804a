import Hash from "lucide-react-native/icons/hash";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import TextWrap from "lucide-react-native/icons/text-wrap";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ActionSheet } from "@/components/ui/action-sheet";
import { FontSizeRow } from "@/components/ui/font-size-row";
import { SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import type { EditorSettings } from "@/core/editor/editor-settings";
import { canRestorePreviousVersion, type EditorState } from "@/core/editor/editor-state";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { getBaseName, getParentPath } from "@/core/remote/remote-path";
import type { Server } from "@/core/servers/server";
import { useDialogs } from "@/hooks/use-dialogs";
import { useStores } from "@/hooks/use-stores";
import { openConsole } from "@/lib/server-routes";
import type { EditorCommands } from "./use-editor-commands";

interface EditorMenuProps {
  server: Server;
  path: string;
  state: EditorState;
  commands: EditorCommands;
  onGoToLine(): void;
  onClose(): void;
}

export function EditorMenu({ server, path, state, commands, onGoToLine, onClose }: EditorMenuProps): ReactNode {
  const { t } = useTranslation();
  const { editorSettings } = useStores();
  const { showError } = useDialogs();
  const settings = useStore(editorSettings);

  function changeSettings(changes: Partial<EditorSettings>): void {
    editorSettings.update((current) => ({ ...current, ...changes })).catch(showError);
  }

  const actions = [
    !state.document?.window && { label: t("editor.goToLine.title"), icon: Hash, onSelect: onGoToLine },
    { label: t("editor.menu.reload"), icon: RefreshCw, onSelect: commands.confirmAndReloadFile },
    canRestorePreviousVersion(state) && {
      label: t("editor.previousVersion.restore"),
      icon: RotateCcw,
      onSelect: commands.restorePreviousVersion,
    },
    server.protocol === "sftp" && {
      label: t("editor.menu.openConsole"),
      icon: SquareTerminal,
      onSelect: () => openConsole(server.id, getParentPath(path)),
    },
  ].filter((action) => action !== false);

  return (
    <ActionSheet
      title={toDisplayText(getBaseName(path))}
      location={toDisplayText(path)}
      actions={actions}
      onClose={onClose}
    >
      <ListSection>
        <SwitchRow
          icon={TextWrap}
          label={t("editor.menu.wrapLines")}
          isOn={settings.wrapsLines}
          onChange={(wrapsLines) => changeSettings({ wrapsLines })}
        />
        <FontSizeRow fontSize={settings.fontSize} onChange={(fontSize) => changeSettings({ fontSize })} />
      </ListSection>
    </ActionSheet>
  );
}
