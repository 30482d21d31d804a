import { MemoryFileSystem } from "@test/fakes/memory-file-system";
import { createMemoryRemoteClient } from "@test/fakes/memory-remote-client";
import { createConnectionPool } from "./connection-pool";
import { RemoteError } from "./remote-error";

let openClient;
let pool;
beforeEach(() => {
  openClient = jest.fn(async (_serverId, onClose) => createMemoryRemoteClient(new MemoryFileSystem(), onClose));
  pool = createConnectionPool(openClient);
});
afterEach(() => jest.useRealTimers());

async function connectAndDropSilently() {
  const client = createMemoryRemoteClient(new MemoryFileSystem());
  openClient.mockResolvedValueOnce(client);
  await pool.getClient("a");
  await client.close();
}

test("concurrent callers share one connection", async () => {
  await Promise.all([pool.getClient("a"), pool.getClient("a")]);

  expect(openClient).toHaveBeenCalledTimes(1);
});

test("reconnects after the connection closed", async () => {
  const firstClient = await pool.getClient("a");
  await firstClient.close();

  expect(await pool.getClient("a")).not.toBe(firstClient);
});

test("repeats an idempotent operation when the connection had dropped unnoticed", async () => {
  await connectAndDropSilently();

  expect(await pool.runIdempotent("a", (client) => client.list("/"))).toEqual([]);
});

test("replaces a connection that had dropped unnoticed before a change is sent", async () => {
  await connectAndDropSilently();

  const client = await pool.getVerifiedClient("a");

  await expect(client.createDirectory("/www")).resolves.toBeUndefined();
});

test("does not repeat a refused login", async () => {
  openClient.mockRejectedValueOnce(new RemoteError("login-refused"));
  await Promise.allSettled([pool.getClient("a")]);

  await expect(pool.getClient("a")).rejects.toMatchObject({ code: "login-refused" });
  expect(openClient).toHaveBeenCalledTimes(1);
});

test("repeats a refused login after allowRetry", async () => {
  openClient.mockRejectedValueOnce(new RemoteError("login-refused"));
  await Promise.allSettled([pool.getClient("a")]);

  pool.allowRetry("a");
  await pool.getClient("a");

  expect(pool.getState().a).toBe("connected");
});

test("a probe closes a connection that does not answer", async () => {
  jest.useFakeTimers();
  const client = await pool.getClient("a");
  client.ping = () => new Promise(() => undefined);

  await Promise.all([pool.probeConnections(), jest.runAllTimersAsync()]);

  expect(pool.getState().a).toBe("disconnected");
});

test("discards a connection that completes after disconnect", async () => {
  const connecting = pool.getClient("a");

  await pool.disconnect("a");

  await expect(connecting).rejects.toMatchObject({ code: "connection-lost" });
});

test("does not reconnect after a connection closed because a later login was refused", async () => {
  await pool.getClient("a");
  const [, onClose] = openClient.mock.calls[0];

  onClose(new RemoteError("login-refused"));

  await expect(pool.getClient("a")).rejects.toMatchObject({ code: "login-refused" });
});
