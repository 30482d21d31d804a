import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import { useServices } from "@/hooks/use-services";
import type { PageName, WebViewHandle } from "@/services/web-view";
import { READY_MESSAGE } from "@/webviews/ready-message";
import { ErrorPanel } from "./error-views";

export interface WebViewHostHandle<Command> {
  /** Returns false, and drops `command`, while the page is not ready. */
  sendCommand(command: Command): boolean;
}

interface WebViewHostProps<Command, PageEvent> {
  ref: Ref<WebViewHostHandle<Command>>;
  pageName: PageName;
  title: string;
  /** The page has loaded, for the first time or after the system killed it. Send it its whole state. */
  onReady(): void;
  onEvent(event: PageEvent): void;
}

/** Hosts a bundled page from src/webviews and exchanges JSON messages with it. */
export function WebViewHost<Command, PageEvent>({
  ref,
  pageName,
  title,
  onReady,
  onEvent,
}: WebViewHostProps<Command, PageEvent>): ReactNode {
  const { WebView } = useServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const isReady = useRef(false);
  const [restartCount, setRestartCount] = useState(0);
  const [loadError, setLoadError] = useState<unknown>();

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

  if (loadError) return <ErrorPanel error={loadError} onRetry={() => setLoadError(undefined)} />;
  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      pageName={pageName}
      title={title}
      onMessage={handleMessage}
      onTerminate={handleTerminate}
      onLoadError={setLoadError}
    />
  );
}
