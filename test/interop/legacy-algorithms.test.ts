import path from "node:path";
import { createTemporaryDirectory, removeDirectory } from "../support/temporary-directory";
import { generateKeyFile, startOpenSsh } from "./support/ssh-servers";

const keyDirectory = createTemporaryDirectory();
const rsaHostKeyPath = path.join(keyDirectory, "host_rsa");
beforeAll(() => void generateKeyFile(rsaHostKeyPath, ["-t", "rsa", "-b", "2048"]));
afterAll(() => removeDirectory(keyDirectory));

describe.each([
  [["KexAlgorithms diffie-hellman-group14-sha1"]],
  [["HostKeyAlgorithms ssh-rsa"]],
  [["Ciphers aes128-cbc"]],
  [["Ciphers aes256-cbc", "MACs hmac-sha1"]],
  [["Ciphers aes128-ctr", "MACs hmac-sha1"]],
])("a server with only %j", (configLines) => {
  let server;
  beforeAll(async () => {
    server = await startOpenSsh({ configLines: [...configLines, `HostKey ${rsaHostKeyPath}`] });
  });
  afterAll(() => server.stop());

  test("is refused by default", async () => {
    await expect(server.connect()).rejects.toMatchObject({ code: "no-common-algorithm" });
  });

  test("is accepted with allowsLegacyAlgorithms", async () => {
    const client = await server.connect({
      endpoint: { ...server.connectOptions.endpoint, allowsLegacyAlgorithms: true },
    });

    expect(await client.getHomeDirectory()).toBe(server.account.homeDirectory);
  });
});
