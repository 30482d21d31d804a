import { type BackgroundTransfers, startBackgroundTransfers } from "@/core/background/background-transfers";
import { createPickedUploads, type PickedUploads } from "@/core/files/picked-uploads";
import type { TransferQueue } from "@/core/transfers/transfer-queue";
import { createNotificationTexts } from "@/i18n/transfer-notifications";
import type { Services } from "@/services/services";
import type { BaseStores } from "./base-stores";

/** What connects the transfer queue to the device. */
export interface DeviceTransferStores {
  backgroundTransfers: BackgroundTransfers;
  pickedUploads: PickedUploads;
}

export function createDeviceTransferStores(
  { background, deviceStatus, localFiles }: Services,
  { i18n }: BaseStores,
  transfers: TransferQueue,
): DeviceTransferStores {
  const texts = createNotificationTexts(i18n);
  return {
    backgroundTransfers: startBackgroundTransfers({ transfers, deviceStatus }, background, texts),
    pickedUploads: createPickedUploads(localFiles, transfers),
  };
}
