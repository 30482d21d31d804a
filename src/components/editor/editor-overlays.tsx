import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import type { EditorSession } from "@/core/editor/editor-session";
import type { Server } from "@/core/servers/server";
import { useStores } from "@/hooks/use-stores";
import type { EditorCommand } from "@/webviews/editor/messages";
import { ConflictPrompt } from "./conflict-prompt";
import { DraftDialog } from "./draft-dialog";
import { EditorMenu } from "./editor-menu";
import { GoToLineDialog } from "./go-to-line-dialog";
import { SudoDialog } from "./sudo-dialog";
import type { EditorCommands } from "./use-editor-commands";

export type EditorOverlay = "menu" | "go-to-line" | "sudo";

interface EditorOverlaysProps {
  server: Server;
  session: EditorSession;
  name: string;
  lineCount: number;
  commands: EditorCommands;
  overlay?: EditorOverlay;
  setOverlay(overlay: EditorOverlay | undefined): void;
  sendCommand(command: EditorCommand): void;
}

/** The Editor's sheets and dialogs. */
export function EditorOverlays({
  server,
  session,
  name,
  lineCount,
  commands,
  overlay,
  setOverlay,
  sendCommand,
}: EditorOverlaysProps): ReactNode {
  const state = useStore(session);
  const { document, conflict, offersDraft, loadError } = state;
  const hasAppDialog = useStore(useStores().dialogs, (prompts) => prompts.length > 0);
  const isPageCovered = hasAppDialog || overlay !== undefined || conflict !== undefined;
  const closeOverlay = (): void => setOverlay(undefined);

  // React Native's Keyboard.dismiss does not reach a keyboard that the web view opened.
  const dismissKeyboard = useEffectEvent(() => sendCommand({ type: "runAction", action: "blur" }));
  useEffect(() => {
    if (isPageCovered) dismissKeyboard();
  }, [isPageCovered]);

  return (
    <>
      {overlay === "menu" && (
        <EditorMenu
          server={server}
          path={session.location.path}
          state={state}
          commands={commands}
          onGoToLine={() => setOverlay("go-to-line")}
          onClose={closeOverlay}
        />
      )}
      {overlay === "go-to-line" && (
        <GoToLineDialog
          lineCount={lineCount}
          onSubmit={(line) => sendCommand({ type: "goToLine", line })}
          onClose={closeOverlay}
        />
      )}
      {overlay === "sudo" && (
        <SudoDialog username={server.username} onSubmit={session.enableSudo} onClose={closeOverlay} />
      )}
      {offersDraft && (document || loadError) ? <DraftDialog session={session} name={name} /> : null}
      {conflict && document && (
        <ConflictPrompt
          name={name}
          conflict={conflict}
          text={document.text}
          onOverwrite={commands.overwriteFile}
          onReload={commands.reloadFile}
          onClose={session.dismissConflict}
        />
      )}
    </>
  );
}
