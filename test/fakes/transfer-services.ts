import type { TransferServices } from "@/services/transfer-services";

/** Every method is a Jest mock. The device has neither a foreground service nor a grace period. */
export function createFakeTransferServices(): TransferServices {
  return {
    background: {
      notifier: {
        requestPermission: jest.fn().mockResolvedValue(true),
        hasPermission: jest.fn().mockResolvedValue(true),
        showNotification: jest.fn().mockResolvedValue(undefined),
      },
      setKeepAwake: jest.fn().mockResolvedValue(undefined),
      setTaskScheduled: jest.fn().mockResolvedValue(undefined),
    },
    fileSharing: {
      copiesBeforeOpening: false,
      shareFile: jest.fn().mockResolvedValue(undefined),
      openInFiles: jest.fn().mockResolvedValue(undefined),
    },
    openAppSettings: jest.fn().mockResolvedValue(undefined),
  };
}
