import type { ComponentType } from "react";
import type { Cipher } from "@/core/crypto/cipher";
import type { DeviceStatus } from "@/core/device/device-status";
import type { EscapeKey } from "@/core/device/escape-key";
import type { FilePicker } from "@/core/files/file-picker";
import type { LocalFiles } from "@/core/files/local-files";
import type { KeyService } from "@/core/keys/key-service";
import type { DeviceSecurity } from "@/core/lock/device-security";
import type { ConnectRemote } from "@/core/remote/connect-options";
import type { Appearance } from "@/core/settings/settings";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import type { ColorScheme } from "@/theme/tokens";
import type { AccountServices } from "./account-services";
import type { ReadBundledFile } from "./bundled-files";
import type { TransferServices } from "./transfer-services";
import type { WebViewProps } from "./web-view";

/** Everything that depends on the platform. An entry point creates it and hands it to AppRoot. */
export interface Services extends AccountServices, TransferServices {
  connectRemote: ConnectRemote;
  keys: KeyService;
  cipher: Cipher;
  storage: KeyValueStorage;
  /** The keychain or keystore. Keys must match /^[\w.-]+$/. */
  secureStorage: KeyValueStorage;
  localFiles: LocalFiles;
  readBundledFile: ReadBundledFile;
  filePicker: FilePicker;
  deviceStatus: ReadonlyStore<DeviceStatus>;
  deviceSecurity: DeviceSecurity;
  escapeKey: EscapeKey;
  WebView: ComponentType<WebViewProps>;
  /** Makes NativeWind resolve its color variables for `scheme`, which results from the user's `appearance`. */
  applyAppearance(appearance: Appearance, scheme: ColorScheme): void;
}
