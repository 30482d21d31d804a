import { useEffect, useEffectEvent, useState } from "react";

interface AsyncValue<T> {
  /** Undefined while loading and after a failure. */
  value: T | undefined;
  error: unknown;
  reload(): void;
}

/** Calls `load` on mount and whenever `key` changes. The signal of a superseded call is aborted. */
export function useAsyncValue<T>(key: string, load: (signal: AbortSignal) => Promise<T>): AsyncValue<T> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ requestKey: string; value?: T; error?: unknown }>();
  const requestKey = `${attemptCount}:${key}`;
  const startLoad = useEffectEvent(load);

  useEffect(() => {
    const controller = new AbortController();
    startLoad(controller.signal).then(
      (value) => controller.signal.aborted || setResult({ requestKey, value }),
      (error) => controller.signal.aborted || setResult({ requestKey, error }),
    );
    return () => controller.abort();
  }, [requestKey]);

  const currentResult = result?.requestKey === requestKey ? result : undefined;
  return {
    value: currentResult?.value,
    error: currentResult?.error,
    reload: () => setAttemptCount((count) => count + 1),
  };
}
