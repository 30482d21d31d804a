/** Default, Unix, DOS with virtual paths, Cygwin, and DOS with forward slashes. */
const SLASH_SEPARATED_TYPES = [0, 1, 8, 9, 10];
const DOS_TYPE = 3;

/**
 * Decodes a RemoteDir, "type prefixLength [prefix] {length segment}": "1 0 3 srv 7 my site" is "/srv/my site".
 * Lengths count UTF-16 units in a file from Windows, and code points otherwise. Returns undefined for a malformed
 * value and for a path type such as VMS.
 */
export function decodeFileZillaPath(remoteDir: string, isFromWindows: boolean): string | undefined {
  const characters = isFromWindows ? remoteDir.trimStart().split("") : Array.from(remoteDir.trimStart());
  let offset = 0;

  function readText(length: number): string {
    const text = characters.slice(offset, offset + length).join("");
    offset += length + 1;
    return text;
  }

  function readNumber(): number {
    let length = 0;
    while (characters[offset + length]?.trim()) length += 1;
    return Number.parseInt(readText(length), 10);
  }

  const type = readNumber();
  const prefixLength = readNumber();
  if (prefixLength > 0) readText(prefixLength);
  const segments: string[] = [];
  while (characters[offset]?.trim()) {
    const length = readNumber();
    const isDelimited = length > 0 && offset + length <= characters.length && !characters[offset + length]?.trim();
    if (!isDelimited) return undefined;
    segments.push(readText(length));
  }
  if (type === DOS_TYPE) return segments.join("\\");
  return SLASH_SEPARATED_TYPES.includes(type) ? `/${segments.join("/")}` : undefined;
}
