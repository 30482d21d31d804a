import type { CaptureEscapeKey } from "@/core/device/escape-key";

export interface FakeKeyboard {
  captureEscapeKey: CaptureEscapeKey;
  /** Returns false if the key is not captured, and would therefore reach the focused view. */
  pressEscape(): boolean;
}

export function createFakeKeyboard(): FakeKeyboard {
  const listeners: (() => void)[] = [];
  return {
    captureEscapeKey(onPress) {
      listeners.push(onPress);
      return () => void listeners.splice(listeners.indexOf(onPress), 1);
    },
    pressEscape() {
      const currentListeners = [...listeners];
      for (const listener of currentListeners) listener();
      return currentListeners.length > 0;
    },
  };
}
