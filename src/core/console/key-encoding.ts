export const ENTER = "\r";
export const TAB = "\t";
export const ESCAPE = "\x1b";
export const BACKSPACE = "\x7f";
export const INTERRUPT = "\x03";

const ARROW_FINAL_BYTES = { up: "A", down: "B", right: "C", left: "D" };
const CONTROL_ALIASES: Partial<Record<string, string>> = { " ": "\x00", "/": "\x1f", "-": "\x1f", "?": BACKSPACE };

export type ArrowDirection = keyof typeof ARROW_FINAL_BYTES;

export function encodeArrowKey(direction: ArrowDirection, usesApplicationCursorKeys: boolean): string {
  return `${ESCAPE}${usesApplicationCursorKeys ? "O" : "["}${ARROW_FINAL_BYTES[direction]}`;
}

/** Returns what the key that produces `data` sends while Ctrl is held. */
export function applyControlModifier(data: string): string {
  if (/^[@-_a-z]$/.test(data)) return String.fromCharCode(data.charCodeAt(0) & 0x1f);
  if (data.startsWith(ESCAPE) && /^[[O][A-D]$/.test(data.slice(1))) return `${ESCAPE}[1;5${data.at(-1)}`;
  return CONTROL_ALIASES[data] ?? data;
}

export function getCommonPrefixLength(left: ArrayLike<string>, right: ArrayLike<string>): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) length += 1;
  return length;
}

/** Returns the keystrokes that change `previousText`, with the cursor at its end, to `nextText`. */
export function encodeLineEdit(previousText: string, nextText: string): string {
  const previousCharacters = Array.from(previousText);
  const nextCharacters = Array.from(nextText);
  const prefixLength = getCommonPrefixLength(previousCharacters, nextCharacters);
  return BACKSPACE.repeat(previousCharacters.length - prefixLength) + nextCharacters.slice(prefixLength).join("");
}
