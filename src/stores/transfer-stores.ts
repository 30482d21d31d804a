import type { Services } from "@/services/services";
import type { BaseStores } from "./base-stores";

export type TransferStores = Record<never, never>;

export async function loadTransferStores(_services: Services, _stores: BaseStores): Promise<TransferStores> {
  return {};
}
