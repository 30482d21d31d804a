/** The bit offset of each class of user, and the special bit that shows in its execute column. */
export const PERMISSION_SUBJECTS = [
  { subject: "owner", shift: 6, specialBit: 0o4000, specialLetter: "s" },
  { subject: "group", shift: 3, specialBit: 0o2000, specialLetter: "s" },
  { subject: "others", shift: 0, specialBit: 0o1000, specialLetter: "t" },
] as const;

export const ACCESS_BITS = { read: 4, write: 2, execute: 1 };

/** Formats `mode` as `ls -l` does, for example "rwxr-sr-x". */
export function formatSymbolicMode(mode: number): string {
  return PERMISSION_SUBJECTS.map(({ shift, specialBit, specialLetter }) => {
    const bits = mode >> shift;
    const [executable, notExecutable] = mode & specialBit ? [specialLetter, specialLetter.toUpperCase()] : ["x", "-"];
    return (
      (bits & ACCESS_BITS.read ? "r" : "-") +
      (bits & ACCESS_BITS.write ? "w" : "-") +
      (bits & ACCESS_BITS.execute ? executable : notExecutable)
    );
  }).join("");
}

export function formatOctalMode(mode: number): string {
  return mode.toString(8).padStart(3, "0");
}

/** Returns null unless `text` is three or four octal digits. */
export function parseOctalMode(text: string): number | null {
  return /^[0-7]{3,4}$/.test(text) ? Number.parseInt(text, 8) : null;
}
