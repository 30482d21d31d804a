import net from "node:net";
import { RemoteError } from "@/core/remote/remote-error";
import type { Socket, SocketFactory } from "@/core/remote/socket";

function wrapSocket(socket: net.Socket): Socket {
  let notifyReader: (() => void) | undefined;
  const createLostError = (): RemoteError => new RemoteError("connection-lost", { details: socket.errored?.message });
  for (const eventName of ["readable", "end", "close"]) socket.on(eventName, () => notifyReader?.());

  return {
    localAddress: socket.localAddress ?? "",
    remoteAddress: socket.remoteAddress ?? "",
    async read() {
      while (!socket.readableEnded) {
        if (socket.destroyed) throw createLostError();
        const chunk: Buffer | null = socket.read();
        if (chunk) return chunk;
        await new Promise<void>((resolve) => {
          notifyReader = resolve;
        });
      }
      return null;
    },
    write: (bytes) =>
      new Promise((resolve, reject) => socket.write(bytes, (error) => (error ? reject(createLostError()) : resolve()))),
    destroy: () => socket.destroy(),
  };
}

export const nodeSockets: SocketFactory = {
  connect: (host, port, signal) =>
    new Promise((resolve, reject) => {
      const socket = net.connect({ host, port, signal, noDelay: true }, () => resolve(wrapSocket(socket)));
      socket.on("error", (error) => reject(new RemoteError("unreachable", { details: error.message })));
    }),
};
