// The native module of react-native-tcp-socket, as patched. The library's Socket.js is bypassed because it can emit
// "end" before buffered data, and decodes base64 in JavaScript.
import { NativeEventEmitter, NativeModules } from "react-native";

export interface TcpModule {
  connect(id: number, host: string, port: number, options: { manualRead: true }): void;
  setNoDelay(id: number, isEnabled: boolean): void;
  /** Performs one read. */
  resume(id: number): void;
  write(id: number, base64: string, messageId: number): void;
  destroy(id: number): void;
}

export type TcpEvent =
  | { type: "connect"; connection: { localAddress: string; remoteAddress: string } }
  | { type: "data"; data: string }
  | { type: "written"; msgId: number; err?: string | null }
  | { type: "error"; error: string | null }
  | { type: "end" }
  | { type: "close" };

const EVENT_TYPES: TcpEvent["type"][] = ["connect", "data", "written", "error", "end", "close"];

export interface TcpBridge {
  module: TcpModule;
  /** Receives the events of the socket whose id is the key. */
  listeners: Map<number, (event: TcpEvent) => void>;
}

export function createTcpBridge(): TcpBridge {
  const emitter = new NativeEventEmitter(NativeModules.TcpSockets);
  const listeners: TcpBridge["listeners"] = new Map();
  for (const type of EVENT_TYPES) {
    emitter.addListener(type, (event) => listeners.get(event.id)?.({ ...event, type }));
  }
  return { module: NativeModules.TcpSockets, listeners };
}
