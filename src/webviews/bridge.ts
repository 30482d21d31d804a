import { READY_MESSAGE } from "./ready-message";

declare const ReactNativeWebView: { postMessage(data: string): void };

/** The page's side of WebViewHost. Call it once the page can handle commands. */
export function listenForCommands<Command>(onCommand: (command: Command) => void): void {
  // Android dispatches the event on `document` without bubbling, and iOS on `window`. Capturing receives both.
  window.addEventListener("message", (event) => onCommand(JSON.parse(event.data)), { capture: true });
  ReactNativeWebView.postMessage(READY_MESSAGE);
}

export function postEvent<PageEvent>(event: PageEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}
