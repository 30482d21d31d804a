import pDefer from "p-defer";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import { RemoteError } from "@/core/remote/remote-error";
import type { Socket, SocketListener } from "@/core/remote/socket";
import { NativeSocket } from "./native-socket";
import type { SocketAddresses, TcpBridge } from "./tcp-module";

/** Stands for a connection that its peer closed without sending anything. */
function createEndedSocket(addresses: SocketAddresses): Socket {
  const rejectAsLost = (): Promise<never> => Promise.reject(new RemoteError("connection-lost"));
  const ignoreCall = (): void => undefined;
  return {
    ...addresses,
    read: async () => null,
    write: rejectAsLost,
    startTls: rejectAsLost,
    end: ignoreCall,
    destroy: ignoreCall,
  };
}

/** Listens on `addresses.localAddress` for a connection from `addresses.remoteAddress`. */
export function openNativeListener(
  bridge: TcpBridge,
  id: number,
  addresses: SocketAddresses,
  signal: AbortSignal,
): Promise<SocketListener> {
  const listener = pDefer<SocketListener>();
  const accepted = pDefer<Socket>();
  let isListening = false;
  ignoreRejection(accepted.promise);

  function closeListener(details?: string): void {
    if (!bridge.listeners.delete(id)) return;
    if (isListening) bridge.module.close(id);
    const error = new RemoteError("data-connection-failed", { details });
    listener.reject(error);
    accepted.reject(error);
  }

  function acceptConnection(socketId: number, socketAddresses: SocketAddresses): void {
    const socket = new NativeSocket(bridge, socketId);
    socket.handleConnected(socketAddresses);
    signal.addEventListener("abort", () => socket.destroy());
    if (socket.remoteAddress === addresses.remoteAddress) accepted.resolve(socket);
    else socket.destroy();
  }

  bridge.listeners.set(id, (event) => {
    switch (event.type) {
      case "listening":
        isListening = true;
        listener.resolve({ port: event.connection.localPort, accepted: accepted.promise });
        break;
      case "connection":
        acceptConnection(event.info.id, event.info.connection);
        break;
      case "end":
        // On iOS, the connection of an empty file or listing can close before it has been reported.
        accepted.resolve(createEndedSocket(addresses));
        break;
      case "error":
        closeListener(event.error ?? undefined);
        break;
    }
  });
  signal.addEventListener("abort", () => closeListener());
  bridge.module.listen(id, { host: addresses.localAddress, port: 0, manualRead: true });
  return listener.promise;
}
