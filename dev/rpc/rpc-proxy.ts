// A browser has no TCP, so the preview calls the real protocol code in this process over a WebSocket.
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import type { IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { type WebSocket, WebSocketServer } from "ws";
import type { ConnectOptions } from "@/core/remote/connect-options";
import type { RemoteClient } from "@/core/remote/remote-client";
import { connectRemote, keys } from "../node/node-services";
import { createRpcPeer } from "./rpc-peer";

export interface RpcProxy {
  url: string;
  /** Sent as the WebSocket subprotocol. */
  token: string;
  stop(): void;
}

function servePreview(socket: WebSocket): void {
  const closed = new Promise((resolve) => socket.once("close", resolve));
  async function connectUntilClosed(options: ConnectOptions): Promise<RemoteClient> {
    const client = await connectRemote(options);
    void closed.then(() => client.close());
    return client;
  }
  socket.on("error", () => socket.terminate());
  createRpcPeer(socket, { connectRemote: connectUntilClosed, keys });
}

/** Listens on a free loopback port, and accepts only `previewOrigin` with a token that is new for each call. */
export async function startRpcProxy(previewOrigin: string): Promise<RpcProxy> {
  const token = randomUUID();
  const server = new WebSocketServer({
    host: "127.0.0.1",
    port: 0,
    verifyClient: ({ req }: { req: IncomingMessage }) =>
      req.headers.origin === previewOrigin && req.headers["sec-websocket-protocol"] === token,
  });
  server.on("connection", servePreview);
  await once(server, "listening");

  return {
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
    token,
    stop() {
      for (const socket of server.clients) socket.terminate();
      server.close();
    },
  };
}
