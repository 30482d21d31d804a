import type { TransferServices } from "@/services/transfer-services";

export function createFakeTransferServices(): TransferServices {
  return {};
}
