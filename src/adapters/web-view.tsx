import { type ReactNode, useImperativeHandle, useRef } from "react";
import { WebView } from "react-native-webview";
import type { WebViewProps } from "@/services/web-view";

// The library opens a URL outside originWhitelist in the system browser, so every URL must reach the handler below.
const ALL_ORIGINS = ["*"];

export function NativeWebView({ ref, html, title, onMessage, onTerminate }: WebViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: (data) => webViewRef.current?.postMessage(data) }), []);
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
