import type { Services } from "@/services/services";
import type { BaseStores } from "./base-stores";

export type AccountStores = Record<never, never>;

export async function loadAccountStores(_services: Services, _stores: BaseStores): Promise<AccountStores> {
  return {};
}
