import { requireNativeModule } from "expo";

/** The local module in modules/escape-key. It intercepts the key only while it has a listener, and takes no focus. */
interface EscapeKeyModule {
  addListener(eventName: "onEscapeKeyPress", listener: () => void): { remove(): void };
}

export function captureNativeEscapeKey(onPress: () => void): () => void {
  const subscription = requireNativeModule<EscapeKeyModule>("EscapeKey").addListener("onEscapeKeyPress", onPress);
  return () => subscription.remove();
}
