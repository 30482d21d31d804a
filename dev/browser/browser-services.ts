import { createStore, del, get, set } from "idb-keyval";
import sodium from "libsodium-wrappers-sumo";
import { createDeviceStatus } from "@/adapters/device-status";
import { createCipher } from "@/core/crypto/cipher";
import { createEscapeKey } from "@/core/device/escape-key";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import type { Services } from "@/services/services";
import type { PreviewConfig } from "../preview-config";
import { createRpcPeer, type ProxiedServices } from "../rpc/rpc-peer";
import { createBrowserAccountServices } from "./account-services";
import { readBundledFile } from "./bundled-files";
import { browserDeviceSecurity } from "./device-security";
import { captureBrowserEscapeKey } from "./escape-key";
import { browserFilePicker } from "./file-picker";
import { IframeWebView } from "./iframe-web-view";
import { browserLocalFiles } from "./local-files";
import { createBrowserTransferServices } from "./transfer-services";

function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, "items");
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
  };
}

async function connectToRpcProxy({ url, token }: PreviewConfig["rpcProxy"]): Promise<ProxiedServices> {
  const socket = new WebSocket(url, token);
  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onerror = () => reject(new Error(`Cannot reach the RPC proxy at ${url}. Start it with "npm run dev".`));
  });
  const services = await createRpcPeer(socket).getRemoteServices();
  if (!services) throw new Error(`The RPC proxy at ${url} offers no services`);
  return services;
}

export async function createBrowserServices(config: PreviewConfig): Promise<Services> {
  const [proxiedServices] = await Promise.all([connectToRpcProxy(config.rpcProxy), sodium.ready]);
  return {
    ...proxiedServices,
    cipher: createCipher(sodium),
    storage: createBrowserStorage("storage"),
    secureStorage: createBrowserStorage("secure-storage"),
    localFiles: browserLocalFiles,
    readBundledFile,
    filePicker: browserFilePicker,
    deviceStatus: createDeviceStatus(),
    deviceSecurity: browserDeviceSecurity,
    escapeKey: createEscapeKey(captureBrowserEscapeKey),
    WebView: IframeWebView,
    applyAppearance: (_appearance, scheme) => document.documentElement.classList.toggle("dark", scheme === "dark"),
    ...createBrowserAccountServices(config),
    ...createBrowserTransferServices(),
  };
}
