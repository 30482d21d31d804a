/** Marks the rejection of `promise` as handled. Use it only where the same failure is reported through another path. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
