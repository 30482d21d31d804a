import type { Services } from "@/services/services";
import type { BaseStores } from "./base-stores";

export type LockStores = Record<never, never>;

export async function loadLockStores(_services: Services, _stores: BaseStores): Promise<LockStores> {
  return {};
}
