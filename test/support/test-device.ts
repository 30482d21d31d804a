import { DEFAULT_SERVER_SETTINGS, type ServerSettings } from "@/core/servers/server";
import { getStores, type Stores } from "@/stores/stores";
import { createFakeServices, type FakeServices } from "../fakes/fake-services";

export interface TestDevice {
  services: FakeServices;
  stores: Stores;
}

export async function createTestDevice(): Promise<TestDevice> {
  const services = await createFakeServices();
  return { services, stores: await getStores(services) };
}

/** Saves a server for the device's in-memory host and returns its id. Its host key is not trusted yet. */
export function addServer({ services, stores }: TestDevice, overrides: Partial<ServerSettings> = {}): Promise<string> {
  const settings = { ...DEFAULT_SERVER_SETTINGS, name: "Production", host: "web1.example.com", username: "deploy" };
  return stores.servers.addServer({ ...settings, ...overrides }, { password: services.host.password });
}

export async function addTrustedServer(device: TestDevice, overrides: Partial<ServerSettings> = {}): Promise<string> {
  const serverId = await addServer(device, overrides);
  await device.stores.knownHosts.trustHost(device.stores.servers.getServer(serverId), device.services.host.identity);
  return serverId;
}
