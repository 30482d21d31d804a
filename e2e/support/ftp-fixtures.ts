import { type ScriptedFtpServer, startScriptedFtpServer } from "@test/support/scripted-ftp-server";
import { test as base } from "./link-fixtures";

/** For refusals that the demo host cannot produce, such as a denied permission when it runs as root. */
export const test = base.extend<{ scriptedFtpServer: ScriptedFtpServer }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
  async scriptedFtpServer({}, use) {
    const server = await startScriptedFtpServer();
    await use(server);
    await server.stop();
  },
});
