import type { FileReplacer } from "@/core/replacement/file-replacer";
import type { TransferQueue } from "@/core/transfers/transfer-queue";
import type { Services } from "@/services/services";
import type { BaseStores } from "./base-stores";

export interface TransferStores {
  transfers: TransferQueue;
  replacer: FileReplacer;
}

export async function loadTransferStores(_services: Services, _stores: BaseStores): Promise<TransferStores> {
  return {} as TransferStores;
}
