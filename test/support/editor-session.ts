import { createEditorSession, type EditorSession } from "@/core/editor/editor-session";
import type { FileLocation } from "@/core/editor/file-access";
import type { TestDevice } from "./test-device";

const openSessions: EditorSession[] = [];
afterEach(() => Promise.all(openSessions.splice(0).map((session) => session.flushDraft())));

export async function openEditorSession({ stores }: TestDevice, location: FileLocation): Promise<EditorSession> {
  const session = createEditorSession(stores, location);
  openSessions.push(session);
  await session.open();
  return session;
}

/** Replaces the whole text, as an edit from the page would. */
export function enterText(session: EditorSession, text: string): void {
  const { document, loadError } = session.getState();
  if (!document) throw new Error("session has no document", { cause: loadError });
  session.applyEdit(document.revision, { from: 0, to: document.text.length, insert: text });
}
