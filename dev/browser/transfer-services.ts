import type { TransferServices } from "@/services/transfer-services";
import { browserFileSharing } from "./file-sharing";
import { showStandInDialog } from "./stand-in-dialog";

export function createBrowserTransferServices(): TransferServices {
  return {
    // A hidden tab keeps running, so it needs nothing from the system.
    background: {
      notifier: {
        requestPermission: () => Promise.resolve(true),
        hasPermission: () => Promise.resolve(true),
        showNotification: async ({ title, body }) => console.info(`Notification: ${title}. ${body}`),
      },
      setKeepAwake: () => Promise.resolve(),
      setTaskScheduled: () => Promise.resolve(),
    },
    fileSharing: browserFileSharing,
    async openAppSettings() {
      await showStandInDialog("Settings app", []);
    },
  };
}
