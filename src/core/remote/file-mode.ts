import type { RemoteEntry } from "./remote-client";

export const OWNER_WRITE = 0o200;
export const GROUP_AND_OTHER_WRITE_BITS = 0o022;
const OWNER_BITS = 0o700;
const ACCESS_BITS = 0o777;

/**
 * Returns the mode for a copy of `entry`. As with cp, a file loses setuid and setgid, since the copy belongs to the
 * account, which can be root. A directory must let that account fill it.
 */
export function getCopyMode({ type, mode }: RemoteEntry): number | undefined {
  if (mode === undefined) return undefined;
  return type === "directory" ? mode | OWNER_BITS : mode & ACCESS_BITS;
}
