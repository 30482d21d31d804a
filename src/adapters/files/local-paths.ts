// iOS moves the app's container at each update, so a path that is stored in a job must not contain its location.
import { Paths } from "expo-file-system";

const CONTAINER_PREFIX = "~/";

const containerUri = joinLocalPath(Paths.document.parentDirectory.uri, "");

export function toLocalPath(uri: string): string {
  return uri.startsWith(containerUri) ? CONTAINER_PREFIX + uri.slice(containerUri.length) : uri;
}

export function toUri(path: string): string {
  return path.startsWith(CONTAINER_PREFIX) ? containerUri + path.slice(CONTAINER_PREFIX.length) : path;
}

export function isContentUri(path: string): boolean {
  return path.startsWith("content://");
}

/** Paths.join leaves "[", "]" and "|" unescaped, and java.net.URI rejects a name such as "[id].js". */
export function joinLocalPath(directory: string, name: string): string {
  return `${directory.replace(/\/$/, "")}/${encodeURIComponent(name)}`;
}
