import type { SocketFactory } from "@/core/remote/socket";
import { openNativeListener } from "./native-listener";
import { NativeSocket } from "./native-socket";
import { createTcpBridge } from "./tcp-module";

export function createNativeSockets(): SocketFactory {
  const bridge = createTcpBridge();
  let nextId = 1;
  return {
    async connect(host, port, signal) {
      const socket = new NativeSocket(bridge, nextId++);
      signal.addEventListener("abort", () => socket.destroy());
      await socket.connect(host, port);
      return socket;
    },
    listen: (localAddress, remoteAddress, signal) =>
      openNativeListener(bridge, nextId++, { localAddress, remoteAddress }, signal),
  };
}
