import { createFakeServices } from "@test/fakes/fake-services";
import { createMemoryStorage } from "@test/fakes/memory-storage";
import fixture from "@test/fixtures/device-storage/format-1.json";
import { waitUntil } from "@test/support/wait-until";
import { loadBaseStores } from "./base-stores";

const SERVER_ID = "0b9d3f0e-6c1a-4f57-9a53-2f6f0c1d7e21";
const OTHER_IDENTITY = { keyType: "ssh-rsa", fingerprintSha256: "b2".repeat(32) };

let services;
let stores;
beforeEach(async () => {
  services = {
    ...(await createFakeServices()),
    storage: createMemoryStorage(fixture.storage),
    secureStorage: createMemoryStorage(fixture.secureStorage),
  };
  stores = await loadBaseStores(services);
});

async function connectAndAnswerTrustPrompt(isTrusted) {
  const connecting = stores.connections.getClient(SERVER_ID);
  await waitUntil(() => stores.loginPrompts.trust.getState().length > 0);
  stores.loginPrompts.trust.getState()[0].respond(isTrusted);
  return connecting;
}

describe("device storage of format 1", () => {
  test("opens its server", () => {
    expect(stores.servers.getServer(SERVER_ID)).toMatchObject({
      name: "Production",
      port: 2222,
      bookmarks: ["/srv/caf\udce9"],
    });
  });

  test("opens its settings", () => {
    expect(stores.settings.getState()).toMatchObject({ appearance: "dark", sortKey: "size" });
  });

  test("connects with its credential and known host", async () => {
    await stores.connections.getClient(SERVER_ID);

    expect(stores.connections.getState()[SERVER_ID]).toBe("connected");
  });
});

test("a host key of another type counts as changed and receives no login", async () => {
  services.host.identity = OTHER_IDENTITY;

  await expect(connectAndAnswerTrustPrompt(false)).rejects.toMatchObject({ code: "host-identity-changed" });
  expect(services.host.loginAttemptCount).toBe(0);
});

test("trusting a changed host key removes the old one", async () => {
  services.host.identity = OTHER_IDENTITY;

  await connectAndAnswerTrustPrompt(true);

  expect(stores.knownHosts.getState()).toMatchObject([OTHER_IDENTITY]);
});

test("trusting a changed certificate that the system accepts leaves no pin", async () => {
  services.host.identity = { ...OTHER_IDENTITY, keyType: "x509", isTrustedBySystem: true };

  await connectAndAnswerTrustPrompt(true);

  expect(stores.knownHosts.getTrustedHost(stores.servers.getServer(SERVER_ID))).toBeUndefined();
});

test("editing the host closes the server's connection", async () => {
  await stores.connections.getClient(SERVER_ID);

  await stores.servers.editServer(SERVER_ID, { host: "web2.example.com" });

  expect(stores.connections.getState()[SERVER_ID]).toBe("disconnected");
});

test("correcting the password permits a login after a refusal", async () => {
  services.host.password = "rotated";
  await Promise.allSettled([stores.connections.getClient(SERVER_ID)]);

  await stores.servers.editServer(SERVER_ID, {}, { password: "rotated" });

  await expect(stores.connections.getClient(SERVER_ID)).resolves.toBeDefined();
});

test("returning to the foreground replaces a connection that died in the background", async () => {
  const staleClient = await stores.connections.getClient(SERVER_ID);
  services.deviceStatus.setState({ isForeground: false });
  staleClient.ping = () => Promise.reject(new Error("Connection reset"));

  services.deviceStatus.setState({ isForeground: true });
  await waitUntil(() => stores.connections.getState()[SERVER_ID] === "disconnected");

  expect(await stores.connections.getClient(SERVER_ID)).not.toBe(staleClient);
});

test("editing the host evicts the server's cached listings", async () => {
  await stores.directories.refresh(SERVER_ID, "/home");

  await stores.servers.editServer(SERVER_ID, { host: "web2.example.com" });

  expect(stores.directories.getState().size).toBe(0);
});

test("a connected server disconnects when older servers push it over the limit", async () => {
  await stores.connections.getClient(SERVER_ID);
  const createOlderServer = () => ({ ...stores.servers.getServer(SERVER_ID), id: crypto.randomUUID(), createdAt: 1 });

  await stores.servers.update((servers) => [...servers, createOlderServer(), createOlderServer()]);

  expect(stores.connections.getState()[SERVER_ID]).toBe("disconnected");
});
