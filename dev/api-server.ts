import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { PassThrough } from "node:stream";
import { text } from "node:stream/consumers";
import { buildGoBinary, getBinaryPath } from "./go-binary";

const BINARY_NAME = "api-server";

export interface SignInCode {
  /** In lowercase. */
  email: string;
  code: string;
}

interface ApiServerOptions {
  previewOrigin: string;
  /** Defaults to `DATABASE_URL`, then to the database `siteskiff_dev` of the local PostgreSQL. */
  databaseUrl?: string;
  /** An omitted port selects a free one. */
  port?: number;
  /** Uses a new database beside the one at `databaseUrl`, and drops it on `stop`. */
  isTemporary?: boolean;
  onCode?(signInCode: SignInCode): void;
}

export interface ApiServer {
  url: string;
  databaseUrl: string;
  /** Resolves with the oldest code for `email` that no earlier call has returned. */
  waitForCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

export function buildApiServer(): void {
  buildGoBinary("server/dev", BINARY_NAME);
}

/** Requires `buildApiServer`. Without a database, it rejects with a message that names what to set. */
export async function startApiServer(options: ApiServerOptions): Promise<ApiServer> {
  const { previewOrigin, databaseUrl = process.env.DATABASE_URL, port = 0, isTemporary = false, onCode } = options;
  const child = spawn(
    getBinaryPath(BINARY_NAME),
    [`-port=${port}`, `-preview-origin=${previewOrigin}`, `-temporary-database=${isTemporary}`],
    { env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
  const errorOutput = child.stderr.pipe(new PassThrough());
  const exited = once(child, "exit");
  const lines = createInterface(child.stdout);
  const [announcement] = await Promise.race([once(lines, "line"), exited]);
  if (typeof announcement !== "string") {
    throw new Error(`The API server did not start: ${(await text(errorOutput)).trim()}`);
  }
  errorOutput.pipe(process.stderr);

  const unreadCodes: SignInCode[] = [];
  lines.on("line", (line) => {
    const signInCode: SignInCode = JSON.parse(line);
    unreadCodes.push(signInCode);
    onCode?.(signInCode);
  });

  async function waitForCode(email: string): Promise<string> {
    const signInCode = unreadCodes.find((candidate) => candidate.email === email.toLowerCase());
    if (!signInCode) return once(lines, "line").then(() => waitForCode(email));
    unreadCodes.splice(unreadCodes.indexOf(signInCode), 1);
    return signInCode.code;
  }

  return {
    ...JSON.parse(announcement),
    waitForCode,
    async stop() {
      child.stdin.end();
      await exited;
    },
  };
}
