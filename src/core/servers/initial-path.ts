import type { RemoteClient } from "@/core/remote/remote-client";
import { toAbsolutePath } from "@/core/remote/remote-path";

/** Makes `path` absolute. An empty or relative path, or one that starts with "~", refers to the home directory. */
export async function resolveInitialPath(client: RemoteClient, path: string): Promise<string> {
  const baseDirectory = path.startsWith("/") ? "/" : await client.getHomeDirectory();
  return toAbsolutePath(baseDirectory, path.replace(/^~(\/+|$)/, ""));
}
