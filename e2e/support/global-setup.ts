import { buildApiServer } from "@dev/api-server";
import { buildDemoHost } from "@dev/demo-host/demo-host";
import { type FullConfig, request } from "@playwright/test";

/** Requests the preview's bundle once, so that the first test does not spend its timeout on Metro. */
async function buildPreviewBundle(baseURL: string | undefined): Promise<void> {
  const http = await request.newContext({ baseURL, timeout: 0 });
  const html = await (await http.get("/")).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The preview has no script element:\n${html}`);
  await http.get(bundlePath, { failOnStatusCode: true });
  await http.dispose();
}

export default async function setUpTests(config: FullConfig): Promise<void> {
  buildDemoHost();
  buildApiServer();
  await buildPreviewBundle(config.projects[0].use.baseURL);
}
