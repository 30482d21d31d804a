import { setImmediate as flushPromises } from "node:timers/promises";
import pDefer, { type DeferredPromise } from "p-defer";
import { ApiError, hasApiErrorCode } from "@/core/api/api-error";
import { getAddressKey, type KnownHost } from "@/core/servers/known-hosts";
import { omitTombstones } from "@/core/servers/server-store";
import { MemoryApi } from "../fakes/memory-backend";
import { createApiDevice, setUpSync, signInAndUnlock } from "./sync-devices";
import { addServer, type TestDevice } from "./test-device";

export const DEVICE_COUNT = 3;
export const DELIVERIES = ["deliver", "loseRequest", "loseReply"] as const;
type Delivery = (typeof DELIVERIES)[number];

type DeviceCommand = { deviceIndex: number } & (
  | { type: "add" | "trustHost" | "forgetHost" | "finishSync" }
  | { type: "rename" | "changeCredential" | "delete"; serverIndex: number }
  | { type: "advanceSync"; delivery: Delivery }
);
type Command = DeviceCommand | { type: "advanceTime"; durationMs: number } | { type: "backUp" } | { type: "restore" };

interface ServerState {
  name: string;
  password?: string;
  updatedAt: number;
  deleted: boolean;
}

interface DeviceState {
  servers: Record<string, ServerState>;
  knownHosts: Record<string, KnownHost>;
}

interface SimulationResult {
  /** Every change that a user made, by server id. `trueTime` ignores the device's clock skew. */
  writesById: Map<string, { state: ServerState; trueTime: number }[]>;
  /** After the network has recovered and every device has synchronized. */
  deviceStates: DeviceState[];
  endTime: number;
}

async function readServerState({ stores }: TestDevice, serverId: string): Promise<ServerState> {
  const [{ name, updatedAt, deleted }] = stores.servers.getState().filter(({ id }) => id === serverId);
  return { name, updatedAt, deleted, password: (await stores.credentials.getCredential(serverId))?.password };
}

async function readDeviceState(device: TestDevice): Promise<DeviceState> {
  const { servers, knownHosts } = device.stores;
  const state: DeviceState = { servers: {}, knownHosts: {} };
  for (const { id } of omitTombstones(servers.getState())) state.servers[id] = await readServerState(device, id);
  for (const knownHost of knownHosts.getState()) state.knownHosts[getAddressKey(knownHost)] = knownHost;
  return state;
}

/** Holds each request of `device` until the simulation delivers or loses it, which interleaves the devices. */
function controlNetwork({ services, stores }: TestDevice): {
  advanceSync(delivery: Delivery): Promise<void>;
  finishSync(): Promise<void>;
} {
  let heldRequest: DeferredPromise<Delivery> | undefined;
  let runningSync: Promise<void> | undefined;
  // An offline device starts no sync of its own.
  services.deviceStatus.setState({ isOnline: false });
  services.backend.sendRequest = async <T>(_operationName: string, handleRequest: () => T): Promise<Awaited<T>> => {
    heldRequest = pDefer();
    const delivery = await heldRequest.promise;
    heldRequest = undefined;
    if (delivery === "deliver") return await handleRequest();
    if (delivery === "loseReply") await Promise.allSettled([(async () => handleRequest())()]);
    throw new ApiError("unreachable", delivery);
  };

  async function advanceSync(delivery: Delivery): Promise<void> {
    if (!heldRequest) {
      runningSync = stores.vault.synchronize().catch((error) => {
        if (!hasApiErrorCode(error, "unreachable")) throw error;
      });
      await flushPromises();
    }
    heldRequest?.resolve(delivery);
    await Promise.race([runningSync, flushPromises()]);
  }

  async function finishSync(): Promise<void> {
    do await advanceSync("deliver");
    while (heldRequest);
  }
  return { advanceSync, finishSync };
}

/** Runs `commands` on three devices with the real stores, merge and encryption. */
export async function runSimulation(clockSkewsMs: number[], commands: Command[]): Promise<SimulationResult> {
  let trueTime = Date.UTC(2027, 0, 1);
  const api = new MemoryApi();
  api.getTime = () => trueTime;
  const devices = await Promise.all(clockSkewsMs.map(() => createApiDevice(api)));
  await setUpSync(devices[0]);
  for (const device of devices.slice(1)) await signInAndUnlock(device);
  await flushPromises();
  const networks = devices.map(controlNetwork);
  const [user] = api.usersByEmail.values();
  const writesById: SimulationResult["writesById"] = new Map();
  let backup = user.vault;

  /** Returns the id of the server that it changed. */
  async function runDeviceCommand(command: DeviceCommand, value: string): Promise<string | undefined> {
    const device = devices[command.deviceIndex];
    const { servers, knownHosts } = device.stores;
    const [knownHost] = knownHosts.getState();
    const identity = { keyType: "ssh-ed25519", fingerprintSha256: value };
    if (command.type === "add") return addServer(device, { name: value });
    if (command.type === "advanceSync") await networks[command.deviceIndex].advanceSync(command.delivery);
    if (command.type === "finishSync") await networks[command.deviceIndex].finishSync();
    if (command.type === "trustHost") await knownHosts.trustHost({ host: "web1.example.com", port: 22 }, identity);
    if (command.type === "forgetHost" && knownHost) await knownHosts.forgetHost(knownHost);

    const liveServers = omitTombstones(servers.getState());
    if (!("serverIndex" in command) || liveServers.length === 0) return undefined;
    const { id } = liveServers[command.serverIndex % liveServers.length];
    if (command.type === "rename") await servers.editServer(id, { name: value });
    if (command.type === "changeCredential") await servers.editServer(id, {}, { password: value });
    if (command.type === "delete") await servers.deleteServer(id);
    return id;
  }

  for (const [commandIndex, command] of commands.entries()) {
    if (command.type === "advanceTime") trueTime += command.durationMs;
    else if (command.type === "backUp") backup = user.vault;
    else if (command.type === "restore") user.vault = backup;
    else {
      const clock = jest.spyOn(Date, "now").mockReturnValue(trueTime + clockSkewsMs[command.deviceIndex]);
      const serverId = await runDeviceCommand(command, String(commandIndex)).finally(() => clock.mockRestore());
      if (!serverId) continue;
      const state = await readServerState(devices[command.deviceIndex], serverId);
      writesById.set(serverId, [...(writesById.get(serverId) ?? []), { state, trueTime }]);
    }
  }

  // The first round ends the syncs in progress, the second pushes every change and the third pulls them.
  for (const network of [...networks, ...networks, ...networks]) await network.finishSync();
  return { writesById, deviceStates: await Promise.all(devices.map(readDeviceState)), endTime: trueTime };
}
