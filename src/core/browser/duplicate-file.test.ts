import { randomBytes } from "node:crypto";
import { SERVER_ID } from "@test/support/transfer-device";
import { createTransferFixture } from "@test/support/transfer-fixture";
import { RemoteError } from "@/core/remote/remote-error";
import { duplicateFile } from "./duplicate-file";

const CONTENT = randomBytes(50_000);

let fixture;
beforeEach(async () => {
  fixture = await createTransferFixture();
  fixture.remote.files.addFile("/site/deploy.sh", CONTENT).mode = 0o750;
});
afterEach(() => fixture.stop());

async function duplicateScript() {
  const client = await fixture.connections.getClient(SERVER_ID);
  return duplicateFile(client, "/site/deploy.sh", { ...fixture, serverId: SERVER_ID });
}

test("creates a numbered copy with the same bytes and mode", async () => {
  await duplicateScript();

  expect(fixture.remote.files.getNode("/site/deploy (1).sh")).toMatchObject({ content: CONTENT, mode: 0o750 });
  expect(fixture.listLocalFiles("cacheDirectory")).toEqual([]);
});

test("a failed copy leaves nothing on the server or in the cache", async () => {
  fixture.remote.createOverrides = (client) => ({
    async writeFile(path, options) {
      await client.writeFile(path, { ...options, endOffset: 1000 });
      throw new RemoteError("disk-full", { path });
    },
  });

  await expect(duplicateScript()).rejects.toMatchObject({ code: "disk-full" });
  expect(fixture.listSiteNames()).toEqual(["deploy.sh"]);
  expect(fixture.listLocalFiles("cacheDirectory")).toEqual([]);
});
