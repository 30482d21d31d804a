import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStorage } from "./key-value-storage";
import { type DocumentFormat, readDocument, writeDocument } from "./stored-document";

/** The part of a zustand store that `useStore` needs. */
export type ReadonlyStore<T> = Omit<StoreApi<T>, "setState">;

export interface PersistedStore<T> extends ReadonlyStore<T> {
  /** Stores the result of `getNextState`, then publishes it. Updates run in order; a failed one changes nothing. */
  update(getNextState: (state: T) => T | Promise<T>): Promise<void>;
}

/** Rejects if the stored document cannot be read. No store exists then, so nothing can overwrite the document. */
export async function loadPersistedStore<T>(
  storage: KeyValueStorage,
  format: DocumentFormat<T>,
  initialState: NoInfer<T>,
): Promise<PersistedStore<T>> {
  const storedState = await readDocument(storage, format);
  const { setState, ...store } = createStore<T>(() => storedState ?? initialState);
  const runExclusively = pLimit(1);

  return {
    ...store,
    update: (getNextState) =>
      runExclusively(async () => {
        const nextState = await getNextState(store.getState());
        if (nextState === store.getState()) return;
        await writeDocument(storage, format, nextState);
        setState(nextState, true);
      }),
  };
}
