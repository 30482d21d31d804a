import { type AppLock, loadAppLock } from "@/core/lock/app-lock";
import type { Services } from "@/services/services";

export interface LockStores {
  appLock: AppLock;
}

export async function loadLockStores(services: Services): Promise<LockStores> {
  return { appLock: await loadAppLock(services) };
}
