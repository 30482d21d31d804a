import { createFakeBilling, type FakeBilling } from "@dev/fakeBilling";
import { createMemoryBackend, type MemoryBackend } from "./memory-backend";
import { createMemoryStorage } from "./memory-storage";

export function createFakeAccountServices(): { backend: MemoryBackend; billing: FakeBilling } {
  return { backend: createMemoryBackend(), billing: createFakeBilling(createMemoryStorage()) };
}
