import { generateKeyPairSync } from "node:crypto";
import { getSftpSeedServer } from "@dev/demo-host/demo-host";
import { fillField } from "../support/account-flows";
import { checkState } from "../support/check-state";
import { test } from "../support/fixtures";
import { getButton } from "../support/gestures";
import { pickFile } from "../support/import-files";
import { changeSettings, LONG_SERVER_NAME } from "../support/state-data";

function createEncryptedKey() {
  const { privateKey } = generateKeyPairSync("ed25519");
  return privateKey.export({ type: "pkcs8", format: "pem", cipher: "aes-256-cbc", passphrase: crypto.randomUUID() });
}

async function addServerWithKey(page) {
  await getButton(page, "Add").click();
  await page.getByRole("radio", { name: "Key" }).click();
}

async function selectKeySource(page, sourceName) {
  await getButton(page, "Add a key").click();
  await getButton(page, sourceName).click();
}

test("adding a first key", async ({ page, openApp }) => {
  await openApp();
  await addServerWithKey(page);
  await fillField(page, "Host", "deploy@bakery.example");
  await getButton(page, "Save").click();
  await getButton(page, "Paste a key").waitFor();
  await checkState(page, "keys-menu");

  await getButton(page, "Close").click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await page.getByText("Add your private key").waitFor();
  await checkState(page, "keys-missing");

  await getButton(page, "Add a key").click();
  await pickFile(page, "Choose a file", "id_ed25519", createEncryptedKey());
  await page.getByText("This key has a passphrase").waitFor();
  await checkState(page, "keys-passphrase");

  await getButton(page, "Cancel").click();
  await selectKeySource(page, "Paste a key");
  await page.getByRole("alertdialog").waitFor();
  await checkState(page, "keys-paste");

  await fillField(page, "Private key", "b3BlbnNzaC1rZXktdjEAAAAABG5vbmUAAAAEbm9uZQ".repeat(3));
  await getButton(page, "Use this key").click();
  await page.getByText("This is not a private key").waitFor();
  await checkState(page, "keys-paste-invalid");

  await getButton(page, "Cancel").click();
  await selectKeySource(page, "Use another server's key");
  await page.getByText("None of your servers has a key yet.").waitFor();
  await checkState(page, "keys-saved-empty");
});

test("reusing, generating and installing a key", async ({ page, openApp, demoHost }) => {
  await openApp({ seedServers: [changeSettings(getSftpSeedServer(demoHost), { name: LONG_SERVER_NAME })] });
  await addServerWithKey(page);
  await fillField(page, "Host", `deploy@127.0.0.1:${demoHost.sshPort}`);
  await selectKeySource(page, "Use another server's key");
  await page.getByText("SHA256:").waitFor();
  await checkState(page, "keys-saved");

  await getButton(page, "Cancel").click();
  await selectKeySource(page, "Generate a new key");
  await getButton(page, "Install on this server").waitFor();
  await checkState(page, "keys-public");

  await getButton(page, "Install on this server").click();
  await fillField(page, "Password", "wrong");
  await checkState(page, "keys-install");

  await getButton(page, "Install").click();
  await getButton(page, "Trust").click();
  await page.getByText("Login refused", { exact: true }).waitFor();
  await checkState(page, "keys-install-refused");

  await fillField(page, "Password", demoHost.password);
  await getButton(page, "Install").click();
  await page.getByText("Key installed and tested").waitFor();
  await checkState(page, "keys-installed");
});
