import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { ConnectionPool } from "@/core/remote/connection-pool";
import { hasErrorCode, RemoteError } from "@/core/remote/remote-error";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import type { NodeProcess } from "./node-process";
import { getPm2Client, type Pm2Client, Pm2NotFoundError, type ProcessAction } from "./pm2-client";

export const REFRESH_INTERVAL_MS = 5_000;
export const MAX_CPU_SAMPLES = 24;

export interface ProcessMonitorState {
  /** The last list, which a failed refresh keeps. */
  processes?: NodeProcess[];
  /** The failure of the last refresh. */
  error?: unknown;
  /** The recent `cpuPercent` values by process id, oldest first. */
  cpuSamples: Partial<Record<number, number[]>>;
  pendingActions: Partial<Record<number, ProcessAction>>;
}

export interface ProcessMonitor
  extends ReadonlyStore<ProcessMonitorState>,
    Pick<Pm2Client, "startScript" | "saveProcessList"> {
  /** Never rejects: a failure becomes the state's `error`. */
  refresh(): Promise<void>;
  /** Refreshes now and every REFRESH_INTERVAL_MS. Returns a function that stops it. */
  startPolling(): () => void;
  runAction(action: ProcessAction, target: NodeProcess): Promise<void>;
}

/** Reports whether refreshing is pointless until the user has changed something on the server. */
export function isPermanentFailure(error: unknown): boolean {
  return error instanceof Pm2NotFoundError || hasErrorCode(error, "shell-unavailable");
}

/** pm2 reassigns ids when its daemon restarts, and it matches a number against names and namespaces before ids. */
function verifyTarget({ id, name }: NodeProcess, processes: NodeProcess[]): void {
  if (!processes.some((process) => process.id === id && process.name === name)) {
    throw new RemoteError("not-found", { path: name });
  }
  if (processes.some((process) => process.id !== id && [process.name, process.namespace].includes(String(id)))) {
    const details = `pm2 would resolve pm_id=${id} to another process, whose name or namespace is "${id}"`;
    throw new RemoteError("operation-failed", { details });
  }
}

export function createProcessMonitor(connections: ConnectionPool, serverId: string): ProcessMonitor {
  const { setState, ...store } = createStore<ProcessMonitorState>(() => ({ cpuSamples: {}, pendingActions: {} }));
  // An older list must never replace a newer one.
  const runExclusively = pLimit(1);

  function publishProcesses(processes: NodeProcess[]): void {
    const { cpuSamples } = store.getState();
    const entries = processes.map(({ id, cpuPercent }) => [
      id,
      [...(cpuSamples[id] ?? []), cpuPercent].slice(-MAX_CPU_SAMPLES),
    ]);
    setState({ processes, cpuSamples: Object.fromEntries(entries), error: undefined });
  }

  function listProcesses(): Promise<NodeProcess[]> {
    return connections.runIdempotent(serverId, async (client) => (await getPm2Client(client)).listProcesses());
  }

  function refresh(): Promise<void> {
    return runExclusively(() => listProcesses().then(publishProcesses, (error) => setState({ error })));
  }

  function setPendingAction(processId: number, action: ProcessAction | undefined): void {
    setState(({ pendingActions }) => ({ pendingActions: { ...pendingActions, [processId]: action } }));
  }

  async function getVerifiedPm2Client(): Promise<Pm2Client> {
    return getPm2Client(await connections.getVerifiedClient(serverId));
  }

  return {
    ...store,
    refresh,
    startPolling() {
      // The sparkline has no time axis, so it must not span a pause.
      setState({ cpuSamples: {} });
      void refresh();
      const timer = setInterval(() => {
        if (runExclusively.activeCount === 0 && !isPermanentFailure(store.getState().error)) void refresh();
      }, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    async runAction(action, target) {
      if (store.getState().pendingActions[target.id]) return;
      setPendingAction(target.id, action);
      try {
        verifyTarget(target, await listProcesses());
        await (await getPm2Client(await connections.getClient(serverId))).runAction(action, target.id);
        await refresh();
      } finally {
        setPendingAction(target.id, undefined);
      }
    },
    async startScript(request) {
      await (await getVerifiedPm2Client()).startScript(request);
      await refresh();
    },
    saveProcessList: async () => (await getVerifiedPm2Client()).saveProcessList(),
  };
}
