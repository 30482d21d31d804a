/** Sends a hardware keyboard's Escape key to `onPress` until the returned function is called. */
export type CaptureEscapeKey = (onPress: () => void) => () => void;

export interface EscapeKey {
  /** Only the newest handler receives the key. Returns a function that removes `handler`. */
  addHandler(handler: () => void): () => void;
}

/** Captures the key only while a handler exists, so that it otherwise reaches the terminal and the editor. */
export function createEscapeKey(captureKey: CaptureEscapeKey): EscapeKey {
  const handlers = new Set<() => void>();
  let releaseKey: (() => void) | undefined;

  function callNewestHandler(): void {
    [...handlers].at(-1)?.();
  }

  return {
    addHandler(handler) {
      if (handlers.size === 0) releaseKey = captureKey(callNewestHandler);
      handlers.add(handler);
      return () => {
        if (handlers.delete(handler) && handlers.size === 0) releaseKey?.();
      };
    },
  };
}
