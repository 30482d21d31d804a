import { rmSync } from "node:fs";
import { getFtpsSeedServer, getSftpSeedServer, startDemoHost } from "@dev/demo-host/demo-host";
import { expectAccessible } from "../support/accessibility";
import { fillField } from "../support/account-flows";
import { checkState } from "../support/check-state";
import { expect, test } from "../support/fixtures";
import { getButton, getRow } from "../support/gestures";
import { pickFile } from "../support/import-files";
import { createSeedServer, DARK_TABLET, LONG_SERVER_NAME } from "../support/state-data";

const IDENTITIES = [
  { subject: "host-key", fileName: "host_key", getSeedServer: getSftpSeedServer },
  { subject: "certificate", fileName: "certificate.pem", getSeedServer: getFtpsSeedServer },
];

for (const { subject, fileName, getSeedServer } of IDENTITIES) {
  test(`a new and a changed ${subject}`, async ({ page, openApp, demoHost, stateDirectory }) => {
    const server = getSeedServer(demoHost);
    await openApp({ seedServers: [server] });
    await getRow(page, server.settings.name).click();
    await getButton(page, "Trust").waitFor();
    await checkState(page, `connection-${subject}-new`);

    await getButton(page, "Trust").click();
    await getRow(page, "nginx.conf").waitFor();
    await page.goto("/");
    await demoHost.stop();
    rmSync(`${stateDirectory}/${fileName}`);
    const reinstalledHost = await startDemoHost(stateDirectory, {
      sshPort: demoHost.sshPort,
      ftpPort: demoHost.ftpPort,
    });
    await getRow(page, server.settings.name).click();
    await page.getByRole("heading", { name: "has changed" }).waitFor();
    await checkState(page, `connection-${subject}-changed`);

    await getButton(page, "Cancel").click();
    await page.getByText("Connection blocked").waitFor();
    await checkState(page, `connection-${subject}-blocked`);
    await reinstalledHost.stop();
  });
}

test("a login without a username and a key", async ({ page, openApp, demoHost }) => {
  const { settings } = createSeedServer({
    name: LONG_SERVER_NAME,
    port: demoHost.sshPort,
    username: "",
    authMethod: "key",
  });
  await openApp({ seedServers: [{ settings, credential: {} }] });
  await getRow(page, LONG_SERVER_NAME).click();
  await getButton(page, "Log in").waitFor();
  await checkState(page, "connection-key-missing");

  await pickFile(page, "Choose a file", "id_ed25519", demoHost.privateKey);
  await page.getByText("SHA256:").waitFor();
  await checkState(page, "connection-key-chosen");

  await getButton(page, "Cancel").click();
  await page.getByRole("heading", { name: "Cancelled" }).waitFor();
  await checkState(page, "connection-cancelled");
});

test.describe("on a dark tablet", () => {
  test.use(DARK_TABLET);

  test("a login with a password and a one-time code", async ({ page, openApp, stateDirectory }) => {
    const oneTimeCode = "492817";
    const strictHost = await startDemoHost(stateDirectory, { oneTimeCode });
    await openApp({ seedServers: [{ ...createSeedServer({ port: strictHost.sshPort }), credential: {} }] });
    await getRow(page, "Production").click();
    await fillField(page, "Password", strictHost.password);
    await checkState(page, "connection-password");

    await getButton(page, "Log in").click();
    await getButton(page, "Trust").waitFor();
    await expectAccessible(page);

    await getButton(page, "Trust").click();
    await fillField(page, "Verification code", oneTimeCode);
    await checkState(page, "connection-one-time-code");

    await getButton(page, "Log in").click();
    await expect(getRow(page, "bakery")).toBeVisible();
    await strictHost.stop();
  });
});
