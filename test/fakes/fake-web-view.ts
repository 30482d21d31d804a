import { type ComponentType, useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import type { WebViewProps } from "@/services/web-view";

/** A mounted web view, seen from the page's side. */
export interface FakePage {
  /** The parsed messages that the app has sent. */
  commands: unknown[];
  postMessage(data: string): void;
  terminate(): void;
  failLoad(error: unknown): void;
}

/** Returns a web view that renders nothing and appends to `pages` when it mounts. */
export function createFakeWebView(pages: FakePage[]): ComponentType<WebViewProps> {
  return function FakeWebView({ ref, onMessage, onTerminate, onLoadError }) {
    const [commands] = useState<unknown[]>([]);
    const postMessage = useEffectEvent(onMessage);
    const terminate = useEffectEvent(onTerminate);
    const failLoad = useEffectEvent(onLoadError);
    useImperativeHandle(ref, () => ({ postMessage: (data) => commands.push(JSON.parse(data)) }), [commands]);
    useEffect(() => {
      pages.push({ commands, postMessage, terminate, failLoad });
    }, [commands]);
    return null;
  };
}
