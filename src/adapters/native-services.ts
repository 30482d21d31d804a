import AsyncStorage from "@react-native-async-storage/async-storage";
import { colorScheme } from "nativewind";
import * as sodium from "react-native-libsodium";
import QuickCrypto from "react-native-quick-crypto";
import { createCipher } from "@/core/crypto/cipher";
import { createEscapeKey } from "@/core/device/escape-key";
import { createKeyService } from "@/core/keys/key-service";
import { createConnectRemote } from "@/core/remote/connect-remote";
import type { PlatformCrypto } from "@/core/ssh/ssh-platform";
import type { Services } from "@/services/services";
import { createNativeAccountServices } from "./account-services";
import { nativeDeviceSecurity } from "./device-security";
import { createDeviceStatus } from "./device-status";
import { captureNativeEscapeKey } from "./escape-key";
import { readBundledFile } from "./files/bundled-files";
import { nativeFilePicker } from "./files/file-picker";
import { createNativeLocalFiles } from "./files/local-files";
import { secureStorage } from "./secure-storage";
import { createNativeSockets } from "./sockets/native-sockets";
import { createNativeTransferServices } from "./transfer-services";
import { NativeWebView } from "./web-view";

export function createNativeServices(): Services {
  const crypto = QuickCrypto as unknown as PlatformCrypto;
  return {
    connectRemote: createConnectRemote({ sockets: createNativeSockets(), crypto }),
    keys: createKeyService(crypto, QuickCrypto.argon2Sync),
    cipher: createCipher(sodium),
    storage: AsyncStorage,
    secureStorage,
    localFiles: createNativeLocalFiles(),
    readBundledFile,
    filePicker: nativeFilePicker,
    deviceStatus: createDeviceStatus(),
    deviceSecurity: nativeDeviceSecurity,
    escapeKey: createEscapeKey(captureNativeEscapeKey),
    WebView: NativeWebView,
    applyAppearance: (appearance) => colorScheme.set(appearance),
    ...createNativeAccountServices(),
    ...createNativeTransferServices(),
  };
}
