/** An ordered byte stream. Pending and later calls reject with "connection-lost" once it fails or is destroyed. */
export interface ByteStream {
  /** Resolves with the next bytes, or null at the end of the stream. Only one read can be pending. */
  read(): Promise<Uint8Array | null>;
  /** Resolves when the transport has accepted `bytes`. */
  write(bytes: Uint8Array): Promise<void>;
  /** Closes the stream without flushing. Idempotent. */
  destroy(): void;
}

/** A TCP connection with Nagle's algorithm disabled. */
export interface Socket extends ByteStream {
  readonly localAddress: string;
  readonly remoteAddress: string;
}

export interface SocketFactory {
  /** Rejects with "unreachable". There is no timeout; aborting `signal` destroys the socket, also after it connected. */
  connect(host: string, port: number, signal: AbortSignal): Promise<Socket>;
}
