import pDefer, { type DeferredPromise } from "p-defer";
import type { TerminalSize } from "@/core/remote/remote-shell";
import { createReplayBuffer } from "./replay-buffer";
import type { SendTerminalCommand } from "./terminal-messages";

export const MAX_PENDING_BYTES = 16 * 1024;
/** Without a page, this limits an endless producer's use of battery and mobile data, and still lets a build finish. */
const DETACHED_BATCH_INTERVAL_MS = 250;
const DEFAULT_SIZE: TerminalSize = { columns: 80, rows: 24 };

/** Carries a PTY's output to the page that displays it. One batch is in flight, while the next one accumulates. */
export interface TerminalOutput {
  /** Resolves when there is room for more output. */
  write(bytes: Uint8Array): Promise<void>;
  setSize(size: TerminalSize): void;
  /** Replaces the page, replays the recent output to it, and returns a function that detaches it. */
  attachPage(sendCommand: SendTerminalCommand): () => void;
  /** The page has parsed the batch in flight. */
  acknowledgeBatch(): void;
  /** Does nothing while no page is attached. */
  sendCommand: SendTerminalCommand;
}

export function createTerminalOutput(): TerminalOutput {
  const replayBuffer = createReplayBuffer(DEFAULT_SIZE);
  let sendToPage: SendTerminalCommand | undefined;
  let pendingChunks: Uint8Array[] = [];
  let pendingByteCount = 0;
  /** Defined while a batch is in flight. */
  let acknowledgement: DeferredPromise<void> | undefined;
  let detachedTimer: ReturnType<typeof setTimeout> | undefined;

  function startBatch(): Uint8Array[] {
    const chunks = pendingChunks;
    pendingChunks = [];
    pendingByteCount = 0;
    acknowledgement ??= pDefer();
    return chunks;
  }

  function sendBatch(): void {
    if (acknowledgement || pendingByteCount === 0) return;
    const chunks = startBatch();
    if (sendToPage) sendToPage({ type: "write", base64: Buffer.concat(chunks).toString("base64") });
    else detachedTimer = setTimeout(acknowledgeBatch, DETACHED_BATCH_INTERVAL_MS);
  }

  function acknowledgeBatch(): void {
    acknowledgement?.resolve();
    acknowledgement = undefined;
    sendBatch();
  }

  return {
    acknowledgeBatch,
    setSize: replayBuffer.setSize,
    sendCommand: (command) => sendToPage?.(command),
    async write(bytes) {
      replayBuffer.append(bytes);
      pendingChunks.push(bytes);
      pendingByteCount += bytes.length;
      const isBatchFull = pendingByteCount >= MAX_PENDING_BYTES;
      sendBatch();
      if (isBatchFull) await acknowledgement?.promise;
    },
    attachPage(sendCommand) {
      clearTimeout(detachedTimer);
      sendToPage = sendCommand;
      // The replay includes the pending chunks.
      startBatch();
      sendCommand({ type: "replay", segments: replayBuffer.getSegments() });
      return () => {
        if (sendToPage !== sendCommand) return;
        sendToPage = undefined;
        acknowledgeBatch();
      };
    },
  };
}
