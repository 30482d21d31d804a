import type { TransferServices } from "@/services/transfer-services";

export function createBrowserTransferServices(): TransferServices {
  return {};
}
