// basic-ftp parses the attributes of each line. The name is split off first, because the library shortens a name that
// contains a line break, " -> " or something like a date, and the shortened name can be that of another file.
import { type FileInfo, FileType } from "basic-ftp/dist/FileInfo";
import { parseList } from "basic-ftp/dist/parseList";
import { encodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import { MAX_DIRECTORY_ENTRIES, type RemoteEntry, type RemoteEntryType } from "@/core/remote/remote-client";
import { RemoteError } from "@/core/remote/remote-error";
import { isValidEntryName, joinPath } from "@/core/remote/remote-path";
import { MONTH_NAMES, parseListingDate, parseTimeValue } from "./ftp-time";

const PLACEHOLDER_NAME = "name";
const LINK_SEPARATOR = " -> ";
const MAX_LINE_LENGTH = 16 * 1024;
// "-rw-r--r--    1 1000     1000            6 Jan 09 17:21 "
const UNIX_ATTRIBUTES = new RegExp(`^\\S{10}.*?\\d (?:${MONTH_NAMES.join("|")}) +\\d\\d? +(?:\\d{4}|\\d\\d?:\\d\\d) `);
// "01-09-24  05:21PM       <DIR>          " or "01-09-24  05:21PM                    6 "
const IIS_ATTRIBUTES = /^[\d-]{8,10} {2}\d\d:\d\d[AP]M(?: {7}<DIR> {9}|[ \d]{20}\d) /;
// "type=cdir;" stands for the listed directory, and "type=pdir;" for its parent.
const SELF_OR_PARENT_FACT = /(^|;)type=[cp]dir;/i;

const ENTRY_TYPES: Record<FileType, RemoteEntryType> = {
  [FileType.Unknown]: "other",
  [FileType.File]: "file",
  [FileType.Directory]: "directory",
  [FileType.SymbolicLink]: "symlink",
};

export interface ListedEntry extends RemoteEntry {
  /** A link's target. Only LIST shows it. */
  linkText?: string;
}

type ParsedLine = Omit<ListedEntry, "path">;

function parseWithLibrary(line: string): FileInfo | undefined {
  try {
    return parseList(line)[0];
  } catch {
    // Skipping the line would make a download or a conflict check miss a file.
    throw new RemoteError("protocol-error", { details: `Unknown listing format: ${line}` });
  }
}

function toParsedLine(info: FileInfo, name: string): ParsedLine {
  return { name, type: ENTRY_TYPES[info.type], size: info.size || 0, owner: info.user, group: info.group };
}

/** The library drops the setuid, setgid and sticky bits, so they are read from "drwsrwsrwt" in `line`. */
function getListedMode({ permissions }: FileInfo, line: string): number | undefined {
  if (!permissions) return undefined;
  const getSpecialBit = (index: number, bit: number): number => (/[st]/i.test(line[index]) ? bit : 0);
  const specialBits = getSpecialBit(3, 0o4000) | getSpecialBit(6, 0o2000) | getSpecialBit(9, 0o1000);
  return specialBits | (permissions.user << 6) | (permissions.group << 3) | permissions.world;
}

/** Both parts of "name -> target" can contain the separator. The size of a link is the length of its target. */
function splitLink(text: string, size: number): Pick<ListedEntry, "name" | "linkText"> {
  const parts = text.split(LINK_SEPARATOR);
  for (let index = 1; index < parts.length; index++) {
    const linkText = parts.slice(index).join(LINK_SEPARATOR);
    if (parts.length === 2 || encodeLosslessUtf8(linkText).length === size) {
      return { name: parts.slice(0, index).join(LINK_SEPARATOR), linkText };
    }
  }
  return { name: text };
}

/** Rewrites modes that the library does not know: "-rw-r--r--." of ls, and "Lrwxrwxrwx" or "dtrwxrwxrwx" of Go. */
function normalizeMode(attributes: string): string {
  return attributes.replace(
    /^([a-z-])[a-z]*([rwxst-]{9})[.@]?(?=[ +])/i,
    (_match, type: string, permissions: string) => {
      return `${"ugt".includes(type) ? "-" : type.toLowerCase()}${permissions}`;
    },
  );
}

/** Parses a line of LIST in the Unix or the IIS format. */
export function parseListLine(line: string): ParsedLine | undefined {
  const attributes = (UNIX_ATTRIBUTES.exec(line) ?? IIS_ATTRIBUTES.exec(line))?.[0];
  const normalizedLine = attributes ? normalizeMode(attributes) + PLACEHOLDER_NAME : line;
  const info = parseWithLibrary(normalizedLine);
  if (!info) return undefined;
  const name = attributes ? line.slice(attributes.length) : info.name;
  return {
    ...toParsedLine(info, name),
    ...(info.isSymbolicLink && (attributes ? splitLink(name, info.size) : { linkText: info.link })),
    modifiedAt: parseListingDate(info.rawModifiedAt, Date.now()),
    mode: getListedMode(info, normalizedLine),
  };
}

/** Parses a line of MLSD, such as "type=file;size=6;modify=20240109172129;UNIX.mode=0644; index.html". */
export function parseFactsLine(line: string): ParsedLine | undefined {
  // The target in "type=OS.unix=slink:/my files;" can contain a space, and some servers omit the last semicolon.
  const factsLength = line.includes("; ") ? line.indexOf("; ") + 1 : line.indexOf(" ");
  const facts = line.slice(0, factsLength).replaceAll(" ", "_");
  // The library compares types case-sensitively, and throws on an invalid time.
  const normalizedFacts = facts.replace(/type=\w+;/i, (fact) => fact.toLowerCase()).replace(/modify=[^;]*;?/i, "");
  const info = parseWithLibrary(`${normalizedFacts} ${PLACEHOLDER_NAME}`);
  if (!info) return undefined;
  const octalMode = /unix\.mode=(?:0o)?([0-7]+)/i.exec(facts)?.[1];
  const permittedCommands = /\bperm=(\w*)/i.exec(facts)?.[1];
  return {
    ...toParsedLine(info, line.slice(factsLength + 1)),
    // Inside a chroot, ProFTPD gives each owner and group the name of the login.
    owner: /unix\.(?:owner|uid)=(\d+);/i.exec(facts)?.[1] ?? info.user,
    group: /unix\.(?:group|gid)=(\d+);/i.exec(facts)?.[1] ?? info.group,
    isWritable: info.isFile ? permittedCommands?.includes("w") : undefined,
    modifiedAt: parseTimeValue(/\bmodify=([\d.]+)/i.exec(facts)?.[1] ?? ""),
    mode: octalMode === undefined ? undefined : Number.parseInt(octalMode, 8) & 0o7777,
  };
}

/** Parses the reply to MLST, whose second line has the facts. */
export function parseFactsReply(replyText: string): ParsedLine | undefined {
  const line = /^(?:250-)? ?([^\s=]+=.*)$/m.exec(replyText)?.[1];
  return line === undefined ? undefined : parseFactsLine(line.replace(SELF_OR_PARENT_FACT, "$1type=dir;"));
}

export function parseListing(
  text: string,
  directory: string,
  parseLine: (line: string) => ParsedLine | undefined,
): ListedEntry[] {
  // Where lines end in CRLF, a lone LF is part of a name.
  const lines = text.split(text.includes("\r\n") ? "\r\n" : "\n").filter((line) => line !== "");
  if (lines.length > MAX_DIRECTORY_ENTRIES || lines.some((line) => line.length > MAX_LINE_LENGTH)) {
    const details = `More than ${MAX_DIRECTORY_ENTRIES} entries, or more than ${MAX_LINE_LENGTH} characters in one`;
    throw new RemoteError("limit-exceeded", { path: directory, details });
  }
  return lines.flatMap((line) => {
    const entry = parseLine(line);
    return entry && isValidEntryName(entry.name) ? { ...entry, path: joinPath(directory, entry.name) } : [];
  });
}
