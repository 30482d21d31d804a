// The messages between the Editor screen and its page. Each text is a lossless UTF-8 string with its line endings.
import type { LanguageName } from "@/core/editor/languages";
import type { TextEdit } from "@/core/editor/text-edit";
import type { ColorScheme, ThemeColors } from "@/theme/tokens";

export interface PageDocument {
  revision: number;
  text: string;
  /** The changed-line gutter marks the differences from this text. Defaults to `text`. */
  savedText?: string;
  language: LanguageName | null;
  isHexDump: boolean;
  showsLineNumbers: boolean;
  /** Clamped to the length of the document. */
  cursorOffset: number;
}

export interface PageOptions {
  scheme: ColorScheme;
  colors: ThemeColors;
  fontSize: number;
  wrapsLines: boolean;
  isReadOnly: boolean;
  /** The accessibility label of the text. */
  label: string;
  /** Translations of CodeMirror's announcements for screen readers. */
  phrases: Record<string, string>;
}

export interface FindQuery {
  search: string;
  /** Undefined while the replacement field is hidden. */
  replace?: string;
  caseSensitive: boolean;
  regexp: boolean;
}

export interface FindResult {
  isValid: boolean;
  matchCount: number;
  /** Counting stopped at `matchCount`. */
  hasMoreMatches: boolean;
  /** The 1-based number of the selected match, or 0. */
  matchNumber: number;
}

export interface PageStatus {
  cursorOffset: number;
  line: number;
  column: number;
  lineCount: number;
  canUndo: boolean;
  canRedo: boolean;
  language: LanguageName | null;
  encoding: "utf8" | "utf8Bom" | "other";
  lineEndings: "lf" | "crlf" | "cr" | "mixed";
}

export type PageAction =
  | "undo"
  | "redo"
  | "indent"
  | "cursorLeft"
  | "cursorRight"
  | "findNext"
  | "findPrevious"
  | "replaceNext"
  | "replaceAll"
  | "focus"
  | "blur";

export type EditorCommand =
  | { type: "load"; document: PageDocument }
  | { type: "configure"; options: PageOptions }
  | { type: "setSavedText"; savedText: string }
  | { type: "setFindQuery"; query: FindQuery | null }
  | { type: "insertText"; text: string }
  | { type: "goToLine"; line: number }
  | { type: "runAction"; action: PageAction };

export type Shortcut = "save" | "find" | "goToLine";

export type EditorEvent =
  | { type: "edit"; revision: number; edit: TextEdit }
  | { type: "status"; status: PageStatus }
  | { type: "findResult"; result: FindResult }
  | { type: "shortcut"; shortcut: Shortcut };
