import { createStore, type StoreApi } from "zustand/vanilla";
import type { DeviceStatus } from "@/core/device/device-status";
import type { LocalFiles } from "@/core/files/local-files";
import { type ConnectionPool, createConnectionPool, type OpenClient } from "@/core/remote/connection-pool";
import { DEFAULT_SERVER_SETTINGS, type Server } from "@/core/servers/server";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { startTransferEngine, type TransferEngine } from "@/core/transfers/transfer-engine";
import type { TransferJob } from "@/core/transfers/transfer-job";
import { createMemoryStorage } from "../fakes/memory-storage";

export const SERVER_ID = "5b0c1c0e-6a57-4d0b-9d55-0f6f3b1f7a11";

interface TransferDeviceOptions {
  openClient: OpenClient;
  localFiles: LocalFiles;
  storage?: KeyValueStorage;
  retryDelaysMs?: number[];
}

/** The transfer queue and its connection pool for one server, without the rest of the app. */
export interface TransferDevice extends TransferEngine {
  localFiles: LocalFiles;
  connections: ConnectionPool;
  servers: StoreApi<Server[]>;
  deviceStatus: StoreApi<DeviceStatus>;
  invalidatedPaths: string[];
  getJob(jobId: string): TransferJob | undefined;
  /** Waits until the queue is idle, and returns the job as it is then. */
  waitForJob(jobId: string): Promise<TransferJob | undefined>;
  /** Changes the server and closes its connection, as the app does. */
  editServer(changes: Partial<Server>): Promise<void>;
  stop(): Promise<void>;
}

export async function startTransferDevice(options: TransferDeviceOptions): Promise<TransferDevice> {
  const { localFiles, storage = createMemoryStorage(), retryDelaysMs } = options;
  const server = { ...DEFAULT_SERVER_SETTINGS, id: SERVER_ID, createdAt: 0, updatedAt: 0, deleted: false };
  const invalidatedPaths: string[] = [];
  const dependencies = {
    localFiles,
    connections: createConnectionPool(options.openClient),
    servers: createStore<Server[]>(() => [server]),
    deviceStatus: createStore<DeviceStatus>(() => ({ isOnline: true, isForeground: true, languageTags: [] })),
  };
  const directories = { invalidate: (_serverId: string, path: string) => void invalidatedPaths.push(path) };
  const { transfers, replacer } = await startTransferEngine({ ...dependencies, storage, directories, retryDelaysMs });
  const getJob = (jobId: string): TransferJob | undefined => transfers.jobs.getState().find(({ id }) => id === jobId);

  return {
    ...dependencies,
    transfers,
    replacer,
    invalidatedPaths,
    getJob,
    waitForJob: (jobId) => transfers.waitUntilIdle().then(() => getJob(jobId)),
    editServer(changes) {
      dependencies.servers.setState(([currentServer]) => [{ ...currentServer, ...changes }], true);
      return dependencies.connections.disconnect(SERVER_ID);
    },
    async stop() {
      dependencies.deviceStatus.setState({ isOnline: false });
      await Promise.all([transfers.suspendJobs(), dependencies.connections.disconnect(SERVER_ID)]);
      await transfers.waitUntilIdle();
    },
  };
}
