// `npm run dev`: starts the demo host, the API server, the RPC proxy and the preview, all on the loopback interface.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { getErrorMessage } from "@/core/remote/remote-error";
import { type ApiServer, buildApiServer, startApiServer } from "./api-server";
import {
  buildDemoHost,
  type DemoHost,
  getFtpsSeedServer,
  getSftpSeedServer,
  startDemoHost,
} from "./demo-host/demo-host";
import { startDemoProcesses, stopDemoProcesses } from "./demo-host/demo-processes";
import { PROJECT_DIRECTORY } from "./go-binary";
import { PREVIEW_CONFIG_FILE_NAME, type PreviewConfig } from "./preview-config";
import { startRpcProxy } from "./rpc/rpc-proxy";

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "8081";
const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;
const API_PORT = 8080;
const DEMO_PORTS = { sshPort: 2222, ftpPort: 2121 };
const STATE_DIRECTORY = path.join(PROJECT_DIRECTORY, "dev", ".state");
const PUBLIC_DIRECTORY = path.join(STATE_DIRECTORY, "public");

async function tryStartApiServer(): Promise<ApiServer | undefined> {
  try {
    return await startApiServer({
      previewOrigin: PREVIEW_ORIGIN,
      port: API_PORT,
      onCode: ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
    });
  } catch (error) {
    console.warn(`${getErrorMessage(error)}\nThe app runs without sign-in and sync.`);
    return undefined;
  }
}

function printLogin({ username, password, sshPort, ftpPort }: DemoHost): void {
  console.log(`
  Preview            ${PREVIEW_ORIGIN}
  With demo servers  ${PREVIEW_ORIGIN}/?seed

  Demo host          127.0.0.1, SFTP on port ${sshPort}, FTP and FTPS on port ${ftpPort}
  Username           ${username}
  Password           ${password}
  Private key        ${path.join(STATE_DIRECTORY, "id_ed25519")}
`);
}

/** Resolves with Expo's exit code when it has stopped. */
async function runPreview(config: PreviewConfig): Promise<number> {
  mkdirSync(PUBLIC_DIRECTORY, { recursive: true });
  writeFileSync(path.join(PUBLIC_DIRECTORY, PREVIEW_CONFIG_FILE_NAME), JSON.stringify(config), { mode: 0o600 });
  const expo = spawn(
    process.execPath,
    ["--conditions=dev-browser", "scripts/expo.js", "start", "--web", "--localhost", "--port", PREVIEW_PORT],
    {
      stdio: "inherit",
      // EXPO_UNSTABLE_HEADLESS disables the React Native DevTools download and Bonjour advertising.
      env: {
        BROWSER: "none",
        EXPO_UNSTABLE_HEADLESS: "1",
        ...process.env,
        EXPO_PUBLIC_FOLDER: path.relative(PROJECT_DIRECTORY, PUBLIC_DIRECTORY),
      },
    },
  );
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => expo.kill());
  const [exitCode] = await once(expo, "exit");
  return exitCode ?? 0;
}

async function runDevelopmentStack(): Promise<void> {
  console.log("Building the demo host and the API server");
  buildDemoHost();
  buildApiServer();
  const demoHost = await startDemoHost(STATE_DIRECTORY, DEMO_PORTS);
  const apiServer = await tryStartApiServer();
  const { stop: stopRpcProxy, ...rpcProxy } = await startRpcProxy(PREVIEW_ORIGIN);
  await startDemoProcesses(demoHost.homeDirectory);
  printLogin(demoHost);

  const seedServers = [getSftpSeedServer(demoHost), getFtpsSeedServer(demoHost)];
  process.exitCode = await runPreview({ rpcProxy, apiUrl: `http://127.0.0.1:${API_PORT}`, seedServers });

  stopRpcProxy();
  await Promise.all([stopDemoProcesses(demoHost.homeDirectory), demoHost.stop(), apiServer?.stop()]);
}

runDevelopmentStack().catch((error) => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
