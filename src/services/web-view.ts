import type { Ref } from "react";

export interface WebViewHandle {
  postMessage(data: string): void;
}

/** A web view that shows `html` and never navigates. The page uses src/webviews/bridge.ts. */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  html: string;
  /** The accessibility label. */
  title: string;
  onMessage(data: string): void;
  /** The system killed the page's process. */
  onTerminate(): void;
}
