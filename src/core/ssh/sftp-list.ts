import type { Stats } from "ssh2";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import { decodeByteString } from "@/core/encoding/lossless-utf8";
import { MAX_DIRECTORY_ENTRIES, type RemoteEntry, type RemoteEntryType } from "@/core/remote/remote-client";
import { RemoteError } from "@/core/remote/remote-error";
import { isValidEntryName, joinPath } from "@/core/remote/remote-path";
import type { SftpChannel } from "./sftp-channel";

const INITIAL_READDIR_DEPTH = 8;
const MAX_READDIR_DEPTH = 256;
const READDIR_GROWTH_FACTOR = 16;
const PERMISSION_MASK = 0o7777;

function getEntryType(stats: Stats): RemoteEntryType {
  if (stats.isDirectory()) return "directory";
  if (stats.isSymbolicLink()) return "symlink";
  return stats.isFile() ? "file" : "other";
}

export function toRemoteEntry(name: string, path: string, stats: Stats): RemoteEntry {
  // Each attribute is optional in the protocol.
  const { size, mtime, mode, uid, gid }: Partial<Stats> = stats;
  return {
    name,
    path,
    type: getEntryType(stats),
    size: size ?? 0,
    modifiedAt: mtime === undefined ? undefined : mtime * 1000,
    mode: mode === undefined ? undefined : mode & PERMISSION_MASK,
    owner: uid?.toString(),
    group: gid?.toString(),
  };
}

/** OpenSSH returns 100 entries for each READDIR request, so each round trip carries a growing number of requests. */
export async function listSftpDirectory(channel: SftpChannel, path: string): Promise<RemoteEntry[]> {
  const handle = await channel.openDirectory(path);
  const entries: RemoteEntry[] = [];
  let receivedCount = 0;
  let depth = INITIAL_READDIR_DEPTH;
  try {
    while (receivedCount <= MAX_DIRECTORY_ENTRIES) {
      const batches = await Promise.all(Array.from({ length: depth }, () => channel.readDirectory(handle)));
      const receivedEntries = batches.flatMap((batch) => batch ?? []);
      for (const { filename, attrs } of receivedEntries) {
        const name = decodeByteString(filename);
        if (isValidEntryName(name)) entries.push(toRemoteEntry(name, joinPath(path, name), attrs));
      }
      if (batches.includes(null)) return entries;
      // Empty batches count too, so that a server cannot keep this loop running.
      receivedCount += Math.max(depth, receivedEntries.length);
      depth = Math.min(MAX_READDIR_DEPTH, depth * READDIR_GROWTH_FACTOR);
    }
    throw new RemoteError("limit-exceeded", { path, details: `More than ${MAX_DIRECTORY_ENTRIES} entries` });
  } finally {
    ignoreRejection(channel.closeHandle(handle));
  }
}
