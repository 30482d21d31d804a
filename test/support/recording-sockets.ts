import { toBuffer } from "@/core/encoding/buffer";
import type { SocketFactory } from "@/core/remote/socket";

export interface SocketRecording {
  sockets: SocketFactory;
  /** Counts the writes that start with the four-letter FTP `verb`, also inside TLS. */
  countCommands(verb: string): number;
}

export function recordSockets(sockets: SocketFactory): SocketRecording {
  const verbs: string[] = [];
  return {
    countCommands: (verb) => verbs.filter((other) => other === verb).length,
    sockets: {
      ...sockets,
      async connect(...args) {
        const socket = await sockets.connect(...args);
        const write = socket.write.bind(socket);
        socket.write = (bytes) => {
          verbs.push(toBuffer(bytes).toString("latin1", 0, 4));
          return write(bytes);
        };
        return socket;
      },
    },
  };
}
