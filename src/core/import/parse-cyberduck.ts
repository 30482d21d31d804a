import { parse } from "plist";
import * as z from "zod/mini";
import { PROTOCOLS } from "@/core/servers/server";
import { createSiteEntry, createSkippedEntry, type SiteEntry } from "./site";

const optionalText = z.optional(z.string().check(z.trim()));

const bookmarkSchema = z.object({
  Protocol: optionalText,
  Hostname: optionalText,
  Port: z.optional(z.coerce.string()),
  Username: optionalText,
  Nickname: optionalText,
  Path: optionalText,
  Labels: z.optional(z.array(z.string().check(z.trim()))),
  "FTP Connect Mode": optionalText,
  "Private Key File": optionalText,
  "Private Key File Dictionary": z.optional(z.object({ Path: optionalText })),
});

/** Reads a .duck file, which holds one bookmark and no password. */
export function parseCyberduck(xml: string): SiteEntry[] {
  const bookmark = bookmarkSchema.parse(parse(xml));
  if (bookmark.Hostname === undefined) return [];
  const label = { name: bookmark.Nickname || bookmark.Hostname, group: bookmark.Labels?.[0] || null };
  const protocol = PROTOCOLS.find((name) => name === bookmark.Protocol?.toLowerCase());
  if (!protocol) return [createSkippedEntry(label, "unsupported-protocol")];
  return [
    createSiteEntry(label, {
      protocol,
      host: bookmark.Hostname,
      port: bookmark.Port,
      username: bookmark.Username,
      hasKeyFile: Boolean(bookmark["Private Key File Dictionary"]?.Path || bookmark["Private Key File"]),
      initialPath: bookmark.Path,
      isActiveMode: bookmark["FTP Connect Mode"] === "active",
    }),
  ];
}
