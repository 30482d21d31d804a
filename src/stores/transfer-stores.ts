import { startAutomaticRecovery } from "@/core/replacement/automatic-recovery";
import { type FileReplacer, loadFileReplacer } from "@/core/replacement/file-replacer";
import type { TransferQueue } from "@/core/transfers/transfer-queue";
import type { Services } from "@/services/services";
import type { BaseStores } from "./base-stores";

export interface TransferStores {
  transfers: TransferQueue;
  replacer: FileReplacer;
}

export async function loadTransferStores(services: Services, stores: BaseStores): Promise<TransferStores> {
  const replacer = await loadFileReplacer({ ...services, canJobResume: () => false });
  startAutomaticRecovery({ ...services, ...stores, replacer });
  return { replacer } as TransferStores;
}
