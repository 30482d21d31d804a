import * as z from "zod/mini";
import { RemoteError } from "@/core/remote/remote-error";

export type ProcessStatus = "online" | "launching" | "waiting" | "stopping" | "stopped" | "errored" | "unknown";

const STATUSES = new Map<string, ProcessStatus>([
  ["online", "online"],
  ["launching", "launching"],
  ["waiting restart", "waiting"],
  ["stopping", "stopping"],
  ["stopped", "stopped"],
  ["one-launch-status", "stopped"],
  ["errored", "errored"],
]);

export interface NodeProcess {
  /** pm2's `pm_id`. The instances of a cluster share their name. */
  id: number;
  name: string;
  namespace?: string;
  pid?: number;
  status: ProcessStatus;
  isClusterInstance: boolean;
  scriptPath?: string;
  cpuPercent: number;
  memoryBytes: number;
  uptimeMs: number;
  restartCount: number;
}

const processListSchema = z.array(
  z.object({
    pm_id: z.int(),
    name: z.coerce.string(),
    pid: z.nullish(z.number()),
    monit: z.nullish(z.object({ cpu: z.nullish(z.number()), memory: z.nullish(z.number()) })),
    pm2_env: z.object({
      status: z.string(),
      namespace: z.optional(z.coerce.string()),
      exec_mode: z.optional(z.string()),
      pm_exec_path: z.optional(z.string()),
      pm_uptime: z.nullish(z.number()),
      restart_time: z.nullish(z.number()),
    }),
  }),
);

/** Returns the list at the start of `line`. pm2 prints no line break after it, so a notice can follow directly. */
function parseListLine(line: string): z.infer<typeof processListSchema> | undefined {
  if (line.startsWith("[]")) return [];
  if (!line.startsWith("[{")) return undefined;
  try {
    return processListSchema.parse(JSON.parse(line.slice(0, line.lastIndexOf("}]") + 2)));
  } catch {
    return undefined;
  }
}

/** Parses the output of `pm2 jlist`. `serverTime` is the server's clock, in milliseconds since the epoch. */
export function parseProcessList(output: string, serverTime: number): NodeProcess[] {
  const entries = output.split("\n").map(parseListLine).find(Boolean);
  // The output holds each process's environment, so it must not appear in the error.
  if (!entries) throw new RemoteError("operation-failed", { details: "pm2 jlist printed no valid process list" });
  return entries
    .map(({ pm_id, name, pid, monit, pm2_env }) => ({
      id: pm_id,
      name,
      namespace: pm2_env.namespace,
      pid: pid || undefined,
      status: STATUSES.get(pm2_env.status) ?? "unknown",
      isClusterInstance: pm2_env.exec_mode === "cluster_mode",
      scriptPath: pm2_env.pm_exec_path,
      cpuPercent: monit?.cpu ?? 0,
      memoryBytes: monit?.memory ?? 0,
      uptimeMs: Math.max(0, serverTime - (pm2_env.pm_uptime ?? serverTime)),
      restartCount: pm2_env.restart_time ?? 0,
    }))
    .sort((left, right) => left.id - right.id);
}
