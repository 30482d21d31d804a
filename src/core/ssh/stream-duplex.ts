import { Duplex } from "readable-stream";
import { toBuffer } from "@/core/encoding/buffer";
import { RemoteError } from "@/core/remote/remote-error";
import type { ByteStream } from "@/core/remote/socket";

/** Adapts `stream` for ssh2, which drops writes unless its socket is a Duplex. Calls `onReceive` for each read. */
export function createStreamDuplex(stream: ByteStream, onReceive: (bytes: Buffer) => void): Duplex {
  async function forwardRead(): Promise<void> {
    const bytes = await stream.read();
    // "end" would not be emitted while ssh2 has paused the Duplex for a host key prompt.
    if (!bytes) throw new RemoteError("connection-lost", { details: "The server closed the connection" });
    const buffer = toBuffer(bytes);
    onReceive(buffer);
    duplex.push(buffer);
  }

  const duplex: Duplex = new Duplex({
    read() {
      forwardRead().catch((error: Error) => duplex.destroy(error));
    },
    writev(writes, callback) {
      stream.write(Buffer.concat(Array.from(writes, ({ chunk }) => chunk))).then(() => callback(), callback);
    },
    destroy(error, callback) {
      stream.destroy();
      callback(error);
    },
  });
  return duplex;
}
