import { once } from "node:events";
import net from "node:net";
import { createLinkShaper, type LinkShape, type LinkShaper } from "./link-shaper";

/** "upload" is from the client to the server. */
export type LinkDirection = "upload" | "download";
export type LinkFault = "cut" | "stall" | "refuse";

export interface LinkProxyOptions extends LinkShape {
  /** The server's port on 127.0.0.1. */
  targetPort: number;
  /**
   * FTP's passive ports. The client learns them inside TLS, so the proxy listens on the same numbers at another
   * loopback address.
   */
  dataPorts?: number[];
}

/** A loopback TCP proxy that behaves like a bad mobile link. */
export interface LinkProxy {
  host: string;
  port: number;
  /** Closes the open connections. New ones work. */
  cut(): void;
  /** Silences the open connections for good; neither end learns that the other has closed. New ones work. */
  stall(): void;
  /** Closes the open connections, and each new one until `restore`. */
  refuse(): void;
  /** Accepts connections again, closes the stalled ones and disarms `failAfter`. */
  restore(): void;
  /** Applies `fault` after exactly `byteCount` more bytes in `direction`, and resolves then. */
  failAfter(direction: LinkDirection, byteCount: number, fault: LinkFault): Promise<void>;
  /** Returns the bytes forwarded since the proxy started. */
  getByteCount(direction: LinkDirection): number;
  close(): Promise<void>;
}

interface Connection {
  sockets: net.Socket[];
  isStalled: boolean;
}

const TARGET_HOST = "127.0.0.1";
export const DATA_PROXY_HOST = "127.0.0.2";

export async function startLinkProxy({ targetPort, dataPorts = [], ...shape }: LinkProxyOptions): Promise<LinkProxy> {
  const host = dataPorts.length > 0 ? DATA_PROXY_HOST : TARGET_HOST;
  const connections = new Set<Connection>();
  const byteCounts = { upload: 0, download: 0 };
  const shapers: Record<LinkDirection, LinkShaper> = {
    // In a TCP handshake, the client can send after one round trip and the server half of one later.
    upload: createLinkShaper(shape, 1),
    download: createLinkShaper(shape, 1.5),
  };
  let armedFault: { direction: LinkDirection; atByteCount: number; apply: () => void } | undefined;
  let isRefusing = false;

  function closeConnection(connection: Connection): void {
    connections.delete(connection);
    for (const socket of connection.sockets) socket.destroy();
  }

  const faults: Record<LinkFault, () => void> = {
    cut: () => connections.forEach(closeConnection),
    stall() {
      for (const connection of connections) connection.isStalled = true;
    },
    refuse() {
      isRefusing = true;
      faults.cut();
    },
  };

  function forwardDirection(
    connection: Connection,
    source: net.Socket,
    destination: net.Socket,
    direction: LinkDirection,
  ): void {
    shapers[direction].attach(source, destination, {
      onData(chunk) {
        if (connection.isStalled || destination.destroyed) return;
        const fault = armedFault?.direction === direction ? armedFault : undefined;
        const forwardedChunk = fault ? chunk.subarray(0, fault.atByteCount - byteCounts[direction]) : chunk;
        byteCounts[direction] += forwardedChunk.length;
        destination.write(forwardedChunk);
        if (fault?.atByteCount === byteCounts[direction]) fault.apply();
      },
      onEnd() {
        if (!connection.isStalled) destination.end();
      },
      onClose() {
        if (connection.isStalled) return;
        if (destination.destroyed) connections.delete(connection);
        else destination.destroySoon();
      },
    });
  }

  async function listen(port: number, serverPort: number): Promise<net.Server> {
    const socketOptions = { allowHalfOpen: true, noDelay: true };
    const listener = net.createServer(socketOptions, (clientSocket) => {
      if (isRefusing) return void clientSocket.resetAndDestroy();
      const serverSocket = net.connect({ ...socketOptions, host: TARGET_HOST, port: serverPort });
      const connection = { sockets: [clientSocket, serverSocket], isStalled: false };
      connections.add(connection);
      forwardDirection(connection, clientSocket, serverSocket, "upload");
      forwardDirection(connection, serverSocket, clientSocket, "download");
    });
    await once(listener.listen(port, host), "listening");
    return listener;
  }

  const listeners = await Promise.all([listen(0, targetPort), ...dataPorts.map((port) => listen(port, port))]);

  return {
    ...faults,
    host,
    port: (listeners[0].address() as net.AddressInfo).port,
    restore() {
      isRefusing = false;
      armedFault = undefined;
      for (const connection of connections) if (connection.isStalled) closeConnection(connection);
    },
    failAfter: (direction, byteCount, fault) =>
      new Promise((resolve) => {
        function apply(): void {
          armedFault = undefined;
          faults[fault]();
          resolve();
        }
        armedFault = { direction, atByteCount: byteCounts[direction] + byteCount, apply };
      }),
    getByteCount: (direction) => byteCounts[direction],
    async close() {
      faults.refuse();
      await Promise.all(listeners.map((listener) => once(listener.close(), "close")));
    },
  };
}
