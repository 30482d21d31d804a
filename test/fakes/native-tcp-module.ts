// A stand-in for the native module of the patched react-native-tcp-socket, on Node's sockets. It follows the library's
// Java and Objective-C, and it throws for each call that would crash, hang or lose data on either platform.
import { EventEmitter } from "node:events";
import { nodeSockets } from "@dev/node/node-sockets";
import type { SocketAddresses, TcpEvent, TcpModule } from "@/adapters/sockets/tcp-module";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import { toBuffer } from "@/core/encoding/buffer";
import { getErrorMessage } from "@/core/remote/remote-error";
import { type Socket, UntrustedCertificateError } from "@/core/remote/socket";

interface NativeRecord {
  abortController: AbortController;
  socket?: Socket;
  sessionKey?: string;
  isReading?: boolean;
  pendingWriteCount: number;
}

export interface NativeTcpStandIn {
  module: TcpModule & { events: EventEmitter };
  /** The ids of the sockets and listeners that hold native resources. */
  getOpenIds(): number[];
}

function getAddresses({ localAddress, remoteAddress }: Socket): SocketAddresses {
  return { localAddress, remoteAddress };
}

export function createNativeTcpStandIn(platform: "android" | "ios"): NativeTcpStandIn {
  const events = new EventEmitter();
  const records = new Map<number, NativeRecord>();
  let lastAcceptedId = 0;

  function emitEvent(id: number, { type, ...payload }: TcpEvent): void {
    setImmediate(() => events.emit(type, { id, ...payload }));
  }

  function addRecord(id: number, socket?: Socket): NativeRecord {
    const record = { abortController: new AbortController(), socket, pendingWriteCount: 0 };
    records.set(id, record);
    return record;
  }

  function removeRecord(id: number, method: "end" | "destroy"): void {
    const record = records.get(id);
    if (!record) return;
    records.delete(id);
    if (record.socket) record.socket[method]();
    else record.abortController.abort();
    emitEvent(id, { type: "close" });
  }

  function reportError(id: number, error: unknown): void {
    const isUntrusted = error instanceof UntrustedCertificateError;
    emitEvent(id, {
      type: "error",
      error: isUntrusted ? `CERT_UNTRUSTED:${error.fingerprintSha256}` : getErrorMessage(error),
    });
    if (platform === "ios") removeRecord(id, "destroy");
  }

  function runOnSocket(id: number, operation: (socket: Socket, record: NativeRecord) => Promise<void>): void {
    const record = records.get(id);
    if (record?.socket) operation(record.socket, record).catch((error) => reportError(id, error));
    else if (platform === "ios") emitEvent(id, { type: "error", error: `no client found with id ${id}` });
    else throw new Error(`No socket with id ${id}`);
  }

  function refusePendingRead(id: number): void {
    if (records.get(id)?.isReading) throw new Error(`A read is pending on id=${id}`);
  }

  async function openSocket(id: number, host: string, port: number): Promise<void> {
    // Android registers the socket on another thread, so an immediate destroy does not find it.
    if (platform === "android") await new Promise(setImmediate);
    const record = addRecord(id);
    record.socket = await nodeSockets.connect(host, port, record.abortController.signal);
    emitEvent(id, { type: "connect", connection: getAddresses(record.socket) });
  }

  async function openListener(id: number, host: string): Promise<void> {
    const listener = await nodeSockets.listen(host, host, addRecord(id).abortController.signal);
    emitEvent(id, { type: "listening", connection: { localPort: listener.port } });
    const reporting = listener.accepted.then((socket) => {
      lastAcceptedId -= 1;
      addRecord(lastAcceptedId, socket);
      emitEvent(id, { type: "connection", info: { id: lastAcceptedId, connection: getAddresses(socket) } });
    });
    ignoreRejection(reporting);
  }

  const module: NativeTcpStandIn["module"] = {
    events,
    connect: (id, host, port) => void openSocket(id, host, port).catch((error) => reportError(id, error)),
    listen: (id, { host }) => void openListener(id, host).catch((error) => reportError(id, error)),
    setNoDelay: (id) => runOnSocket(id, () => Promise.resolve()),
    startTLS(id, { servername, pinnedSha256, sessionOwnerId, sessionKey }) {
      refusePendingRead(id);
      runOnSocket(id, async (socket, record) => {
        const keyOwner = [...records.values()].find((other) => other.sessionKey === sessionKey);
        const sessionOwner = (platform === "ios" ? keyOwner : records.get(sessionOwnerId))?.socket;
        record.sessionKey = sessionKey;
        await socket.startTls({ hostname: servername, pinnedSha256, sessionOwner });
        emitEvent(id, { type: "connect", connection: getAddresses(socket) });
      });
    },
    resume(id) {
      refusePendingRead(id);
      runOnSocket(id, async (socket, record) => {
        record.isReading = true;
        const bytes = await socket.read();
        record.isReading = false;
        if (bytes) emitEvent(id, { type: "data", data: toBuffer(bytes).toString("base64") });
        else if (platform === "android") emitEvent(id, { type: "end" });
        else removeRecord(id, "end");
      });
    },
    write: (id, base64, msgId) =>
      runOnSocket(id, async (socket, record) => {
        if (platform === "ios" && base64 === "") return;
        record.pendingWriteCount += 1;
        await socket.write(Buffer.from(base64, "base64"));
        record.pendingWriteCount -= 1;
        emitEvent(id, { type: "written", msgId });
      }),
    end(id) {
      if (records.get(id)?.pendingWriteCount) throw new Error(`A write is pending on id=${id}`);
      removeRecord(id, "end");
    },
    destroy: (id) => removeRecord(id, "destroy"),
    close(id) {
      if (!records.has(id)) throw new Error(`No server socket with id ${id}`);
      removeRecord(id, "destroy");
    },
  };
  return { module, getOpenIds: () => [...records.keys()] };
}
