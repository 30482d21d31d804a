import { getSftpSeedServer } from "@dev/demo-host/demo-host";
import type { SeedServer } from "@dev/preview-config";
import { type LinkProxy, startLinkProxy } from "@test/support/link-proxy";
import type { LinkShape } from "@test/support/link-shaper";
import { test as base } from "./fixtures";

interface LinkFixtures {
  linkShape: LinkShape;
  /** A proxy in front of the demo host's SSH port. */
  link: LinkProxy;
  /** The demo host's SFTP server, reached through `link`. */
  linkedServer: SeedServer;
}

export const test = base.extend<LinkFixtures>({
  linkShape: [{}, { option: true }],
  async link({ demoHost, linkShape }, use) {
    const link = await startLinkProxy({ ...linkShape, targetPort: demoHost.sshPort });
    await use(link);
    await link.close();
  },
  async linkedServer({ demoHost, link }, use) {
    await use(getSftpSeedServer({ ...demoHost, sshPort: link.port }));
  },
});

export { expect } from "./fixtures";
