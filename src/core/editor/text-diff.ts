import { structuredPatch } from "diff";

const CONTEXT_LINE_COUNT = 3;
/** The diff takes quadratic time in the number of differing lines. */
const MAX_EDIT_LENGTH = 1000;

export interface DiffRow {
  /** A "hunk" row starts each group of nearby differences, and has no text. */
  type: "hunk" | "context" | "removed" | "added";
  /** In the old text for a removed line, and otherwise in the new text. */
  lineNumber: number;
  /** Includes the CR of a CRLF ending. */
  text: string;
}

/** Returns the rows of a unified diff, or null if more than MAX_EDIT_LENGTH lines differ. */
export function getDiffRows(oldText: string, newText: string): DiffRow[] | null {
  const options = { context: CONTEXT_LINE_COUNT, maxEditLength: MAX_EDIT_LENGTH };
  const patch = structuredPatch("", "", oldText, newText, undefined, undefined, options);
  if (!patch) return null;

  return patch.hunks.flatMap(({ oldStart, newStart, lines }) => {
    const rows: DiffRow[] = [{ type: "hunk", lineNumber: newStart, text: "" }];
    let oldLineNumber = oldStart;
    let newLineNumber = newStart;
    for (const line of lines) {
      const text = line.slice(1);
      if (line.startsWith("-")) {
        rows.push({ type: "removed", lineNumber: oldLineNumber++, text });
      } else if (line.startsWith("+")) {
        rows.push({ type: "added", lineNumber: newLineNumber++, text });
      } else if (line.startsWith(" ")) {
        rows.push({ type: "context", lineNumber: newLineNumber++, text });
        oldLineNumber++;
      }
    }
    return rows;
  });
}
