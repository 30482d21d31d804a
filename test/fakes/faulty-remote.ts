import pDefer from "p-defer";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import type { OpenClient } from "@/core/remote/connection-pool";
import type { RemoteClient } from "@/core/remote/remote-client";
import { RemoteError } from "@/core/remote/remote-error";
import { MemoryFileSystem } from "./memory-file-system";
import { createMemoryRemoteClient } from "./memory-remote-client";

/** "cut" closes the connection. "hang" never answers until the connection is closed. */
export type RemoteFault = "cut" | "hang";

type FailRequest = (fault: RemoteFault) => Promise<never>;

/** An in-memory server whose requests a test can break at a chosen point. */
export interface FaultyRemote {
  files: MemoryFileSystem;
  /** While set, connecting rejects with it. */
  connectError?: RemoteError;
  connectionCount: number;
  /** The offset that each `readFile` and `writeFile` call started from. */
  startOffsets: number[];
  openClient: OpenClient;
  /** Returns methods that replace those of `client` on later connections. */
  createOverrides?: (client: RemoteClient, failRequest: FailRequest) => Partial<RemoteClient>;
  /** Applies `fault`, or calls it, once: when a read or a write is about to pass `offset`. */
  interruptAt(offset: number, fault: RemoteFault | (() => void | Promise<void>)): Promise<void>;
}

export function createFaultyRemote(): FaultyRemote {
  const interruptions: { offset: number; apply: (failRequest: FailRequest) => unknown }[] = [];

  function addInterruptions(client: RemoteClient, failRequest: FailRequest): RemoteClient {
    async function passOffset(offset: number): Promise<void> {
      if (interruptions.length > 0 && offset >= interruptions[0].offset)
        await interruptions.shift()?.apply(failRequest);
    }
    return {
      ...client,
      readFile(path, options) {
        let { offset } = options;
        remote.startOffsets.push(offset);
        async function onChunk(chunk: Uint8Array): Promise<void> {
          await passOffset(offset);
          offset += chunk.length;
          await options.onChunk(chunk);
        }
        return client.readFile(path, { ...options, onChunk });
      },
      writeFile(path, options) {
        remote.startOffsets.push(options.offset);
        const readChunk = (offset: number, length: number): Promise<Uint8Array> =>
          passOffset(offset).then(() => options.readChunk(offset, length));
        return client.writeFile(path, { ...options, readChunk });
      },
    };
  }

  const remote: FaultyRemote = {
    files: new MemoryFileSystem(),
    connectionCount: 0,
    startOffsets: [],
    async openClient(_serverId, onClose) {
      remote.connectionCount += 1;
      if (remote.connectError) throw remote.connectError;
      const closure = pDefer<never>();
      ignoreRejection(closure.promise);
      const memoryClient = createMemoryRemoteClient(remote.files, () => {
        closure.reject(new RemoteError("connection-lost"));
        onClose();
      });
      async function failRequest(fault: RemoteFault): Promise<never> {
        if (fault === "cut") await memoryClient.close();
        return closure.promise;
      }
      const client = addInterruptions(memoryClient, failRequest);
      return { ...client, ...remote.createOverrides?.(client, failRequest) };
    },
    interruptAt: (offset, fault) =>
      new Promise((resolve) => {
        function apply(failRequest: FailRequest): unknown {
          resolve();
          return typeof fault === "function" ? fault() : failRequest(fault);
        }
        interruptions.push({ offset, apply });
      }),
  };
  return remote;
}
