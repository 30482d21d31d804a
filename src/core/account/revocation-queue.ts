import pLimit from "p-limit";
import * as z from "zod/mini";
import { hasApiErrorCode } from "@/core/api/api-error";
import type { DeviceStatus } from "@/core/device/device-status";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import { type DocumentFormat, readDocument, writeDocument } from "@/core/storage/stored-document";

/** Kept in secure storage, and absent while the queue is empty. */
const PENDING_REVOCATIONS_FORMAT: DocumentFormat<string[]> = {
  key: "pending-revocations",
  formatVersion: 1,
  schema: z.array(z.string()),
};

/** The tokens of sessions that have ended on this device and that the API may still accept. */
interface RevocationQueue {
  /** Resolves when `token` is stored, without waiting for the API. */
  enqueueToken(token: string): Promise<void>;
}

interface RevocationDependencies {
  secureStorage: KeyValueStorage;
  deviceStatus: ReadonlyStore<DeviceStatus>;
}

/** Sends the queued tokens to `revokeToken` now, and whenever the app returns to the network or the foreground. */
export function startRevocationQueue(
  { secureStorage, deviceStatus }: RevocationDependencies,
  revokeToken: (token: string) => Promise<void>,
): RevocationQueue {
  const runExclusively = pLimit(1);

  async function readTokens(): Promise<string[]> {
    return (await readDocument(secureStorage, PENDING_REVOCATIONS_FORMAT)) ?? [];
  }

  function updateTokens(getNextTokens: (tokens: string[]) => string[]): Promise<void> {
    return runExclusively(async () => {
      const tokens = getNextTokens(await readTokens());
      if (tokens.length > 0) await writeDocument(secureStorage, PENDING_REVOCATIONS_FORMAT, tokens);
      else await secureStorage.removeItem(PENDING_REVOCATIONS_FORMAT.key);
    });
  }

  async function revokeQueuedTokens(): Promise<void> {
    for (const token of await readTokens()) {
      await revokeToken(token).catch((error) => {
        if (!hasApiErrorCode(error, "unauthorized")) throw error;
      });
      await updateTokens((tokens) => tokens.filter((queuedToken) => queuedToken !== token));
    }
  }

  /** A failure leaves the token in the queue for the next call. */
  function flushQueue(): void {
    const { isOnline, isForeground } = deviceStatus.getState();
    if (isOnline && isForeground) void Promise.allSettled([revokeQueuedTokens()]);
  }

  flushQueue();
  deviceStatus.subscribe(flushQueue);

  return {
    async enqueueToken(token) {
      await updateTokens((tokens) => [...tokens, token]);
      flushQueue();
    },
  };
}
