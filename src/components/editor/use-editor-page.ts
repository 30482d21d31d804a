import { type RefObject, useRef, useState } from "react";
import type { EditorSession } from "@/core/editor/editor-session";
import type {
  EditorCommand,
  EditorEvent,
  FindResult,
  PageAction,
  PageStatus,
  Shortcut,
} from "@/webviews/editor/messages";
import type { PageHandle } from "./code-view";

interface EditorPage {
  pageRef: RefObject<PageHandle | null>;
  /** Undefined until the page shows the file. */
  status?: PageStatus;
  findResult?: FindResult;
  sendCommand(command: EditorCommand): void;
  runAction(action: PageAction): void;
  handleEvent(event: EditorEvent): void;
}

/** Passes the page's edits to `session`, and keeps what else the page reports. */
export function useEditorPage(session: EditorSession, shortcutHandlers: Record<Shortcut, () => void>): EditorPage {
  const pageRef = useRef<PageHandle>(null);
  const [status, setStatus] = useState<PageStatus>();
  const [findResult, setFindResult] = useState<FindResult>();

  function sendCommand(command: EditorCommand): void {
    pageRef.current?.sendCommand(command);
  }

  function handleEvent(event: EditorEvent): void {
    if (event.type === "edit") session.applyEdit(event.revision, event.edit);
    else if (event.type === "status") setStatus(event.status);
    else if (event.type === "findResult") setFindResult(event.result);
    else shortcutHandlers[event.shortcut]();
  }

  return {
    pageRef,
    status,
    findResult,
    sendCommand,
    handleEvent,
    runAction: (action) => sendCommand({ type: "runAction", action }),
  };
}
