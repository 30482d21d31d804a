import type { Terminal } from "@xterm/xterm";

const MAX_WRAPPED_ROWS = 100;

function getCursorRow({ buffer }: Terminal): number {
  return buffer.active.baseY + buffer.active.cursorY;
}

/** zsh, fish and tmux break long lines themselves, which leaves a full row but no wrap flag. */
function isContinuationRow({ buffer, cols }: Terminal, row: number): boolean {
  if (row <= 0) return false;
  const lastCell = buffer.active.getLine(row - 1)?.getCell(cols - 1);
  return Boolean(buffer.active.getLine(row)?.isWrapped || lastCell?.getChars() || lastCell?.getWidth() === 0);
}

/** Returns the line that ends in `lastRow`, from its start to `endColumn` or to its last character. */
function readLine(terminal: Terminal, lastRow: number, endColumn?: number): string {
  const buffer = terminal.buffer.active;
  let text = buffer.getLine(lastRow)?.translateToString(endColumn === undefined, 0, endColumn) ?? "";
  for (let row = lastRow; row > lastRow - MAX_WRAPPED_ROWS && isContinuationRow(terminal, row); row--) {
    text = buffer.getLine(row - 1)?.translateToString(true) + text;
  }
  return text;
}

/** Returns the line above the cursor. */
export function readCompletedLine(terminal: Terminal): string {
  return readLine(terminal, getCursorRow(terminal) - 1);
}

export function readTextBeforeCursor(terminal: Terminal): string {
  return readLine(terminal, getCursorRow(terminal), terminal.buffer.active.cursorX);
}

export function readTextAfterCursor(terminal: Terminal): string {
  const buffer = terminal.buffer.active;
  return buffer.getLine(getCursorRow(terminal))?.translateToString(true, buffer.cursorX) ?? "";
}
