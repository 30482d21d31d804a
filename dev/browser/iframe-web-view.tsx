import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import type { WebViewProps } from "@/services/web-view";
import { readBundledFile } from "./bundled-files";

const BRIDGE_SCRIPT = '<script>ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") };</script>';

export function IframeWebView({ ref, pageName, title, onMessage, onLoadError }: WebViewProps): ReactNode {
  const [html, setHtml] = useState<string>();
  const handleLoadError = useEffectEvent(onLoadError);
  useEffect(() => {
    readBundledFile(`${pageName}.html`).then(setHtml, handleLoadError);
  }, [pageName]);

  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data, "*") }),
    [],
  );

  const handleMessage = useEffectEvent((event: MessageEvent) => {
    if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
  });
  useEffect(() => {
    const controller = new AbortController();
    window.addEventListener("message", handleMessage, { signal: controller.signal });
    return () => controller.abort();
  }, []);

  if (html === undefined) return <div style={{ flex: 1 }} />;
  return (
    <iframe
      ref={frameRef}
      title={title}
      sandbox="allow-scripts"
      srcDoc={html.replace("<body>", `<body>${BRIDGE_SCRIPT}`)}
      style={{ flex: 1, minHeight: 0, width: "100%", border: 0 }}
    />
  );
}
