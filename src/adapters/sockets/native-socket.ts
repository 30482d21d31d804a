import pDefer, { type DeferredPromise } from "p-defer";
import { fromByteArray, toByteArray } from "react-native-quick-base64";
import { RemoteError, type RemoteErrorCode } from "@/core/remote/remote-error";
import { type Socket, type TlsOptions, UntrustedCertificateError } from "@/core/remote/socket";
import type { SocketAddresses, TcpBridge, TcpEvent } from "./tcp-module";

// "CERT_UNTRUSTED:" and 64 hexadecimal digits
const UNTRUSTED_CERTIFICATE = /CERT_UNTRUSTED:([\da-f]{64})/;

export class NativeSocket implements Socket {
  localAddress = "";
  remoteAddress = "";
  private readonly bridge: TcpBridge;
  private readonly id: number;
  /** Not a secret. Ids restart when JavaScript reloads, whereas the native session cache stays. */
  private readonly sessionKey = Math.random().toString(36);
  private readonly pendingWrites = new Map<number, DeferredPromise<void>>();
  private pendingConnect?: DeferredPromise<void>;
  private pendingRead?: DeferredPromise<Uint8Array | null>;
  private nextMessageId = 0;
  private hasEnded = false;
  /** What a failure means in the current phase. */
  private failureCode: RemoteErrorCode = "unreachable";
  private failure?: RemoteError;

  constructor(bridge: TcpBridge, id: number) {
    this.bridge = bridge;
    this.id = id;
    bridge.listeners.set(id, (event) => this.handleEvent(event));
  }

  connect(host: string, port: number): Promise<void> {
    this.pendingConnect = pDefer();
    this.bridge.module.connect(this.id, host, port, { manualRead: true });
    return this.pendingConnect.promise;
  }

  handleConnected({ localAddress, remoteAddress }: SocketAddresses): void {
    this.localAddress = localAddress;
    this.remoteAddress = remoteAddress;
    this.failureCode = "connection-lost";
    this.bridge.module.setNoDelay(this.id, true);
    this.pendingConnect?.resolve();
  }

  async startTls({ hostname, pinnedSha256 = "", sessionOwner }: TlsOptions): Promise<void> {
    if (this.failure) throw this.failure;
    const owner = sessionOwner instanceof NativeSocket ? sessionOwner : this;
    this.failureCode = "tls-failed";
    this.pendingConnect = pDefer();
    this.bridge.module.startTLS(this.id, {
      servername: hostname,
      pinnedSha256,
      sessionOwnerId: owner.id,
      sessionKey: owner.sessionKey,
    });
    return this.pendingConnect.promise;
  }

  async read(): Promise<Uint8Array | null> {
    if (this.hasEnded) return null;
    if (this.failure) throw this.failure;
    this.pendingRead = pDefer();
    this.bridge.module.resume(this.id);
    return this.pendingRead.promise;
  }

  async write(bytes: Uint8Array): Promise<void> {
    if (this.failure) throw this.failure;
    // iOS never completes an empty write.
    if (bytes.length === 0) return;
    const messageId = this.nextMessageId++;
    const pendingWrite = pDefer<void>();
    this.pendingWrites.set(messageId, pendingWrite);
    this.bridge.module.write(this.id, fromByteArray(bytes), messageId);
    return pendingWrite.promise;
  }

  end(): void {
    this.closeSocket("end", "The socket was ended");
  }

  destroy(): void {
    this.closeSocket("destroy", "The socket was destroyed");
  }

  private closeSocket(method: "end" | "destroy", details: string | undefined): void {
    if (this.failure) return;
    const untrustedSha256 = UNTRUSTED_CERTIFICATE.exec(details ?? "")?.[1];
    this.failure = untrustedSha256
      ? new UntrustedCertificateError(untrustedSha256)
      : new RemoteError(this.failureCode, { details });
    this.bridge.listeners.delete(this.id);
    this.bridge.module[method](this.id);
    for (const pending of [this.pendingConnect, this.pendingRead, ...this.pendingWrites.values()])
      pending?.reject(this.failure);
  }

  private endStream(): void {
    this.hasEnded = true;
    this.pendingRead?.resolve(null);
  }

  private handleEvent(event: TcpEvent): void {
    switch (event.type) {
      case "connect":
        this.handleConnected(event.connection);
        break;
      case "data":
        this.pendingRead?.resolve(toByteArray(event.data));
        break;
      case "written":
        if (event.err) this.closeSocket("destroy", event.err);
        this.pendingWrites.get(event.msgId)?.resolve();
        this.pendingWrites.delete(event.msgId);
        break;
      case "error":
        this.closeSocket("destroy", event.error ?? undefined);
        break;
      case "end":
        this.endStream();
        break;
      case "close":
        // iOS reports the end of the stream only as "close".
        this.endStream();
        this.closeSocket("destroy", "The server closed the connection");
        break;
    }
  }
}
