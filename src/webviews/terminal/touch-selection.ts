import type { Terminal } from "@xterm/xterm";

const WORD_SEPARATOR = /[\s()[\]{}'"`,;|<>]/;

export interface Point {
  clientX: number;
  clientY: number;
}

export interface TouchSelection {
  selectWord(point: Point): void;
  /** Extends the selection from the word of `selectWord` to `point`. */
  extendSelection(point: Point): void;
}

/** Adds a selection with two draggable handles. A cell index is `row * columns + column`. */
export function createTouchSelection(terminal: Terminal, screen: HTMLElement): TouchSelection {
  let word = { startIndex: 0, endIndex: 0 };

  function getCellIndex({ clientX, clientY }: Point): number {
    const { left, top, width, height } = screen.getBoundingClientRect();
    const toCell = (fraction: number, count: number): number =>
      Math.max(0, Math.min(count - 1, Math.floor(fraction * count)));
    const row = terminal.buffer.active.viewportY + toCell((clientY - top) / height, terminal.rows);
    return row * terminal.cols + toCell((clientX - left) / width, terminal.cols);
  }

  function isWordCell(index: number): boolean {
    if (index < 0 || index >= terminal.buffer.active.length * terminal.cols) return false;
    const cell = terminal.buffer.active.getLine(Math.floor(index / terminal.cols))?.getCell(index % terminal.cols);
    // The second cell of a wide character has no width and no text.
    return cell?.getWidth() === 0 || !WORD_SEPARATOR.test(cell?.getChars() || " ");
  }

  function selectCells(...indexes: number[]): void {
    const startIndex = Math.min(...indexes);
    terminal.select(
      startIndex % terminal.cols,
      Math.floor(startIndex / terminal.cols),
      Math.max(...indexes) - startIndex + 1,
    );
  }

  function installHandle(edge: "start" | "end"): void {
    const handle = document.body.appendChild(document.createElement("div"));
    handle.className = `selection-handle ${edge}`;
    let anchorIndex = 0;

    function positionHandle(): void {
      const position = terminal.getSelectionPosition()?.[edge];
      handle.hidden = !position;
      if (!position) return;
      const { left, top, width, height } = screen.getBoundingClientRect();
      handle.style.left = `${left + (position.x * width) / terminal.cols}px`;
      handle.style.top = `${top + ((position.y - terminal.buffer.active.viewportY + 1) * height) / terminal.rows}px`;
    }

    handle.addEventListener("touchstart", (event) => {
      event.preventDefault();
      const range = terminal.getSelectionPosition();
      if (!range) return;
      const { start, end } = range;
      anchorIndex = edge === "start" ? end.y * terminal.cols + end.x - 1 : start.y * terminal.cols + start.x;
    });
    handle.addEventListener("touchmove", ({ touches: [{ clientX, clientY }] }) => {
      // The finger is below the row that the handle points at.
      selectCells(anchorIndex, getCellIndex({ clientX, clientY: clientY - handle.offsetHeight / 2 }));
    });
    terminal.onSelectionChange(positionHandle);
    terminal.onRender(positionHandle);
    positionHandle();
  }

  installHandle("start");
  installHandle("end");
  return {
    selectWord(point) {
      const index = getCellIndex(point);
      word = { startIndex: index, endIndex: index };
      while (isWordCell(word.startIndex) && isWordCell(word.startIndex - 1)) word.startIndex -= 1;
      while (isWordCell(word.endIndex) && isWordCell(word.endIndex + 1)) word.endIndex += 1;
      selectCells(word.startIndex, word.endIndex);
    },
    extendSelection: (point) => selectCells(word.startIndex, word.endIndex, getCellIndex(point)),
  };
}
