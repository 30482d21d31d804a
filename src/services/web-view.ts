import type { Ref } from "react";

/** A directory of src/webviews. */
export type PageName = "editor" | "terminal";

export interface WebViewHandle {
  postMessage(data: string): void;
}

/** A web view that reads a bundled page when it mounts, and never navigates. The page uses src/webviews/bridge.ts. */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  pageName: PageName;
  /** The accessibility label. */
  title: string;
  onMessage(data: string): void;
  /** The system killed the page's process. */
  onTerminate(): void;
  /** The page's file cannot be read. */
  onLoadError(error: unknown): void;
}
