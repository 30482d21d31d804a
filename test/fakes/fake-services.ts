import { readFileSync } from "node:fs";
import { keys } from "@dev/node/node-services";
import sodium from "libsodium-wrappers-sumo";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createCipher } from "@/core/crypto/cipher";
import type { DeviceStatus } from "@/core/device/device-status";
import { createEscapeKey } from "@/core/device/escape-key";
import type { LocalEntry } from "@/core/files/local-files";
import type { Services } from "@/services/services";
import { createNodeLocalFiles } from "../support/node-local-files";
import { createTemporaryDirectory, removeDirectory } from "../support/temporary-directory";
import { createFakeAccountServices } from "./account-services";
import { createFakeDeviceSecurity } from "./device-security";
import { createFakeKeyboard, type FakeKeyboard } from "./fake-keyboard";
import { createFakeWebView, type FakePage } from "./fake-web-view";
import { createMemoryHost, type MemoryHost } from "./memory-host";
import { createMemoryStorage } from "./memory-storage";
import { createFakeTransferServices } from "./transfer-services";

interface FakeControls {
  host: MemoryHost;
  keyboard: FakeKeyboard;
  deviceStatus: StoreApi<DeviceStatus>;
  /** What the next picker returns. */
  pickedEntries: LocalEntry[];
  webViewPages: FakePage[];
}

export type FakeServices = Services &
  FakeControls &
  ReturnType<typeof createFakeAccountServices> &
  ReturnType<typeof createFakeTransferServices>;

const temporaryDirectories: string[] = [];
afterAll(() => {
  for (const directory of temporaryDirectories) removeDirectory(directory);
});

/** One device for a Jest test. Keys and the cipher are real, and local files are in a temporary directory. */
export async function createFakeServices(): Promise<FakeServices> {
  await sodium.ready;
  const rootDirectory = createTemporaryDirectory();
  temporaryDirectories.push(rootDirectory);
  const host = createMemoryHost();
  const keyboard = createFakeKeyboard();
  const pickedEntries: LocalEntry[] = [];
  const webViewPages: FakePage[] = [];
  const takePickedEntries = async (): Promise<LocalEntry[]> => pickedEntries.splice(0);

  return {
    host,
    keyboard,
    pickedEntries,
    webViewPages,
    connectRemote: host.connectRemote,
    keys,
    cipher: createCipher(sodium),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    localFiles: createNodeLocalFiles(rootDirectory),
    readBundledFile: async (fileName) => readFileSync(`assets/generated/${fileName}`, "utf8"),
    filePicker: { pickFiles: takePickedEntries, pickPhotos: takePickedEntries, pickDirectory: takePickedEntries },
    deviceStatus: createStore<DeviceStatus>(() => ({ isOnline: true, isForeground: true, languageTags: ["en-GB"] })),
    deviceSecurity: createFakeDeviceSecurity(),
    escapeKey: createEscapeKey(keyboard.captureEscapeKey),
    WebView: createFakeWebView(webViewPages),
    applyAppearance: () => undefined,
    ...createFakeAccountServices(),
    ...createFakeTransferServices(),
  };
}
