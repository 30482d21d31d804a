import type { ClientChannel } from "ssh2";
import { toBuffer } from "@/core/encoding/buffer";
import { RemoteError } from "@/core/remote/remote-error";
import type { ByteStream } from "@/core/remote/socket";
import type { HostAddress } from "@/core/servers/known-hosts";
import type { SshConnection } from "./ssh-connection";

/** RFC 4254, section 5.1. */
const SSH_OPEN_CONNECT_FAILED = 2;

function toForwardingError(error: Error & { reason?: number }): RemoteError {
  const code = error.reason === SSH_OPEN_CONNECT_FAILED ? "unreachable" : "forwarding-refused";
  return new RemoteError(code, { details: error.message });
}

/** Opens a TCP connection from the jump host to `address`. Destroying the stream closes `jumpConnection`. */
export async function openForwardedStream(jumpConnection: SshConnection, address: HostAddress): Promise<ByteStream> {
  const channel = await jumpConnection.request<ClientChannel>(
    (callback) => jumpConnection.client.forwardOut("127.0.0.1", 0, address.host, address.port, callback),
    toForwardingError,
  );
  channel.on("error", () => jumpConnection.close());
  channel.on("end", () => jumpConnection.close());

  return {
    read: () =>
      jumpConnection.request<Uint8Array>((callback) => {
        channel.once("data", (chunk: Buffer) => {
          channel.pause();
          callback(null, chunk);
        });
        channel.resume();
      }),
    write: (bytes) => jumpConnection.request((callback) => channel.write(toBuffer(bytes), callback)),
    destroy: () => jumpConnection.close(),
  };
}
