import { type ReactNode, type RefObject, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { WebViewHost, type WebViewHostHandle } from "@/components/ui/web-view-host";
import type { EditorDocument } from "@/core/editor/editor-state";
import { detectLanguage } from "@/core/editor/languages";
import type { EditorCommand, EditorEvent, FindQuery, PageDocument, PageOptions } from "@/webviews/editor/messages";

export type PageHandle = WebViewHostHandle<EditorCommand>;

function toPageDocument(document: EditorDocument, path: string, cursorOffset: number): PageDocument {
  const { revision, text, savedText, window } = document;
  const anchorOffset = window?.anchor === "end" ? text.length : 0;
  return {
    revision,
    text,
    savedText: savedText === text ? undefined : savedText,
    language: window?.isBinary ? null : detectLanguage(path, text),
    isHexDump: window?.isBinary ?? false,
    // The number of lines before a later window is unknown.
    showsLineNumbers: !window || (window.offset === 0 && !window.isBinary),
    cursorOffset: window ? anchorOffset : cursorOffset,
  };
}

interface CodeViewProps {
  pageRef: RefObject<PageHandle | null>;
  path: string;
  /** The page starts while the file is still loading. */
  document?: EditorDocument;
  /** Where the cursor goes when the text is replaced or the page restarts. */
  cursorOffset: number;
  options: PageOptions;
  findQuery: FindQuery | null;
  onEvent(event: EditorEvent): void;
}

/** Keeps the CodeMirror page in step with its props. */
export function CodeView({
  pageRef,
  path,
  document,
  cursorOffset,
  options,
  findQuery,
  onEvent,
}: CodeViewProps): ReactNode {
  const { t } = useTranslation();
  const sentDocument = useRef<EditorDocument>(undefined);

  function sendDocumentChanges(nextDocument: EditorDocument | undefined): void {
    if (!nextDocument) return;
    if (nextDocument.revision !== sentDocument.current?.revision) {
      pageRef.current?.sendCommand({ type: "load", document: toPageDocument(nextDocument, path, cursorOffset) });
      pageRef.current?.sendCommand({ type: "setFindQuery", query: findQuery });
    } else if (nextDocument.savedText !== sentDocument.current.savedText) {
      pageRef.current?.sendCommand({ type: "setSavedText", savedText: nextDocument.savedText });
    }
    sentDocument.current = nextDocument;
  }

  function sendWholeState(): void {
    sentDocument.current = undefined;
    pageRef.current?.sendCommand({ type: "configure", options });
    sendDocumentChanges(document);
  }

  const handleDocumentChange = useEffectEvent(sendDocumentChanges);
  useEffect(() => handleDocumentChange(document), [document]);
  useEffect(() => {
    pageRef.current?.sendCommand({ type: "configure", options });
  }, [pageRef, options]);
  useEffect(() => {
    pageRef.current?.sendCommand({ type: "setFindQuery", query: findQuery });
  }, [pageRef, findQuery]);

  return (
    <WebViewHost ref={pageRef} pageName="editor" title={t("editor.title")} onReady={sendWholeState} onEvent={onEvent} />
  );
}
