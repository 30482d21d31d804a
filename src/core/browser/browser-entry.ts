import pMap from "p-map";
import type { RemoteClient, RemoteEntry } from "@/core/remote/remote-client";
import { ignoreErrorCodes, type RemoteErrorCode } from "@/core/remote/remote-error";

const UNRESOLVABLE_LINK_CODES: RemoteErrorCode[] = [
  "not-found",
  "permission-denied",
  "unsupported",
  "operation-failed",
  "invalid-name",
];

export interface BrowserEntry extends RemoteEntry {
  /** A link's target as stored in the link. */
  linkText?: string;
  /** What a link leads to. Absent for a broken link and until links are resolved. */
  linkTarget?: RemoteEntry;
}

export function opensAsDirectory(entry: BrowserEntry): boolean {
  return (entry.linkTarget ?? entry).type === "directory";
}

async function resolveLink(client: RemoteClient, link: RemoteEntry): Promise<BrowserEntry> {
  const [linkText, linkTarget] = await Promise.all([
    ignoreErrorCodes(client.readLink(link.path), ...UNRESOLVABLE_LINK_CODES),
    ignoreErrorCodes(client.stat(link.path), ...UNRESOLVABLE_LINK_CODES),
  ]);
  return { ...link, linkText: linkText ?? undefined, linkTarget: linkTarget ?? undefined };
}

/** Returns `entries` itself if it contains no link. The order is not preserved. */
export async function resolveLinks(client: RemoteClient, entries: RemoteEntry[]): Promise<BrowserEntry[]> {
  const links = entries.filter((entry) => entry.type === "symlink");
  if (links.length === 0) return entries;
  const resolvedLinks = await pMap(links, (link) => resolveLink(client, link), { concurrency: client.concurrency });
  return [...entries.filter((entry) => entry.type !== "symlink"), ...resolvedLinks];
}
