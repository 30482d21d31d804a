import { type AppLock, loadAppLock } from "@/core/lock/app-lock";
import type { Services } from "@/services/services";
import { type AccountStores, loadAccountStores } from "./account-stores";
import { type BaseStores, loadBaseStores } from "./base-stores";
import { type ConsoleStores, loadConsoleStores } from "./console-stores";
import { type EditorStores, loadEditorStores } from "./editor-stores";
import { loadTransferStores, type TransferStores } from "./transfer-stores";

export interface Stores extends BaseStores, TransferStores, AccountStores, ConsoleStores, EditorStores {
  appLock: AppLock;
}

const storesByServices = new WeakMap<Services, Promise<Stores>>();

async function loadStores(services: Services): Promise<Stores> {
  const baseStores = await loadBaseStores(services);
  const sharedStores = { ...baseStores, ...(await loadTransferStores(services, baseStores)) };
  const [accountStores, consoleStores, editorStores, appLock] = await Promise.all([
    loadAccountStores(services, sharedStores),
    loadConsoleStores(services, sharedStores),
    loadEditorStores(services, sharedStores),
    loadAppLock(services),
  ]);
  return { ...sharedStores, ...accountStores, ...consoleStores, ...editorStores, appLock };
}

/**
 * Loads the stores once, so that the UI and a background task share them. A failure is final for this JavaScript
 * runtime, since a second attempt would start a second transfer queue beside the first.
 */
export function getStores(services: Services): Promise<Stores> {
  const stores = storesByServices.get(services) ?? loadStores(services);
  storesByServices.set(services, stores);
  return stores;
}
