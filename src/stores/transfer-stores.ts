import { startTransferEngine, type TransferEngine } from "@/core/transfers/transfer-engine";
import type { Services } from "@/services/services";
import type { BaseStores } from "./base-stores";
import { createDeviceTransferStores, type DeviceTransferStores } from "./device-transfer-stores";

export type TransferStores = TransferEngine & DeviceTransferStores;

export async function loadTransferStores(services: Services, stores: BaseStores): Promise<TransferStores> {
  const engine = await startTransferEngine({ ...services, ...stores });
  return { ...engine, ...createDeviceTransferStores(services, stores, engine.transfers) };
}
