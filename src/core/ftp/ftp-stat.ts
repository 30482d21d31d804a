import type { RemoteEntry } from "@/core/remote/remote-client";
import { hasErrorCode, ignoreErrorCodes, RemoteError } from "@/core/remote/remote-error";
import { getBaseName, getParentPath, joinPath, toAbsolutePath } from "@/core/remote/remote-path";
import { listWithoutFacts } from "./ftp-list";
import { probeDirectory, probeModificationTime, probeSize } from "./ftp-probe";
import { isNegative } from "./ftp-reply";
import { type FtpSession, sendCommand } from "./ftp-session";
import { type ListedEntry, parseFactsReply, parseListing, parseListLine } from "./listing-parser";
import { createReplyError } from "./reply-error";

const LINK_MODE = 0o777;
const MAX_LINK_DEPTH = 16;
const GLOB_CHARACTER = /[*?,{}[\]\\]/;

function listShared(session: FtpSession, directory: string): Promise<ListedEntry[]> {
  const { pendingListings } = session;
  const listing =
    pendingListings.get(directory) ??
    listWithoutFacts(session, directory).finally(() => pendingListings.delete(directory));
  pendingListings.set(directory, listing);
  return listing;
}

/** Returns entries of `directory` that include `name` if it exists. */
async function listCandidates(session: FtpSession, directory: string, name: string): Promise<ListedEntry[]> {
  if (session.quirks.expandsBraces && !GLOB_CHARACTER.test(name)) {
    const reply = await sendCommand(session, `STAT ${joinPath(directory, `{${name}}`)}`);
    if (!isNegative(reply)) return parseListing(reply.text.replace(/^213.*/gm, ""), directory, parseListLine);
  }
  const listing = listShared(session, directory);
  return (await ignoreErrorCodes(listing, "not-found", "operation-failed", "permission-denied")) ?? [];
}

async function findListedEntry(session: FtpSession, path: string): Promise<ListedEntry | undefined> {
  if (path === "/") return undefined;
  const name = getBaseName(path);
  return (await listCandidates(session, getParentPath(path), name)).find((entry) => entry.name === name);
}

/** Returns undefined if MLST is unavailable or inconclusive. */
async function fetchFacts(session: FtpSession, path: string): Promise<RemoteEntry | undefined> {
  if (session.unsupportedCommands.has("MLST")) return undefined;
  const reply = await sendCommand(session, `MLST ${path}`);
  if (isNegative(reply)) {
    const error = createReplyError(reply, path);
    if (hasErrorCode(error, "unsupported") || session.quirks.hidesBrokenLinks) return undefined;
    throw hasErrorCode(error, "operation-failed") ? new RemoteError("not-found", error) : error;
  }
  const facts = parseFactsReply(reply.text);
  return facts && { ...facts, name: getBaseName(path), path };
}

async function probeSizeAndTime(session: FtpSession, path: string): Promise<Partial<RemoteEntry>> {
  const [size, modifiedAt] = await Promise.all([probeSize(session, path), probeModificationTime(session, path)]);
  return { size, modifiedAt };
}

/** Follows links, and also finds what a listing omits. */
async function probeEntry(
  session: FtpSession,
  path: string,
  { size, modifiedAt }: Partial<RemoteEntry>,
): Promise<RemoteEntry> {
  const directory = await probeDirectory(session, path);
  if (size === undefined && directory === undefined) throw new RemoteError("not-found", { path });
  return { name: getBaseName(path), path, type: directory ? "directory" : "file", size: size ?? 0, modifiedAt };
}

export async function lstatFtpPath(session: FtpSession, path: string): Promise<ListedEntry> {
  const facts = await fetchFacts(session, path);
  // ProFTPD's MLST gives a link the type of its target, and only the mode of a link.
  if (facts?.mode !== undefined && facts.mode !== LINK_MODE) return facts;

  const [listed, exact] = await Promise.all([findListedEntry(session, path), facts ?? probeSizeAndTime(session, path)]);
  if (!listed) return facts ?? probeEntry(session, path, exact);
  if (listed.type === "symlink") return listed;
  const { size = listed.size, modifiedAt = listed.modifiedAt, owner = listed.owner, group = listed.group } = exact;
  return { ...listed, size, modifiedAt, owner, group, isWritable: exact.isWritable };
}

function getLinkText({ path, type, linkText }: ListedEntry): string {
  if (linkText === undefined) throw new RemoteError(type === "symlink" ? "unsupported" : "operation-failed", { path });
  return linkText;
}

export async function readFtpLink(session: FtpSession, path: string): Promise<string> {
  return getLinkText(await lstatFtpPath(session, path));
}

async function resolveParent(session: FtpSession, path: string): Promise<string> {
  return (await probeDirectory(session, getParentPath(path))) ?? getParentPath(path);
}

async function followLinks(session: FtpSession, firstEntry: ListedEntry): Promise<RemoteEntry> {
  let entry = firstEntry;
  for (let depth = 0; depth < MAX_LINK_DEPTH; depth++) {
    if (entry.type !== "symlink") return entry;
    entry = await lstatFtpPath(session, toAbsolutePath(await resolveParent(session, entry.path), getLinkText(entry)));
  }
  throw new RemoteError("operation-failed", { path: firstEntry.path, details: "Too many levels of symbolic links" });
}

export async function statFtpPath(session: FtpSession, path: string): Promise<RemoteEntry> {
  const entry = await lstatFtpPath(session, path);
  if (entry.type !== "symlink") return entry;
  const probedTarget = await probeEntry(session, path, await probeSizeAndTime(session, path));
  // A server with a virtual root follows links whose targets have no path below that root.
  const target = await ignoreErrorCodes(followLinks(session, entry), "not-found", "unsupported");
  return { ...(target ?? probedTarget), name: entry.name, path };
}

export async function resolveFtpPath(session: FtpSession, path: string): Promise<string> {
  const [directory, entry] = await Promise.all([probeDirectory(session, path), lstatFtpPath(session, path)]);
  if (directory) return directory;
  const target = await followLinks(session, entry);
  return joinPath(await resolveParent(session, target.path), target.name);
}
