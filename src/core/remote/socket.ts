import { RemoteError } from "./remote-error";

/** An ordered byte stream. Pending and later calls reject with "connection-lost" once it fails or is destroyed. */
export interface ByteStream {
  /** Resolves with the next bytes, or null at the end of the stream. Only one read can be pending. */
  read(): Promise<Uint8Array | null>;
  /** Resolves when the transport has accepted `bytes`. */
  write(bytes: Uint8Array): Promise<void>;
  /** Closes the stream without flushing. Idempotent. */
  destroy(): void;
}

export interface TlsOptions {
  /** The name that the certificate must be valid for. It is also sent as SNI. */
  hostname: string;
  /** The lowercase hexadecimal SHA-256 of the only certificate to accept. It replaces the system's checks. */
  pinnedSha256?: string;
  /** The socket whose TLS session to resume. */
  sessionOwner?: Socket;
}

/** The certificate is not the pinned one or, without a pin, the system rejects its chain or its hostname. */
export class UntrustedCertificateError extends RemoteError {
  readonly fingerprintSha256: string;

  constructor(fingerprintSha256: string) {
    super("tls-failed", { details: `Untrusted certificate with SHA-256 ${fingerprintSha256}` });
    this.fingerprintSha256 = fingerprintSha256;
  }
}

/** A TCP connection with Nagle's algorithm disabled. */
export interface Socket extends ByteStream {
  readonly localAddress: string;
  readonly remoteAddress: string;
  /** Upgrades to TLS 1.2. No read may be pending. Rejects with "tls-failed", which can be UntrustedCertificateError. */
  startTls(options: TlsOptions): Promise<void>;
  /** Ends the stream after the bytes written so far. No write may be pending, and no read or write may follow. */
  end(): void;
}

export interface SocketListener {
  readonly port: number;
  /** The first connection from the expected peer. It does not support `startTls`. */
  readonly accepted: Promise<Socket>;
}

/** There are no timeouts. Aborting `signal` rejects what is pending and destroys what was opened. */
export interface SocketFactory {
  /** Rejects with "unreachable". */
  connect(host: string, port: number, signal: AbortSignal): Promise<Socket>;
  /** Listens on a free port of `localAddress`, and drops connections that do not come from `peerAddress`. */
  listen(localAddress: string, peerAddress: string, signal: AbortSignal): Promise<SocketListener>;
}
