import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { KeyboardScreen } from "@/components/ui/keyboard-screen";
import { canRestorePreviousVersion, hasUnsavedChanges, isEditable } from "@/core/editor/editor-state";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { getBaseName } from "@/core/remote/remote-path";
import type { Server } from "@/core/servers/server";
import { useIsShortAboveKeyboard } from "@/hooks/use-is-short-above-keyboard";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import type { FindQuery } from "@/webviews/editor/messages";
import { CodeSkeleton } from "./code-skeleton";
import { CodeView } from "./code-view";
import { EditorBanners } from "./editor-banners";
import { EditorHeader } from "./editor-header";
import { type EditorOverlay, EditorOverlays } from "./editor-overlays";
import { EMPTY_FIND_QUERY, FindBar } from "./find-bar";
import { FindKeyBar } from "./find-key-bar";
import { LoadFailure } from "./load-failure";
import { StatusRow } from "./status-row";
import { SymbolBar } from "./symbol-bar";
import { useEditorCommands } from "./use-editor-commands";
import { useEditorPage } from "./use-editor-page";
import { useEditorSession } from "./use-editor-session";
import { usePageOptions } from "./use-page-options";
import { WindowBar } from "./window-bar";

/** With less room above the keyboard, as on a phone in landscape, the header is hidden and Find takes one row. */
const MIN_REGULAR_HEIGHT_PT = 280;

export function EditorScreen({ server, path }: { server: Server; path: string }): ReactNode {
  const { t } = useTranslation();
  const name = toDisplayText(getBaseName(path));
  const session = useEditorSession({ serverId: server.id, path });
  const state = useStore(session);
  const { document, loadError } = state;
  const canEdit = isEditable(state);
  const [overlay, setOverlay] = useState<EditorOverlay>();
  const [findQuery, setFindQuery] = useState<FindQuery | null>(null);
  const commands = useEditorCommands(session, name, () => setOverlay("sudo"));
  const pageOptions = usePageOptions(name, state);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isShort = useIsShortAboveKeyboard(MIN_REGULAR_HEIGHT_PT);
  const offersPreviousVersion =
    canRestorePreviousVersion(state) && !hasUnsavedChanges(state) && !findQuery && !isKeyboardVisible;

  const openFind = (): void => setFindQuery((query) => query ?? EMPTY_FIND_QUERY);
  const openGoToLine = (): void => setOverlay("go-to-line");
  const { pageRef, status, findResult, sendCommand, runAction, handleEvent } = useEditorPage(session, {
    save: commands.saveFile,
    find: openFind,
    goToLine: openGoToLine,
  });
  const findProps = findQuery && { query: findQuery, result: findResult, onChange: setFindQuery, onAction: runAction };
  useLeaveGuard(hasUnsavedChanges(state), commands.confirmLeave);

  return (
    <KeyboardScreen>
      {findProps && <FindBar {...findProps} isShort={isShort} />}
      {!findProps && !isShort && (
        <>
          <EditorHeader server={server} name={name} state={state} onFind={openFind} onSave={commands.saveFile} />
          <EditorBanners state={state} commands={commands} onEditAnyway={session.ignoreWriteProtection} />
        </>
      )}
      {loadError ? (
        <LoadFailure server={server} session={session} commands={commands} />
      ) : (
        <View className="flex-1 border-t border-border">
          <CodeView
            pageRef={pageRef}
            path={path}
            document={document}
            cursorOffset={status?.cursorOffset ?? 0}
            options={pageOptions}
            findQuery={findQuery}
            onEvent={handleEvent}
          />
          {(!status || state.isReloading) && <CodeSkeleton />}
        </View>
      )}
      {offersPreviousVersion && (
        <Button
          variant="link"
          icon={RotateCcw}
          label={t("editor.previousVersion.restore")}
          onPress={commands.restorePreviousVersion}
          className="rounded-none border-t border-border bg-card"
        />
      )}
      {status && !(findProps && isKeyboardVisible) && (
        <StatusRow
          status={status}
          window={document?.window}
          onGoToLine={openGoToLine}
          onOpenMenu={() => setOverlay("menu")}
        />
      )}
      {document?.window && <WindowBar window={document.window} onMove={session.moveWindow} />}
      {findProps && <FindKeyBar {...findProps} canReplace={canEdit} />}
      {status && canEdit && !findProps && (
        <SymbolBar canUndo={status.canUndo} canRedo={status.canRedo} sendCommand={sendCommand} />
      )}
      <EditorOverlays
        server={server}
        session={session}
        name={name}
        lineCount={status?.lineCount ?? 1}
        commands={commands}
        overlay={overlay}
        setOverlay={setOverlay}
        sendCommand={sendCommand}
      />
    </KeyboardScreen>
  );
}
