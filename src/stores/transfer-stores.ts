import { startTransferEngine, type TransferEngine } from "@/core/transfers/transfer-engine";
import type { Services } from "@/services/services";
import type { BaseStores } from "./base-stores";

export type TransferStores = TransferEngine;

export function loadTransferStores(services: Services, stores: BaseStores): Promise<TransferStores> {
  return startTransferEngine({ ...services, ...stores });
}
