import { execFileSync } from "node:child_process";
import {
  createSeedServers,
  EMAIL,
  fillField,
  openTab,
  SYNC_PASSWORD,
  setUpFirstDevice,
  signIn,
  unlockSync,
} from "./support/account-flows";
import { expect, test } from "./support/api-fixtures";
import { getButton, getRow, selectMenuAction } from "./support/gestures";

/** Returns `text` followed by the decoding of each of its hexadecimal and base64 runs. */
function appendDecodings(text) {
  const decodeRuns = (pattern, encoding) => (text.match(pattern) ?? []).map((run) => Buffer.from(run, encoding));
  return [text, ...decodeRuns(/[0-9a-f]{16,}/g, "hex"), ...decodeRuns(/[\w+/]{16,}/g, "base64")].join("\n");
}

test("acceptance check 9: device B unlocks and connects with the credentials from device A", async ({
  openDevice,
  apiServer,
  demoHost,
}) => {
  const deviceA = await openDevice();
  await setUpFirstDevice(deviceA, apiServer);
  await openTab(deviceA, "Servers");
  await getButton(deviceA, "Add").click();
  await fillField(deviceA, "Name", "Production");
  await fillField(deviceA, "Host", `sftp://deploy@127.0.0.1:${demoHost.sshPort}${demoHost.siteDirectory}`);
  await fillField(deviceA, "Password", demoHost.password);
  await getButton(deviceA, "Save").click();

  const deviceB = await openDevice();
  await signIn(deviceB, apiServer);
  await unlockSync(deviceB);
  await openTab(deviceB, "Servers");
  await getRow(deviceB, "Production").click();
  await getButton(deviceB, "Trust").click();

  await expect(getRow(deviceB, "nginx.conf")).toBeVisible();
});

test("acceptance check 10: only the correct Recovery Key unlocks the vault on a new device", async ({
  openDevice,
  apiServer,
}) => {
  const recoveryKey = await setUpFirstDevice(await openDevice(createSeedServers(1)), apiServer);
  const newDevice = await openDevice();
  await signIn(newDevice, apiServer);
  await getButton(newDevice, "Recover with key").click();

  await fillField(newDevice, "Recovery Key", "AAAA-BBBB-CCCC-DDDD-EEEE-FFFF-GGGG-HHHH");
  await getButton(newDevice, "Unlock").click();
  await expect(newDevice.getByRole("alert")).toContainText("Could not unlock vault");

  await fillField(newDevice, "Recovery Key", recoveryKey.toLowerCase());
  await getButton(newDevice, "Unlock").click();
  await fillField(newDevice, "New sync password", "lantern oboe gravel mist");
  await fillField(newDevice, "Repeat password", "lantern oboe gravel mist");
  await getButton(newDevice, "Save password").click();
  await expect(newDevice.getByText("Up to date")).toBeVisible();
  await openTab(newDevice, "Servers");
  await expect(getRow(newDevice, "Site 1")).toBeVisible();
});

test("a deletion stays pending across a restart and reaches the other device once the API is back", async ({
  openDevice,
  apiServer,
}) => {
  const deviceA = await openDevice(createSeedServers(2));
  await setUpFirstDevice(deviceA, apiServer);
  const deviceB = await openDevice();
  await signIn(deviceB, apiServer);
  await unlockSync(deviceB);
  await expect(deviceB.getByText("2 of 5 servers")).toBeVisible();

  await deviceA.route(`${apiServer.url}/**`, (route) => route.abort());
  await openTab(deviceA, "Servers");
  await selectMenuAction(getRow(deviceA, "Site 2"), "Delete");
  await getButton(deviceA.getByRole("alertdialog"), "Delete").click();
  await expect(getRow(deviceA, "Site 2")).toBeHidden();
  await deviceA.reload();
  await openTab(deviceA, "Account");
  await expect(deviceA.getByText("Sync pending")).toBeVisible();
  await deviceA.unroute(`${apiServer.url}/**`);

  // The longest backoff is 30 seconds.
  await expect(deviceB.getByText("1 of 5 servers")).toBeVisible({ timeout: 60_000 });
});

test("signing out other devices ends the session of an open device", async ({ openDevice, apiServer }) => {
  const deviceA = await openDevice();
  const deviceB = await openDevice();
  await signIn(deviceA, apiServer);
  await signIn(deviceB, apiServer);

  await getButton(deviceA, "Sign out other devices").click();
  await getButton(deviceA, "Sign them out").click();

  await expect(deviceB.getByText("You were signed out")).toBeVisible();
  await expect(deviceA.getByText(EMAIL)).toBeVisible();
});

test("no request and no database row contains a host, username, password or key", async ({ openDevice, apiServer }) => {
  const [{ settings }] = createSeedServers(1);
  const credential = { password: "server-password-marker", privateKey: "private-key-marker" };
  const page = await openDevice([{ settings: { ...settings, username: "username-marker" }, credential }]);
  const sentTexts = [];
  page.on("request", (request) => {
    if (request.url().startsWith(apiServer.url)) sentTexts.push(request.url(), request.postData());
  });
  page.on("websocket", (socket) => socket.on("framesent", ({ payload }) => sentTexts.push(payload)));

  const recoveryGroups = (await setUpFirstDevice(page, apiServer)).split(/\s/);

  const databaseDump = execFileSync("pg_dump", ["--data-only", apiServer.databaseUrl], { encoding: "utf8" });
  const { ciphertext } = JSON.parse(sentTexts.findLast((text) => text?.includes("ciphertext")));
  expect(databaseDump).toContain(Buffer.from(ciphertext, "base64").toString("hex"));
  const exposedText = appendDecodings([...sentTexts, databaseDump].join("\n"));
  const secrets = [settings.name, settings.host, "username-marker", ...Object.values(credential), SYNC_PASSWORD];
  const recoveryKeys = [recoveryGroups.join(""), recoveryGroups.join("-")];
  expect([...secrets, ...recoveryKeys].filter((secret) => exposedText.includes(secret))).toEqual([]);
});
