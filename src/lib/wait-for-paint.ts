/** Resolves after pending state has been drawn. Await it before work that blocks the JavaScript thread. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(() => resolve())));
}
