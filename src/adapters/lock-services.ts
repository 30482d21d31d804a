import type { LockServices } from "@/services/lock-services";

export function createNativeLockServices(): LockServices {
  return {};
}
