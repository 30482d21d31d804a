import crypto from "node:crypto";
import { createConnectRemote } from "@/core/remote/connect-remote";
import { readFileContent, writeFileContent } from "@/core/remote/file-content";
import { joinPath } from "@/core/remote/remote-path";
import { createPhoneSockets } from "../support/phone-sockets";
import { waitUntil } from "../support/wait-until";
import { startFtpServer } from "./support/ftp-servers";
import { startOpenSsh } from "./support/ssh-servers";

const CONTENTS = [0, 100, 3_000_000].map((size) => crypto.randomBytes(size));

describe.each([
  ["OpenSSH", () => startOpenSsh(), {}],
  ["vsftpd with explicit TLS", () => startFtpServer("vsftpd", "explicit"), {}],
  ["ProFTPD with implicit TLS", () => startFtpServer("proftpd", "implicit"), {}],
  ["Pure-FTPd with explicit TLS", () => startFtpServer("pure-ftpd", "explicit"), {}],
  ["vsftpd in active mode", () => startFtpServer("vsftpd", "plain"), { passiveMode: false }],
])("the phone's socket adapter and %s", (_name, startServer, endpointOverrides) => {
  let server;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());

  test.each(["android", "ios"])("transfer files on %s and release each socket", async (platform) => {
    const { sockets, getOpenIds } = createPhoneSockets(platform);
    const client = await createConnectRemote({ sockets, crypto })({
      ...server.connectOptions,
      endpoint: { ...server.connectOptions.endpoint, ...endpointOverrides },
      trustedIdentity: undefined,
    });
    const homeDirectory = await client.getHomeDirectory();

    const matches = await Promise.all(
      CONTENTS.map(async (content) => {
        const path = joinPath(homeDirectory, `${platform}-${content.length}`);
        await writeFileContent(client, path, content);
        return content.equals(await readFileContent(client, path));
      }),
    ).finally(client.close);

    expect(matches).toEqual([true, true, true]);
    await waitUntil(() => getOpenIds().length === 0);
  });
});
