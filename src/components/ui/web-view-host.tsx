import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import { useServices } from "@/hooks/use-services";
import type { WebViewHandle } from "@/services/web-view";
import { READY_MESSAGE } from "@/webviews/ready-message";

export interface WebViewHostHandle<Command> {
  /** Returns false, and drops `command`, while the page is not ready. */
  sendCommand(command: Command): boolean;
}

interface WebViewHostProps<Command, PageEvent> {
  ref: Ref<WebViewHostHandle<Command>>;
  html: string;
  title: string;
  /** The page has loaded, for the first time or after the system killed it. Send it its whole state. */
  onReady(): void;
  onEvent(event: PageEvent): void;
}

/** Hosts a bundled page from src/webviews and exchanges JSON messages with it. */
export function WebViewHost<Command, PageEvent>({
  ref,
  html,
  title,
  onReady,
  onEvent,
}: WebViewHostProps<Command, PageEvent>): ReactNode {
  const { WebView } = useServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const isReady = useRef(false);
  const [restartCount, setRestartCount] = useState(0);

  useImperativeHandle(
    ref,
    () => ({
      sendCommand(command) {
        if (isReady.current) webViewRef.current?.postMessage(JSON.stringify(command));
        return isReady.current;
      },
    }),
    [],
  );

  function handleMessage(data: string): void {
    if (data === READY_MESSAGE) {
      isReady.current = true;
      onReady();
    } else {
      onEvent(JSON.parse(data));
    }
  }

  function handleTerminate(): void {
    isReady.current = false;
    setRestartCount((count) => count + 1);
  }

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      html={html}
      title={title}
      onMessage={handleMessage}
      onTerminate={handleTerminate}
    />
  );
}
