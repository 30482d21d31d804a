import "../base.css";
import {
  cursorCharLeft,
  cursorCharRight,
  defaultKeymap,
  history,
  historyKeymap,
  indentLess,
  redo,
  redoDepth,
  undo,
  undoDepth,
} from "@codemirror/commands";
import { bracketMatching, indentOnInput, indentUnit } from "@codemirror/language";
import { findNext, findPrevious, replaceAll, replaceNext, searchPanelOpen } from "@codemirror/search";
import { Compartment, EditorState, type Extension } from "@codemirror/state";
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  type KeyBinding,
  keymap,
  lineNumbers,
  type ViewUpdate,
} from "@codemirror/view";
import { listenForCommands, postEvent } from "../bridge";
import { createChangeGutter, setSavedText } from "./change-gutter";
import { createLanguage } from "./create-language";
import { createFileState, getFileEdit, getFormatSummary } from "./file-format";
import { createFindExtension, setFindQuery } from "./find";
import { hexDumpLanguage } from "./hex-dump-language";
import { detectIndentUnit, insertIndent, insertText } from "./indentation";
import type {
  EditorCommand,
  EditorEvent,
  PageAction,
  PageDocument,
  PageOptions,
  PageStatus,
  Shortcut,
} from "./messages";
import { specialCharacters } from "./special-characters";
import { createTheme } from "./theme";

const view = new EditorView({ parent: document.body, extensions: EditorView.editable.of(false) });
const optionsCompartment = new Compartment();
let optionExtensions: Extension = [];

const ACTIONS: Record<PageAction, (target: EditorView) => void> = {
  undo,
  redo,
  indent: insertIndent,
  cursorLeft: cursorCharLeft,
  cursorRight: cursorCharRight,
  findNext,
  findPrevious,
  replaceNext,
  replaceAll,
  focus: (target) => target.focus(),
  blur: (target) => target.contentDOM.blur(),
};

function bindShortcut(key: string, shortcut: Shortcut): KeyBinding {
  return {
    key,
    run() {
      postEvent<EditorEvent>({ type: "shortcut", shortcut });
      return true;
    },
  };
}

const KEY_BINDINGS: KeyBinding[] = [
  bindShortcut("Mod-s", "save"),
  bindShortcut("Mod-f", "find"),
  bindShortcut("Mod-l", "goToLine"),
  { key: "Mod-g", run: findNext, shift: findPrevious, preventDefault: true },
  { key: "Tab", run: insertIndent, shift: indentLess },
  ...defaultKeymap,
  ...historyKeymap,
];

function getStatus(state: EditorState, language: PageStatus["language"]): PageStatus {
  const cursorOffset = state.selection.main.head;
  const line = state.doc.lineAt(cursorOffset);
  return {
    ...getFormatSummary(state),
    language,
    cursorOffset,
    line: line.number,
    column: cursorOffset - line.from + 1,
    lineCount: state.doc.lines,
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
  };
}

function reportUpdate(update: ViewUpdate, { revision, language }: PageDocument): void {
  for (const transaction of update.transactions) {
    if (transaction.docChanged) postEvent<EditorEvent>({ type: "edit", revision, edit: getFileEdit(transaction) });
  }
  if (update.docChanged || update.selectionSet) {
    postEvent<EditorEvent>({ type: "status", status: getStatus(update.state, language) });
  }
}

function moveCursor(offset: number): void {
  const anchor = Math.min(offset, view.state.doc.length);
  view.dispatch({ selection: { anchor }, effects: EditorView.scrollIntoView(anchor, { y: "center" }) });
}

function loadDocument(pageDocument: PageDocument): void {
  const { text, savedText, language, isHexDump, showsLineNumbers, cursorOffset } = pageDocument;
  view.setState(
    createFileState(text, [
      optionsCompartment.of(optionExtensions),
      language ? createLanguage(language, text) : [],
      isHexDump ? hexDumpLanguage : [],
      showsLineNumbers ? lineNumbers() : [],
      indentUnit.of(detectIndentUnit(text, language)),
      history(),
      indentOnInput(),
      bracketMatching(),
      specialCharacters,
      keymap.of(KEY_BINDINGS),
      createChangeGutter(text),
      createFindExtension((result) => postEvent<EditorEvent>({ type: "findResult", result })),
      EditorView.updateListener.of((update) => reportUpdate(update, pageDocument)),
    ]),
  );
  if (savedText !== undefined) setSavedText(view, savedText);
  moveCursor(cursorOffset);
}

function applyOptions(options: PageOptions): void {
  optionExtensions = [
    createTheme(options),
    options.wrapsLines ? EditorView.lineWrapping : [],
    options.isReadOnly ? [] : [highlightActiveLine(), highlightActiveLineGutter()],
    EditorState.readOnly.of(options.isReadOnly),
    EditorView.editable.of(!options.isReadOnly),
    EditorState.phrases.of(options.phrases),
    // CodeMirror itself turns off autocorrect, autocapitalize and spellcheck; the last also governs smart punctuation.
    EditorView.contentAttributes.of({ "aria-label": options.label, tabindex: "0" }),
  ];
  view.dispatch({ effects: optionsCompartment.reconfigure(optionExtensions) });
}

function handleCommand(command: EditorCommand): void {
  switch (command.type) {
    case "load":
      loadDocument(command.document);
      break;
    case "configure":
      applyOptions(command.options);
      break;
    case "setSavedText":
      setSavedText(view, command.savedText);
      break;
    case "setFindQuery":
      setFindQuery(view, command.query);
      break;
    case "insertText":
      insertText(view, command.text);
      break;
    case "goToLine":
      moveCursor(view.state.doc.line(Math.min(command.line, view.state.doc.lines)).from);
      view.focus();
      break;
    case "runAction":
      ACTIONS[command.action](view);
      break;
  }
}

// The web view shrinks when the keyboard opens, which can hide the line that was just tapped, or the match.
window.addEventListener("resize", () => {
  if (view.hasFocus) view.dispatch({ scrollIntoView: true });
  else if (searchPanelOpen(view.state)) {
    view.dispatch({ effects: EditorView.scrollIntoView(view.state.selection.main, { y: "center" }) });
  }
});
listenForCommands(handleCommand);
