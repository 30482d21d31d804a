import { type AppLock, loadAppLock } from "@/core/lock/app-lock";
import type { Services } from "@/services/services";
import type { BaseStores } from "./base-stores";

export interface LockStores {
  appLock: AppLock;
}

export async function loadLockStores(services: Services, _stores: BaseStores): Promise<LockStores> {
  return { appLock: await loadAppLock(services) };
}
