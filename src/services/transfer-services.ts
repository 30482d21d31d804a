import type { BackgroundPlatform } from "@/core/background/background-platform";
import type { FileSharing } from "@/core/files/file-sharing";

export interface TransferServices {
  background: BackgroundPlatform;
  fileSharing: FileSharing;
  /** Opens this app's page in the system's settings. */
  openAppSettings(): Promise<void>;
}
