import pDefer, { type DeferredPromise } from "p-defer";
import { fromByteArray, toByteArray } from "react-native-quick-base64";
import { RemoteError } from "@/core/remote/remote-error";
import type { Socket } from "@/core/remote/socket";
import type { TcpBridge, TcpEvent } from "./tcp-module";

export class NativeSocket implements Socket {
  localAddress = "";
  remoteAddress = "";
  private readonly bridge: TcpBridge;
  private readonly id: number;
  private readonly pendingWrites = new Map<number, DeferredPromise<void>>();
  private pendingConnect?: DeferredPromise<void>;
  private pendingRead?: DeferredPromise<Uint8Array | null>;
  private nextMessageId = 0;
  private hasEnded = false;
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

  async read(): Promise<Uint8Array | null> {
    if (this.hasEnded) return null;
    // Android throws a native exception for a read or a write on a destroyed socket.
    if (this.failure) throw this.failure;
    this.pendingRead = pDefer();
    this.bridge.module.resume(this.id);
    return this.pendingRead.promise;
  }

  async write(bytes: Uint8Array): Promise<void> {
    if (this.failure) throw this.failure;
    const messageId = this.nextMessageId++;
    const pendingWrite = pDefer<void>();
    this.pendingWrites.set(messageId, pendingWrite);
    this.bridge.module.write(this.id, fromByteArray(bytes), messageId);
    return pendingWrite.promise;
  }

  destroy(): void {
    this.failSocket("The socket was destroyed");
  }

  private failSocket(details: string | undefined): void {
    if (this.failure) return;
    this.failure = new RemoteError(this.pendingConnect ? "unreachable" : "connection-lost", { details });
    this.bridge.listeners.delete(this.id);
    this.bridge.module.destroy(this.id);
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
        this.localAddress = event.connection.localAddress;
        this.remoteAddress = event.connection.remoteAddress;
        this.bridge.module.setNoDelay(this.id, true);
        this.pendingConnect?.resolve();
        this.pendingConnect = undefined;
        break;
      case "data":
        this.pendingRead?.resolve(toByteArray(event.data));
        break;
      case "written":
        if (event.err) this.failSocket(event.err);
        this.pendingWrites.get(event.msgId)?.resolve();
        this.pendingWrites.delete(event.msgId);
        break;
      case "error":
        this.failSocket(event.error ?? undefined);
        break;
      case "end":
        this.endStream();
        break;
      case "close":
        // iOS reports the end of the stream only as "close".
        this.endStream();
        this.failSocket("The server closed the connection");
        break;
    }
  }
}
