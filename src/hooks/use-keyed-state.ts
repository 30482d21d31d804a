import { useState } from "react";

/**
 * Behaves like `useState` in a component that remounts for each `key`: the state returns to `initialValue` when `key`
 * changes, and the setter of another key does nothing.
 */
export function useKeyedState<T>(key: string, initialValue: T): [T, (value: T) => void] {
  const [state, setState] = useState({ key, value: initialValue });
  if (state.key !== key) setState({ key, value: initialValue });

  function setValue(value: T): void {
    setState((currentState) => (currentState.key === key ? { key, value } : currentState));
  }

  return [state.key === key ? state.value : initialValue, setValue];
}
