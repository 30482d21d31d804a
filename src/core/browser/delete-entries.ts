import pLimit from "p-limit";
import type { RemoteClient, RemoteEntry } from "@/core/remote/remote-client";
import { ignoreErrorCodes } from "@/core/remote/remote-error";

/**
 * Deletes `entries` recursively without following links. It deletes all that it can, then rejects with the first
 * failure.
 */
export async function deleteEntries(client: RemoteClient, entries: RemoteEntry[]): Promise<void> {
  const limitConcurrency = pLimit(client.concurrency);

  function sendRequest<T>(request: () => Promise<T>): Promise<T | null> {
    return ignoreErrorCodes(limitConcurrency(request), "not-found");
  }

  async function deleteEntry({ type, path }: RemoteEntry): Promise<void> {
    if (type === "directory") {
      if (await limitConcurrency(() => client.tryDeleteAsLink?.(path))) return;
      await deleteSiblings((await sendRequest(() => client.list(path))) ?? []);
      await sendRequest(() => client.deleteDirectory(path));
    } else {
      await sendRequest(() => client.deleteFile(path));
    }
  }

  async function deleteSiblings(siblings: RemoteEntry[]): Promise<void> {
    for (const result of await Promise.allSettled(siblings.map(deleteEntry))) {
      if (result.status === "rejected") throw result.reason;
    }
  }

  // `entries` can come from an old listing, and a deployment can have replaced a directory with a link since.
  const currentEntries = await Promise.all(
    entries.map((entry) => (entry.type === "directory" ? sendRequest(() => client.lstat(entry.path)) : entry)),
  );
  await deleteSiblings(currentEntries.filter((entry) => entry !== null));
}
