import type { LockServices } from "@/services/lock-services";

export function createFakeLockServices(): LockServices {
  return {};
}
