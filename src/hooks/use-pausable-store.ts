import { useState } from "react";
import { useStore } from "zustand";
import type { ReadonlyStore } from "@/core/storage/persisted-store";

/** Returns the state of `store`. While `isPaused`, it returns the last state before that, and a change renders nothing. */
export function usePausableStore<T extends object>(store: ReadonlyStore<T>, isPaused: boolean): T {
  const currentState = useStore(store, (state) => (isPaused ? undefined : state));
  const [lastState, setLastState] = useState(store.getState);
  if (currentState && currentState !== lastState) setLastState(currentState);
  return lastState;
}
