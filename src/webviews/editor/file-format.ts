// CodeMirror's document has one kind of line break. This module keeps what it drops: each line's ending and the BOM.

import { invertedEffects } from "@codemirror/commands";
import { EditorState, type Extension, StateEffect, StateField, Text, type Transaction } from "@codemirror/state";
import type { TextEdit } from "@/core/editor/text-edit";
import { ESCAPED_BYTE } from "@/core/encoding/lossless-utf8";
import type { PageStatus } from "./messages";

const BYTE_ORDER_MARK = "\ufeff";
const LINE_ENDING = /\r\n?|\n/g;
const LINE_ENDING_STYLES = [
  { name: "lf", ending: "\n" },
  { name: "crlf", ending: "\r\n" },
  { name: "cr", ending: "\r" },
] as const;

type FormatSummary = Pick<PageStatus, "encoding" | "lineEndings">;

interface FileFormat {
  /** Describes the text as it was loaded. */
  summary: FormatSummary;
  bomLength: number;
  /** The ending of each line but the last. */
  endings: string[];
  /** The most frequent ending at load, which new lines get. */
  defaultEnding: string;
}

function getBomLength(fileText: string): number {
  return fileText.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK.length : 0;
}

function detectFileFormat(fileText: string): FileFormat {
  const endings: string[] = fileText.match(LINE_ENDING) ?? [];
  const [mostFrequent] = LINE_ENDING_STYLES.map((style) => ({
    ...style,
    count: endings.filter((ending) => ending === style.ending).length,
  })).sort((first, second) => second.count - first.count);
  const bomLength = getBomLength(fileText);
  const utf8Variant = bomLength > 0 ? "utf8Bom" : "utf8";
  return {
    summary: {
      encoding: ESCAPED_BYTE.test(fileText) ? "other" : utf8Variant,
      lineEndings: mostFrequent.count === endings.length ? mostFrequent.name : "mixed",
    },
    bomLength,
    endings,
    defaultEnding: mostFrequent.ending,
  };
}

/** Returns `format.endings` itself if `transaction` neither removes nor inserts a line break. */
function mapEndings({ endings, defaultEnding }: FileFormat, { changes, startState }: Transaction): string[] {
  const segments: string[][] = [];
  let keptFromIndex = 0;
  changes.iterChanges((from, to, _newFrom, _newTo, inserted) => {
    const firstIndex = startState.doc.lineAt(from).number - 1;
    const lastIndex = startState.doc.lineAt(to).number - 1;
    if (firstIndex === lastIndex && inserted.lines === 1) return;
    segments.push(endings.slice(keptFromIndex, firstIndex), new Array(inserted.lines - 1).fill(defaultEnding));
    keptFromIndex = lastIndex;
  });
  return segments.length === 0 ? endings : [...segments, endings.slice(keptFromIndex)].flat();
}

const restoreEndings = StateEffect.define<string[]>();

const fileFormatField = StateField.define<FileFormat>({
  create: () => detectFileFormat(""),
  update(format, transaction) {
    let endings = mapEndings(format, transaction);
    // An undo step that joins several edits lists their effects from the newest to the oldest.
    for (const effect of transaction.effects) {
      if (effect.is(restoreEndings)) endings = effect.value;
    }
    return endings === format.endings ? format : { ...format, endings };
  },
});

/** Makes undo bring back a deleted line's own ending instead of the default. */
const endingHistory = invertedEffects.of(({ startState, state }) => {
  const format = startState.field(fileFormatField);
  const needsRestore = format.summary.lineEndings === "mixed" && format !== state.field(fileFormatField);
  return needsRestore ? [restoreEndings.of(format.endings)] : [];
});

/** Returns the lines that the editor shows for `fileText`. */
export function splitLines(fileText: string): string[] {
  return fileText.slice(getBomLength(fileText)).split(LINE_ENDING);
}

export function createFileState(fileText: string, extensions: Extension): EditorState {
  return EditorState.create({
    doc: Text.of(splitLines(fileText)),
    extensions: [fileFormatField.init(() => detectFileFormat(fileText)), endingHistory, extensions],
  });
}

export function getFormatSummary(state: EditorState): FormatSummary {
  return state.field(fileFormatField).summary;
}

function toFileOffset(state: EditorState, position: number): number {
  const { bomLength, endings } = state.field(fileFormatField);
  const precedingEndings = endings.slice(0, state.doc.lineAt(position).number - 1);
  return precedingEndings.reduce((offset, ending) => offset + ending.length - 1, bomLength + position);
}

function sliceFileText(state: EditorState, from: number, to: number): string {
  const { endings } = state.field(fileFormatField);
  let lineIndex = state.doc.lineAt(from).number - 1;
  return state.sliceDoc(from, to).replace(/\n/g, () => endings[lineIndex++]);
}

/** Returns one edit of the file's text that spans all changes of `transaction`, which must change the document. */
export function getFileEdit({ changes, startState, state }: Transaction): TextEdit {
  let from = startState.doc.length;
  let oldTo = 0;
  let newTo = 0;
  changes.iterChangedRanges((rangeFrom, rangeOldTo, _rangeNewFrom, rangeNewTo) => {
    from = Math.min(from, rangeFrom);
    oldTo = rangeOldTo;
    newTo = rangeNewTo;
  });
  return {
    from: toFileOffset(startState, from),
    to: toFileOffset(startState, oldTo),
    insert: sliceFileText(state, from, newTo),
  };
}
