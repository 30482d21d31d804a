import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { WebView } from "react-native-webview";
import type { WebViewProps } from "@/services/web-view";
import { readBundledFile } from "./files/bundled-files";

// The library opens a URL outside originWhitelist in the system browser, so every URL must reach the handler below.
const ALL_ORIGINS = ["*"];

export function NativeWebView({ ref, pageName, title, onMessage, onTerminate, onLoadError }: WebViewProps): ReactNode {
  const [html, setHtml] = useState<string>();
  const handleLoadError = useEffectEvent(onLoadError);
  useEffect(() => {
    readBundledFile(`${pageName}.html`).then(setHtml, handleLoadError);
  }, [pageName]);

  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: (data) => webViewRef.current?.postMessage(data) }), []);

  if (html === undefined) return <View className="flex-1" />;
  return (
    <WebView
      ref={webViewRef}
      source={{ html }}
      accessibilityLabel={title}
      style={{ backgroundColor: "transparent" }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      bounces={false}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      overScrollMode="never"
      scrollEnabled={false}
      textZoom={100}
    />
  );
}
