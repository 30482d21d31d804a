import { createHash } from "node:crypto";
import { omitTombstones } from "@/core/servers/server-store";
import { generateRecoveryKey } from "@/core/sync/recovery-key";
import { getStores } from "@/stores/stores";
import { createFakeServices, type FakeServices } from "../fakes/fake-services";
import { createMemoryBackend, type MemoryApi, SIGN_IN_CODE } from "../fakes/memory-backend";
import type { TestDevice } from "./test-device";

export const EMAIL = "you@example.com";
export const SYNC_PASSWORD = "walnut tugboat ember sonnet";

const startedServices: FakeServices[] = [];
// In the background, a device has no socket and no retry timer.
afterAll(() => {
  for (const { deviceStatus } of startedServices) deviceStatus.setState({ isForeground: false });
});

/** A device that uses `api`. SHA-256 stands in for Argon2id, which vault-crypto.test.ts covers. */
export async function createApiDevice(api: MemoryApi, overrides: Partial<FakeServices> = {}): Promise<TestDevice> {
  const services = { ...(await createFakeServices()), backend: createMemoryBackend(api), ...overrides };
  services.cipher.derivePasswordKey = (password, salt) => createHash("sha256").update(salt).update(password).digest();
  startedServices.push(services);
  return { services, stores: await getStores(services) };
}

/** Stops `device` and starts the app again on its storage. */
export function restartDevice({ services }: TestDevice, overrides: Partial<FakeServices> = {}): Promise<TestDevice> {
  const { storage, secureStorage, backend, billing } = services;
  services.deviceStatus.setState({ isOnline: false });
  return createApiDevice(backend.api, { storage, secureStorage, backend, billing, ...overrides });
}

export async function signIn({ stores }: TestDevice, email = EMAIL): Promise<void> {
  await stores.session.requestCode(email, "en");
  await stores.session.signIn(email, SIGN_IN_CODE);
}

/** Signs in, buys Personal, creates the vault and returns the Recovery Key. */
export async function setUpSync(device: TestDevice, email = EMAIL): Promise<string> {
  const { purchases, vault, sync } = device.stores;
  const recoveryKey = generateRecoveryKey(device.services.cipher);
  await signIn(device, email);
  await purchases.buyTier("personal");
  await vault.createVault({ password: SYNC_PASSWORD, recoveryKey, replacesExisting: false });
  await sync.requestSync();
  return recoveryKey;
}

export async function signInAndUnlock(device: TestDevice, password = SYNC_PASSWORD): Promise<void> {
  await signIn(device);
  await device.stores.vault.unlockVault({ password });
  await device.stores.sync.requestSync();
}

export function getServerNames({ stores }: TestDevice): string[] {
  return omitTombstones(stores.servers.getState())
    .map((server) => server.name)
    .sort();
}
