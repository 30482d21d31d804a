import { constants } from "node:crypto";
import { once } from "node:events";
import net from "node:net";
import tls from "node:tls";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import { RemoteError } from "@/core/remote/remote-error";
import { type Socket, type SocketFactory, type TlsOptions, UntrustedCertificateError } from "@/core/remote/socket";

// With the default of 16 KiB, Node pauses the socket after each TLS record. Its type definitions omit this option.
const TLS_BUFFER_OPTIONS = { highWaterMark: 1024 * 1024 };

class NodeSocket implements Socket {
  readonly localAddress: string;
  readonly remoteAddress: string;
  private readonly secureContext: tls.SecureContext;
  private stream: net.Socket;
  private tlsSession?: Buffer;
  private notifyReader?: () => void;

  constructor(stream: net.Socket, secureContext: tls.SecureContext) {
    this.localAddress = stream.localAddress ?? "";
    this.remoteAddress = stream.remoteAddress ?? "";
    this.secureContext = secureContext;
    this.stream = this.observeStream(stream);
  }

  async read(): Promise<Uint8Array | null> {
    while (!this.stream.readableEnded) {
      if (this.stream.destroyed) throw this.createLostError();
      const chunk: Buffer | null = this.stream.read();
      if (chunk) return chunk;
      await new Promise<void>((resolve) => {
        this.notifyReader = resolve;
      });
    }
    return null;
  }

  write(bytes: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      this.stream.write(bytes, (error) => (error ? reject(this.createLostError()) : resolve()));
    });
  }

  async startTls({ hostname, pinnedSha256, sessionOwner }: TlsOptions): Promise<void> {
    if (this.stream.destroyed) throw this.createLostError();
    const stream = tls.connect({
      socket: this.stream,
      secureContext: this.secureContext,
      ...TLS_BUFFER_OPTIONS,
      host: hostname,
      servername: net.isIP(hostname) ? undefined : hostname,
      session: sessionOwner instanceof NodeSocket ? sessionOwner.tlsSession : undefined,
      // The verdict is checked below, where the pin can override it.
      rejectUnauthorized: false,
    });
    this.stream = this.observeStream(stream);
    await new Promise((resolve, reject) => {
      stream.on("secureConnect", resolve);
      stream.on("error", (error) => reject(new RemoteError("tls-failed", { details: error.message })));
      stream.on("close", () => reject(new RemoteError("tls-failed")));
    });

    const fingerprintSha256 = stream.getPeerCertificate().fingerprint256?.replaceAll(":", "").toLowerCase() ?? "";
    const isTrusted = pinnedSha256 ? fingerprintSha256 === pinnedSha256 : stream.authorized;
    if (!stream.isSessionReused() && !isTrusted) {
      stream.destroy();
      throw new UntrustedCertificateError(fingerprintSha256);
    }
    this.tlsSession = stream.getSession();
  }

  end(): void {
    // Node drops the TLS close_notify if the handshake's last write has not completed, which takes one loop iteration.
    setImmediate(() => this.stream.end());
  }

  destroy(): void {
    this.stream.destroy();
  }

  private observeStream(stream: net.Socket): net.Socket {
    for (const eventName of ["readable", "end", "close"]) stream.on(eventName, () => this.notifyReader?.());
    // A TLS alert emits "error" without destroying the stream.
    return stream.on("error", (error) => stream.destroy(error));
  }

  private createLostError(): RemoteError {
    return new RemoteError("connection-lost", { details: this.stream.errored?.message });
  }
}

/** `rootCertificate` (PEM) replaces the system's trusted roots. */
export function createNodeSockets(rootCertificate?: string): SocketFactory {
  // Like the phone: TLS 1.2 only, and resumption by session id.
  const secureContext = tls.createSecureContext({
    ca: rootCertificate,
    minVersion: "TLSv1.2",
    maxVersion: "TLSv1.2",
    secureOptions: constants.SSL_OP_NO_TICKET,
  });

  return {
    connect: (host, port, signal) =>
      new Promise((resolve, reject) => {
        const stream = net.connect({ host, port, signal, noDelay: true });
        stream.on("connect", () => resolve(new NodeSocket(stream, secureContext)));
        stream.on("error", (error) => reject(new RemoteError("unreachable", { details: error.message })));
      }),
    async listen(localAddress, peerAddress, signal) {
      const server = net.createServer({ noDelay: true }).listen({ host: localAddress, port: 0, signal });
      const accepted = new Promise<Socket>((resolve, reject) => {
        signal.addEventListener("abort", () => reject(new RemoteError("connection-lost")));
        server.on("connection", (stream) => {
          signal.addEventListener("abort", () => stream.destroy());
          if (stream.remoteAddress === peerAddress) resolve(new NodeSocket(stream, secureContext));
          else stream.destroy();
        });
      });
      ignoreRejection(accepted);
      await once(server, "listening", { signal });
      return { port: (server.address() as net.AddressInfo).port, accepted };
    },
  };
}

export const nodeSockets = createNodeSockets();
