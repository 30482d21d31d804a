/** A replacement in a file's text. Offsets count UTF-16 code units, the byte order mark and each CR included. */
export interface TextEdit {
  from: number;
  to: number;
  insert: string;
}

export function applyTextEdit(text: string, { from, to, insert }: TextEdit): string {
  return text.slice(0, from) + insert + text.slice(to);
}
