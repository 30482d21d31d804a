import { once } from "node:events";
import net from "node:net";
import { text } from "node:stream/consumers";
import { createPhoneSockets } from "@test/support/phone-sockets";

const HOST = "127.0.0.1";

describe.each(["android", "ios"])("on %s", (platform) => {
  let phone;
  let server;
  let abortController;
  beforeEach(async () => {
    phone = createPhoneSockets(platform);
    abortController = new AbortController();
    server = net.createServer().listen({ host: HOST, port: 0, signal: abortController.signal });
    await once(server, "listening");
  });
  afterEach(() => abortController.abort());

  async function connectPair() {
    const connecting = phone.sockets.connect(HOST, server.address().port, abortController.signal);
    const [socket, [peer]] = await Promise.all([connecting, once(server, "connection")]);
    return { socket, peer };
  }

  async function readText(socket) {
    const chunk = await socket.read();
    return chunk ? Buffer.from(chunk) + (await readText(socket)) : "";
  }

  test("delivers all data before the end of the stream", async () => {
    const { socket, peer } = await connectPair();
    await once(peer.end("hello"), "finish");

    expect(await readText(socket)).toBe("hello");
  });

  test("end delivers what was written", async () => {
    const { socket, peer } = await connectPair();

    for (const part of ["hel", "", "lo"]) await socket.write(Buffer.from(part));
    socket.end();

    expect(await text(peer)).toBe("hello");
  });

  test("a refused connection is unreachable and leaves nothing open", async () => {
    const { port } = server.address();
    await once(server.close(), "close");

    await expect(phone.sockets.connect(HOST, port, abortController.signal)).rejects.toMatchObject({
      code: "unreachable",
    });
    expect(phone.getOpenIds()).toEqual([]);
  });

  test("a reset is not the end of the stream", async () => {
    const { socket, peer } = await connectPair();

    peer.resetAndDestroy();

    await expect(socket.read()).rejects.toMatchObject({ code: "connection-lost" });
  });

  test.each([
    ["read", undefined],
    ["write", Buffer.from("a")],
    ["startTls", { hostname: "localhost" }],
  ])("%s does not reach the native module after destroy", async (method, argument) => {
    const { socket } = await connectPair();

    socket.destroy();

    await expect(socket[method](argument)).rejects.toMatchObject({ code: "connection-lost" });
  });

  test("a connection that is aborted at once is closed natively", async () => {
    const connectController = new AbortController();
    const closed = new Promise((resolve) => phone.module.events.on("close", resolve));
    const connecting = phone.sockets.connect(HOST, server.address().port, connectController.signal);

    connectController.abort();
    await Promise.allSettled([connecting, closed]);

    expect(phone.getOpenIds()).toEqual([]);
  });

  test("a peer without TLS fails the handshake", async () => {
    const { socket, peer } = await connectPair();
    peer.once("data", () => peer.end("500 Unknown command\r\n"));

    await expect(socket.startTls({ hostname: "localhost" })).rejects.toMatchObject({ code: "tls-failed" });
  });

  test("a listener accepts its peer", async () => {
    const listener = await phone.sockets.listen(HOST, HOST, abortController.signal);

    net.connect(listener.port, HOST).end("hello");

    expect(await readText(await listener.accepted)).toBe("hello");
  });

  test("a listener drops a connection from another address", async () => {
    const listener = await phone.sockets.listen(HOST, "127.0.0.9", abortController.signal);

    await once(net.connect(listener.port, HOST), "close");
    abortController.abort();

    await expect(listener.accepted).rejects.toMatchObject({ code: "data-connection-failed" });
  });

  test("a listener yields an empty stream for a connection that closed before it was reported", async () => {
    const listening = once(phone.module.events, "listening");
    const listener = await phone.sockets.listen(HOST, HOST, abortController.signal);
    const [{ id }] = await listening;

    phone.module.events.emit("end", { id });

    expect(await readText(await listener.accepted)).toBe("");
  });
});
