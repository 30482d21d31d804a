import { type DirectoryCache, getListingKey } from "@/core/browser/directory-cache";

const INVALIDATION_DELAY_MS = 2000;

/** Collects changed directories, so that a thousand uploads do not cause a thousand listings. */
export interface DirectoryInvalidator {
  addDirectory(serverId: string, path: string): void;
  flush(): void;
}

export function createDirectoryInvalidator(directories: Pick<DirectoryCache, "invalidate">): DirectoryInvalidator {
  const changedDirectories = new Map<string, { serverId: string; path: string }>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    for (const { serverId, path } of changedDirectories.values()) directories.invalidate(serverId, path);
    changedDirectories.clear();
  }

  return {
    flush,
    addDirectory(serverId, path) {
      changedDirectories.set(getListingKey(serverId, path), { serverId, path });
      timer ??= setTimeout(flush, INVALIDATION_DELAY_MS);
    },
  };
}
