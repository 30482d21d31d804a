import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import net from "node:net";
import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 25;

export interface Daemon {
  /** Everything that the daemon has printed. */
  getLog(): string;
  /** Runs `command` with the daemon's own mounts, and returns its output. */
  runInMountNamespace(...command: string[]): string;
  stop(): Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const server = net.createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as net.AddressInfo;
  await once(server.close(), "close");
  return port;
}

function isListening(port: number, host: string): Promise<boolean> {
  const socket = net.connect(port, host);
  return once(socket, "connect")
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Starts `executable` in the foreground and waits until it listens on the loopback `port`. */
export async function startDaemon(
  executable: string,
  args: string[],
  port: number,
  env = process.env,
  host = "127.0.0.1",
): Promise<Daemon> {
  const child = spawn(executable, args, { env, stdio: ["ignore", "pipe", "pipe"] });
  let log = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => {
      log += chunk;
    });
  }
  await once(child, "spawn").catch((cause) => {
    throw new Error(`Cannot start ${executable}, which is a prerequisite; .ci/run lists its package`, { cause });
  });
  const exited = once(child, "exit");

  while (!(await isListening(port, host))) {
    if (child.exitCode !== null) throw new Error(`${executable} exited with code ${child.exitCode}:\n${log}`);
    await delay(POLL_INTERVAL_MS);
  }
  return {
    getLog: () => log,
    runInMountNamespace: (...command) =>
      execFileSync("nsenter", ["--mount", `--target=${child.pid}`, ...command], { encoding: "utf8" }),
    async stop() {
      child.kill();
      await exited;
      child.stdout.destroy();
      child.stderr.destroy();
    },
  };
}
