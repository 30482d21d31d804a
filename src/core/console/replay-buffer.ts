import type { TerminalSize } from "@/core/remote/remote-shell";
import { ESCAPE } from "./key-encoding";
import type { ReplaySegment } from "./terminal-messages";

export const MAX_REPLAY_BYTES = 512 * 1024;
const BLOCK_BYTES = 16 * 1024;
// "ESC[?1049h" enters the alternate screen, and "ESC[?1000;1006l" disables mouse reports.
const PRIVATE_MODE_SEQUENCE = new RegExp(`${ESCAPE}\\[\\?([\\d;]{1,64})([hl])`, "g");
const MAX_MODE_COUNT = 64;

/** Keeps the most recent output, from which a new page rebuilds its screen and scrollback. */
export interface ReplayBuffer {
  append(bytes: Uint8Array): void;
  /** Sets the size for which subsequent output is produced. */
  setSize(size: TerminalSize): void;
  getSegments(): ReplaySegment[];
}

export function createReplayBuffer(initialSize: TerminalSize): ReplayBuffer {
  const blocks: { size: TerminalSize; bytes: Buffer }[] = [];
  /** The last sequence for each private mode in the evicted output, whose effect outlasts that output. */
  const evictedModes = new Map<string, string>();
  const openBlock = new Uint8Array(BLOCK_BYTES);
  let openBlockLength = 0;
  let byteCount = 0;
  let size = initialSize;

  function evictOldestBlock(): void {
    const [{ bytes }] = blocks.splice(0, 1);
    byteCount -= bytes.length;
    if (!bytes.includes(ESCAPE.charCodeAt(0))) return;
    for (const [, modes, finalByte] of bytes.toString("latin1").matchAll(PRIVATE_MODE_SEQUENCE)) {
      for (const mode of modes.split(";")) {
        // Deleting first keeps the map in the order of the last change.
        evictedModes.delete(mode);
        if (evictedModes.size < MAX_MODE_COUNT) evictedModes.set(mode, `${ESCAPE}[?${mode}${finalByte}`);
      }
    }
  }

  function closeBlock(): void {
    if (openBlockLength === 0) return;
    blocks.push({ size, bytes: Buffer.from(openBlock.subarray(0, openBlockLength)) });
    byteCount += openBlockLength;
    openBlockLength = 0;
    while (byteCount > MAX_REPLAY_BYTES) evictOldestBlock();
  }

  return {
    append(bytes) {
      let offset = 0;
      while (offset < bytes.length) {
        const part = bytes.subarray(offset, offset + BLOCK_BYTES - openBlockLength);
        openBlock.set(part, openBlockLength);
        openBlockLength += part.length;
        offset += part.length;
        if (openBlockLength === BLOCK_BYTES) closeBlock();
      }
    },
    setSize(nextSize) {
      closeBlock();
      size = nextSize;
    },
    getSegments() {
      closeBlock();
      if (blocks.length === 0) return [];
      const modeBlock = { size: blocks[0].size, bytes: Buffer.from([...evictedModes.values()].join("")) };
      return [modeBlock, ...blocks].map((block) => ({ size: block.size, base64: block.bytes.toString("base64") }));
    },
  };
}
