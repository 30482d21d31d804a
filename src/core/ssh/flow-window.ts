const KIB = 1024;
const MIN_WINDOW_BYTES = 128 * KIB;
const INITIAL_WINDOW_BYTES = 512 * KIB;
const MAX_WINDOW_BYTES = 12 * 1024 * KIB;
const MIN_CHUNK_BYTES = 32 * KIB;
const CHUNKS_PER_WINDOW = 8;
const TARGET_QUEUE_DELAY_MS = 1_000;

/**
 * Limits the file data in flight in one direction of a connection to what the link delivers in one round trip plus
 * TARGET_QUEUE_DELAY_MS. That fills a fast link, while on a slow one a listing, a keystroke or a pause does not wait
 * behind megabytes of a transfer.
 */
export interface FlowWindow {
  getWindowBytes(): number;
  /** Returns a request size that lets progress advance several times a second. */
  getChunkBytes(): number;
  /**
   * Resolves when `byteCount` fits in the window. Call the result when the request has completed. Groups take turns,
   * and the calls of one group resolve in order.
   */
  acquire(byteCount: number, group?: object): Promise<() => void>;
}

interface Waiter {
  byteCount: number;
  resolve: (release: () => void) => void;
}

export function createFlowWindow(): FlowWindow {
  const waitersByGroup = new Map<object | undefined, Waiter[]>();
  let windowBytes = INITIAL_WINDOW_BYTES;
  let inFlightBytes = 0;
  let deliveredBytes = 0;
  let minLatencyMs = Number.POSITIVE_INFINITY;

  function startRequest(byteCount: number): () => void {
    const startedAt = Date.now();
    const deliveredBytesAtStart = deliveredBytes;
    inFlightBytes += byteCount;
    return () => {
      inFlightBytes -= byteCount;
      deliveredBytes += byteCount;
      const latencyMs = Math.max(1, Date.now() - startedAt);
      minLatencyMs = Math.min(minLatencyMs, latencyMs);
      const bytesPerMs = (deliveredBytes - deliveredBytesAtStart) / latencyMs;
      const targetBytes = Math.round(bytesPerMs * (minLatencyMs + TARGET_QUEUE_DELAY_MS));
      windowBytes = Math.min(MAX_WINDOW_BYTES, Math.max(MIN_WINDOW_BYTES, targetBytes));
      admitWaiters();
    };
  }

  function admitWaiters(): void {
    while (inFlightBytes < windowBytes && waitersByGroup.size > 0) {
      const [[group, [waiter, ...laterWaiters]]] = waitersByGroup;
      // Setting the group again moves it to the end of the Map.
      waitersByGroup.delete(group);
      if (laterWaiters.length > 0) waitersByGroup.set(group, laterWaiters);
      waiter.resolve(startRequest(waiter.byteCount));
    }
  }

  return {
    getWindowBytes: () => windowBytes,
    getChunkBytes: () => Math.max(MIN_CHUNK_BYTES, Math.floor(windowBytes / CHUNKS_PER_WINDOW)),
    acquire: (byteCount, group) =>
      new Promise((resolve) => {
        waitersByGroup.set(group, [...(waitersByGroup.get(group) ?? []), { byteCount, resolve }]);
        admitWaiters();
      }),
  };
}
