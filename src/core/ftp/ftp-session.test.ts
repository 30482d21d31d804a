import { startScriptedFtpServer } from "@test/support/scripted-ftp-server";
import { waitUntil } from "@test/support/wait-until";
import pDefer from "p-defer";
import { NETWORK_TIMEOUT_MS } from "@/core/async/timeout";
import { readFileContent } from "@/core/remote/file-content";
import { MAX_CONNECTIONS, STALE_AFTER_MS } from "./control-pool";

let server;
let handlers;
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  server = await startScriptedFtpServer();
  handlers = server.handlers;
  handlers.DELE = () => "250 Deleted";
});
afterEach(async () => {
  await server.stop();
  jest.useRealTimers();
});

const neverReply = () => new Promise(() => undefined);
const countCommands = (verb) => server.receivedCommands.filter((command) => command.startsWith(verb)).length;

/** Starts large downloads whose data the server withholds until `finish`. */
function startHeldDownloads(client, downloadCount) {
  const released = pDefer();
  handlers.RETR = ({ sendData }) => released.promise.then(sendData);
  const downloads = Array.from({ length: downloadCount }, () => readFileContent(client, "/a").then(String));
  return {
    finish() {
      released.resolve("a");
      return Promise.all(downloads);
    },
  };
}

describe("logging in", () => {
  test("refuses a password that would inject a command", async () => {
    const login = server.connect({ credential: { password: "a\r\nDELE /b" } });

    await expect(login).rejects.toMatchObject({ code: "login-refused" });
    expect(server.receivedCommands).toEqual([]);
  });

  test("sends no password if the username suffices", async () => {
    handlers.USER = () => "230 Logged in";

    await server.connect();

    expect(countCommands("PASS")).toBe(0);
  });

  test("refuses text that was injected before the TLS handshake", async () => {
    handlers.AUTH = () => "234 Proceed\r\n230-Injected";

    await expect(server.connect({}, { protocol: "ftps" })).rejects.toMatchObject({ code: "protocol-error" });
  });

  test("times out without a greeting", async () => {
    handlers.GREETING = neverReply;
    const login = server.connect().catch((error) => error);
    await waitUntil(() => countCommands("GREETING"));

    await jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS);

    expect(await login).toMatchObject({ code: "unreachable" });
  });
});

describe("further connections", () => {
  let client;
  beforeEach(async () => {
    client = await server.connect();
  });

  test("stay within the limit and leave one for browsing", async () => {
    const downloads = startHeldDownloads(client, 20);
    await waitUntil(() => countCommands("RETR") === MAX_CONNECTIONS - 1);

    await client.list("/");
    await downloads.finish();

    expect(countCommands("GREETING")).toBe(MAX_CONNECTIONS);
  });

  test("are not attempted again after reply 421, and no transfer fails", async () => {
    handlers.GREETING = () => "421 Too many connections";
    await startHeldDownloads(client, 20).finish();
    const attemptCount = countCommands("GREETING");

    expect(await startHeldDownloads(client, 2).finish()).toEqual(["a", "a"]);
    expect(countCommands("GREETING")).toBe(attemptCount);
  });

  test("do not repeat a refused password", async () => {
    handlers.PASS = jest.fn(() => "530 Login incorrect");
    const downloads = startHeldDownloads(client, 20);
    await waitUntil(() => countCommands("USER") === MAX_CONNECTIONS);

    await downloads.finish();

    expect(handlers.PASS).toHaveBeenCalledTimes(1);
  });

  test("are not needed for a ping during a download", async () => {
    handlers.GREETING = neverReply;
    const dataSocket = pDefer();
    handlers.RETR = ({ acceptData }) => acceptData().then(dataSocket.resolve).then(neverReply);
    void Promise.allSettled([readFileContent(client, "/a")]);
    const socket = await dataSocket.promise;

    const ping = client.ping();
    socket.write("a");

    await expect(ping).resolves.toBeUndefined();
  });

  test("are not awaited by a cancelled transfer", async () => {
    handlers.GREETING = neverReply;
    const downloads = startHeldDownloads(client, 1);
    const controller = new AbortController();
    const queuedDownload = readFileContent(client, "/b", { signal: controller.signal });

    controller.abort();

    await expect(queuedDownload).rejects.toMatchObject({ code: "cancelled" });
    await downloads.finish();
  });
});

describe("an idle connection", () => {
  let client;
  let onClose;
  beforeEach(async () => {
    onClose = jest.fn();
    client = await server.connect({ onClose });
  });

  test("that the server closed is replaced unnoticed", async () => {
    await server.disconnectClients("421 Timeout");

    await client.deleteFile("/a");

    expect(onClose).not.toHaveBeenCalled();
  });

  test("that died silently is replaced before a change is sent", async () => {
    handlers.NOOP = neverReply;
    await jest.advanceTimersByTimeAsync(STALE_AFTER_MS);

    const deletion = client.deleteFile("/a");
    await jest.advanceTimersToNextTimerAsync();
    await deletion;

    expect([countCommands("GREETING"), countCommands("DELE")]).toEqual([2, 1]);
  });

  test("whose replacement is refused closes the client with that reason", async () => {
    handlers.PASS = () => "530 Login incorrect";
    await server.disconnectClients("421 Timeout");

    await expect(client.deleteFile("/a")).rejects.toMatchObject({ code: "login-refused" });
    expect(onClose.mock.calls).toMatchObject([[{ code: "login-refused" }]]);
  });
});

describe("the timeout", () => {
  let client;
  beforeEach(async () => {
    client = await server.connect();
  });

  test("ends a transfer that the server never starts", async () => {
    handlers.RETR = neverReply;
    const download = readFileContent(client, "/a").catch((error) => error);
    await waitUntil(() => countCommands("RETR"));

    await jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS);

    expect(await download).toMatchObject({ code: "data-connection-failed" });
  });

  test("ends a download whose data stalls", async () => {
    handlers.RETR = ({ acceptData }) =>
      acceptData()
        .then((socket) => socket.write("a"))
        .then(neverReply);
    const onChunk = jest.fn();
    const download = client.readFile("/a", { offset: 0, onChunk }).catch((error) => error);
    await waitUntil(() => onChunk.mock.calls.length);

    await jest.advanceTimersByTimeAsync(2 * NETWORK_TIMEOUT_MS);

    expect(await download).toMatchObject({ code: "unreachable" });
  });

  test("does not count the time that the consumer takes", async () => {
    handlers.RETR = ({ sendData }) => sendData("a");
    const onChunk = () => jest.advanceTimersByTimeAsync(10 * NETWORK_TIMEOUT_MS);

    await expect(client.readFile("/a", { offset: 0, onChunk })).resolves.toBeUndefined();
  });
});
