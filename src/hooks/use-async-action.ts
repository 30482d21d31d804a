import { useRef, useState } from "react";

interface AsyncAction<Args extends unknown[]> {
  /** Never rejects, and does nothing while a previous call is pending. */
  run(...args: Args): Promise<void>;
  isPending: boolean;
  /** The failure of the last call. */
  error: unknown;
  clearError(): void;
}

export function useAsyncAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>): AsyncAction<Args> {
  const [state, setState] = useState<{ isPending: boolean; error?: unknown }>({ isPending: false });
  // State changes only at the next render, which a double tap can precede.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isPending: true });
    const [result] = await Promise.allSettled([action(...args)]);
    isRunning.current = false;
    setState({ isPending: false, error: result.status === "rejected" ? result.reason : undefined });
  }

  return {
    run,
    isPending: state.isPending,
    error: state.error,
    clearError: () => setState(({ isPending }) => ({ isPending })),
  };
}
