/** Runs `operation` once no other operation with the same `key` is pending. */
export type KeyedLock = <T>(key: string, operation: () => Promise<T>) => Promise<T>;

export function createKeyedLock(): KeyedLock {
  const pendingOperations = new Map<string, Promise<unknown>>();
  return async (key, operation) => {
    while (pendingOperations.has(key)) await Promise.allSettled([pendingOperations.get(key)]);
    const result = operation().finally(() => pendingOperations.delete(key));
    pendingOperations.set(key, result);
    return result;
  };
}
