import { type ApiServer, startApiServer } from "@dev/api-server";
import type { SeedServer } from "@dev/preview-config";
import type { Page } from "@playwright/test";
import { test as base, expect } from "./fixtures";

interface ApiFixtures {
  /** The real server, on a PostgreSQL database that is dropped after the test. */
  apiServer: ApiServer;
  /** Opens the preview on the Servers tab, in a browser context of its own. */
  openDevice: (seedServers?: SeedServer[]) => Promise<Page>;
}

export const test = base.extend<ApiFixtures>({
  async apiServer({ baseURL }, use) {
    const apiServer = await startApiServer({ previewOrigin: String(baseURL), isTemporary: true });
    await use(apiServer);
    await apiServer.stop();
  },
  async openDevice({ browser, openApp, apiServer }, use) {
    const pages: Page[] = [];
    await use(async (seedServers) => {
      const page = await browser.newPage();
      pages.push(page);
      await openApp({ page, seedServers, apiUrl: apiServer.url });
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect };
