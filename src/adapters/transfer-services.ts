import type { TransferServices } from "@/services/transfer-services";

export function createNativeTransferServices(): TransferServices {
  return {};
}
