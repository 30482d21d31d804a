import { once } from "node:events";
import { createServer } from "node:http";
import { WebSocket, WebSocketServer } from "ws";
import { NETWORK_TIMEOUT_MS } from "@/core/async/timeout";
import { createHttpBackend } from "./http-backend";

// Node 20 has no global WebSocket.
globalThis.WebSocket = WebSocket;

let server, backend, api;
beforeEach(async () => {
  server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  backend = createHttpBackend(`http://127.0.0.1:${server.address().port}/`);
  api = backend.createSessionApi("secret-token");
});
afterEach(() => {
  jest.useRealTimers();
  server.close();
  server.closeAllConnections();
});

function replyWith(status, body, headers = {}) {
  server.on("request", (_request, response) => response.writeHead(status, headers).end(body));
}

test("the API's 404 means that there is no vault", async () => {
  replyWith(404, JSON.stringify({ code: "vaultNotFound", message: "no vault" }));

  await expect(api.getVault()).resolves.toBeNull();
});

test.each([200, 401, 404, 502])("an HTML page with status %i counts as unreachable", async (status) => {
  replyWith(status, "<html>Captive portal</html>");

  await expect(api.getVault()).rejects.toMatchObject({ code: "unreachable" });
});

test("a rate limit carries Retry-After", async () => {
  replyWith(429, JSON.stringify({ code: "rateLimited", message: "limit reached" }), { "Retry-After": "90" });

  await expect(backend.requestCode("you@example.com", "en")).rejects.toMatchObject({ retryAfterSeconds: 90 });
});

test("a request without a reply fails after 15 seconds", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "performance"] });
  const request = api.getAccount();
  await once(server, "request");

  jest.advanceTimersByTime(NETWORK_TIMEOUT_MS);

  await expect(request).rejects.toMatchObject({ code: "unreachable" });
});

test("the socket sends the token in its first message and not in its URL", async () => {
  const controller = new AbortController();
  const stream = api.streamEvents(jest.fn(), controller.signal);

  const [socket, request] = await once(new WebSocketServer({ server }), "connection");
  const [message] = await once(socket, "message");
  controller.abort();
  await stream;

  expect(request.url).toBe("/events");
  expect(JSON.parse(message)).toEqual({ type: "authenticate", token: "secret-token" });
});

test("the socket skips an event of an unknown type", async () => {
  const knownEvent = { type: "vaultChanged", vaultVersion: 2 };
  const onEvent = jest.fn();
  new WebSocketServer({ server }).on("connection", (socket) => {
    socket.send(JSON.stringify({ type: "newsPosted" }));
    socket.send(JSON.stringify(knownEvent));
    socket.close();
  });

  await expect(api.streamEvents(onEvent, new AbortController().signal)).rejects.toMatchObject({ code: "unreachable" });
  expect(onEvent.mock.calls).toEqual([[knownEvent]]);
});
