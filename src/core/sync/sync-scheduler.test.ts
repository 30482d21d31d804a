import { MemoryApi } from "@test/fakes/memory-backend";
import { createApiDevice, getServerNames, restartDevice, setUpSync, signInAndUnlock } from "@test/support/sync-devices";
import { addServer } from "@test/support/test-device";
import { ApiError } from "@/core/api/api-error";

const MAX_RETRY_DELAY_MS = 30_000;

let api, phone, tablet, serverId;
beforeEach(async () => {
  api = new MemoryApi();
  phone = await createApiDevice(api);
  tablet = await createApiDevice(api);
  serverId = await addServer(phone, { name: "Bakery" });
  await setUpSync(phone);
  await signInAndUnlock(tablet);
  phone.services.backend.requestLog.length = 0;
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

test("a deletion reaches the other device and removes its credential", async () => {
  await phone.stores.servers.deleteServer(serverId);
  await flushPromises();

  expect(getServerNames(tablet)).toEqual([]);
  expect(await tablet.stores.credentials.getCredential(serverId)).toBeNull();
});

test("an edit costs one read and one write", async () => {
  await phone.stores.servers.editServer(serverId, { name: "Renamed" });
  await flushPromises();

  expect(phone.services.backend.requestLog).toEqual(["getVault", "putVault"]);
});

test("connecting to a server causes no request", async () => {
  await phone.stores.servers.recordConnection(serverId);
  await flushPromises();

  expect(phone.services.backend.requestLog).toEqual([]);
});

test("a change stays pending across a restart", async () => {
  phone.services.backend.isReachable = false;
  await addServer(phone, { name: "Studio" });

  const restartedPhone = await restartDevice(phone);
  await flushPromises();

  expect(restartedPhone.stores.sync.getState()).toEqual({ progress: "pending" });
});

test("a pending change is pushed when the API is back", async () => {
  phone.services.backend.isReachable = false;
  await addServer(phone, { name: "Studio" });
  await jest.advanceTimersByTimeAsync(10 * MAX_RETRY_DELAY_MS);

  phone.services.backend.isReachable = true;
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(getServerNames(tablet)).toEqual(["Bakery", "Studio"]);
  expect(phone.stores.sync.getState()).toEqual({ progress: "up-to-date" });
});

test("simultaneous pushes merge after the conflict", async () => {
  await Promise.all([addServer(phone, { name: "Florist" }), addServer(tablet, { name: "Studio" })]);
  await flushPromises();

  expect(getServerNames(phone)).toEqual(["Bakery", "Florist", "Studio"]);
  expect(getServerNames(tablet)).toEqual(["Bakery", "Florist", "Studio"]);
});

test("the socket closes in the background", async () => {
  tablet.services.deviceStatus.setState({ isForeground: false });
  await flushPromises();

  expect(api.sockets.size).toBe(1);
});

test("returning to the foreground fetches the changes made meanwhile", async () => {
  tablet.services.deviceStatus.setState({ isForeground: false });
  await addServer(phone, { name: "Studio" });
  await flushPromises();

  tablet.services.deviceStatus.setState({ isForeground: true });
  await flushPromises();

  expect(getServerNames(tablet)).toEqual(["Bakery", "Studio"]);
});

test("a dropped socket reconnects and fetches the change that it missed", async () => {
  for (const socket of api.sockets) socket.close(new ApiError("unreachable", "closeCode=1006"));
  await flushPromises();
  await addServer(phone, { name: "Studio" });

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(getServerNames(tablet)).toEqual(["Bakery", "Studio"]);
});
