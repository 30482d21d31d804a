import { chmodSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { keys } from "@dev/node/node-services";
import { installKey } from "@/core/keys/install-key";
import { createConnectedDevice, getServerSettings } from "./support/connected-device";
import { startOpenSsh } from "./support/ssh-servers";

let server;
let privateKey;
let publicKey;
beforeEach(async () => {
  privateKey = await keys.generatePrivateKey();
  ({ publicKey } = await keys.describePrivateKey(privateKey));
});
afterEach(() => server.stop());

function getSshPath(fileName = "") {
  return path.join(server.account.homeDirectory, ".ssh", fileName);
}

async function installGeneratedKey(password = server.account.password) {
  const { connector } = await createConnectedDevice();
  await installKey({ connector, keys }, getServerSettings(server), { password, privateKey });
}

describe("with the default configuration", () => {
  beforeEach(async () => {
    server = await startOpenSsh();
  });

  test("logs in with a generated and installed key", async () => {
    await installGeneratedKey();

    const client = await server.connect({ credential: { privateKey } });
    expect(await client.getHomeDirectory()).toBe(server.account.homeDirectory);
  });

  test("creates .ssh with mode 700 and authorized_keys with mode 600", async () => {
    rmSync(getSshPath(), { recursive: true });

    await installGeneratedKey();

    expect(statSync(getSshPath()).mode & 0o777).toBe(0o700);
    expect(statSync(getSshPath("authorized_keys")).mode & 0o777).toBe(0o600);
  });

  test("keeps every byte of a file that has no final line break", async () => {
    writeFileSync(getSshPath("authorized_keys"), "# caf\xe9", "latin1");

    await installGeneratedKey();

    expect(readFileSync(getSshPath("authorized_keys"), "latin1")).toBe(`# caf\xe9\n${publicKey}\n`);
  });

  test("does not repeat a key that is already authorized with options", async () => {
    writeFileSync(getSshPath("authorized_keys"), `no-pty ${publicKey}\n`);

    await installGeneratedKey();

    expect(readFileSync(getSshPath("authorized_keys"), "utf8")).toBe(`no-pty ${publicKey}\n`);
  });

  test("repairs modes that StrictModes rejects", async () => {
    chmodSync(getSshPath(), 0o777);
    chmodSync(getSshPath("authorized_keys"), 0o666);

    await expect(installGeneratedKey()).resolves.toBeUndefined();
  });

  test("reports a wrong password as login-refused", async () => {
    await expect(installGeneratedKey("wrong")).rejects.toMatchObject({ code: "login-refused" });
  });
});

test("reports a server that reads its keys from elsewhere as refused-after-install", async () => {
  server = await startOpenSsh({ configLines: ["AuthorizedKeysFile .ssh/managed_keys"] });

  await expect(installGeneratedKey()).rejects.toMatchObject({ code: "refused-after-install" });
});
