// The native module of react-native-tcp-socket, as patched. The library's Socket.js is bypassed because it can emit
// "end" before buffered data, and decodes base64 in JavaScript.
import { NativeEventEmitter, NativeModules } from "react-native";

export interface NativeTlsOptions {
  servername: string;
  /** Empty without a pin. */
  pinnedSha256: string;
  /** The socket's own id for a new session. Without this field, the library verifies no hostname. */
  sessionOwnerId: number;
  /** iOS resumes the session that was established with the same key. */
  sessionKey: string;
}

/** Android throws a native exception for an id that is no longer open, except in `end` and `destroy`. */
export interface TcpModule {
  connect(id: number, host: string, port: number, options: { manualRead: true }): void;
  /** Emits "connect" again. */
  startTLS(id: number, options: NativeTlsOptions): void;
  setNoDelay(id: number, isEnabled: boolean): void;
  /** Performs one read. */
  resume(id: number): void;
  write(id: number, base64: string, messageId: number): void;
  /** Closes the socket, with a TLS close_notify. Android drops writes that have not emitted "written". */
  end(id: number): void;
  destroy(id: number): void;
  listen(id: number, options: { host: string; port: number; manualRead: true }): void;
  /** Closes a listener. */
  close(id: number): void;
}

export interface SocketAddresses {
  localAddress: string;
  remoteAddress: string;
}

export type TcpEvent =
  | { type: "connect"; connection: SocketAddresses }
  | { type: "listening"; connection: { localPort: number } }
  | { type: "connection"; info: { id: number; connection: SocketAddresses } }
  | { type: "data"; data: string }
  | { type: "written"; msgId: number; err?: string | null }
  | { type: "error"; error: string | null }
  | { type: "end" }
  | { type: "close" };

const EVENT_TYPES: TcpEvent["type"][] = [
  "connect",
  "listening",
  "connection",
  "data",
  "written",
  "error",
  "end",
  "close",
];

export interface TcpBridge {
  module: TcpModule;
  /** Receives the events of the socket whose id is the key. */
  listeners: Map<number, (event: TcpEvent) => void>;
}

export function createTcpBridge(): TcpBridge {
  const module: TcpModule = NativeModules.TcpSockets;
  const emitter = new NativeEventEmitter(NativeModules.TcpSockets);
  const listeners: TcpBridge["listeners"] = new Map();

  /** Android opens sockets on a thread pool, so one can open after its owner has given it up. */
  function closeOrphan(id: number, event: TcpEvent): void {
    if (event.type === "connect") module.destroy(id);
    if (event.type === "listening") module.close(id);
    if (event.type === "connection") module.destroy(event.info.id);
  }

  for (const type of EVENT_TYPES) {
    emitter.addListener(type, (payload) => {
      const listener = listeners.get(payload.id);
      if (listener) listener({ ...payload, type });
      else closeOrphan(payload.id, { ...payload, type });
    });
  }
  return { module, listeners };
}
