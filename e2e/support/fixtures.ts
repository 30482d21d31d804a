import { type DemoHost, getSftpSeedServer, startDemoHost } from "@dev/demo-host/demo-host";
import { PREVIEW_CONFIG_FILE_NAME, type PreviewConfig, type SeedServer } from "@dev/preview-config";
import { startRpcProxy } from "@dev/rpc/rpc-proxy";
import { test as base, expect, type Page } from "@playwright/test";
import { createTemporaryDirectory, removeDirectory } from "@test/support/temporary-directory";
import { getButton, getRow } from "./gestures";

interface OpenAppOptions extends Partial<Omit<PreviewConfig, "rpcProxy">> {
  /** Another device. Defaults to the test's page. */
  page?: Page;
}

interface Fixtures {
  stateDirectory: string;
  /** A real server with its own copy of the sample site. */
  demoHost: DemoHost;
  /** Opens the preview on the Servers tab. */
  openApp: (options?: OpenAppOptions) => Promise<void>;
  /** Opens the preview, connects to `server`, by default over SFTP, and waits for its first listing. */
  openBrowser: (server?: SeedServer) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
  async stateDirectory({}, use) {
    const directory = createTemporaryDirectory();
    await use(directory);
    removeDirectory(directory);
  },
  async demoHost({ stateDirectory }, use) {
    const demoHost = await startDemoHost(stateDirectory);
    await use(demoHost);
    await demoHost.stop();
  },
  async openApp({ page: defaultPage, baseURL }, use) {
    const { stop, ...rpcProxy } = await startRpcProxy(String(baseURL));
    const uncaughtErrors: Error[] = [];
    await use(async ({ page = defaultPage, seedServers = [], apiUrl = `${baseURL}/unavailable-api` } = {}) => {
      const config: PreviewConfig = { rpcProxy, apiUrl, seedServers };
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await page.route(`**/${PREVIEW_CONFIG_FILE_NAME}`, (route) => route.fulfill({ json: config }));
      await page.route("**/unavailable-api/**", (route) => route.abort());
      // A development server would otherwise reload the page when a source file changes.
      await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
      await page.goto("/?seed");
      await page.getByRole("tablist").waitFor();
    });
    const errorsDuringTest = [...uncaughtErrors];
    stop();
    expect(errorsDuringTest).toEqual([]);
  },
  async openBrowser({ page, openApp, demoHost }, use) {
    await use(async (server = getSftpSeedServer(demoHost)) => {
      await openApp({ seedServers: [server] });
      await getRow(page, server.settings.name).click();
      if (server.settings.protocol !== "ftp") await getButton(page, "Trust").click();
      await expect(getRow(page, "nginx.conf")).toBeVisible();
    });
  },
});

export { expect };
