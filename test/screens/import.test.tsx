import { generateKeyPairSync } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createPickedFile } from "../support/picked-file";
import { renderApp } from "../support/render-app";
import { addServer, addTrustedServer, createTestDevice } from "../support/test-device";

let device;
beforeEach(async () => {
  device = await createTestDevice();
});

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe("Import", () => {
  async function chooseFile(name, content = readFileSync(`test/fixtures/import/${name}`)) {
    device.services.pickedEntries.push(await createPickedFile(device, name, content));
    renderApp(device, "/import");
    await pressButton("Choose files");
  }

  test("previews what is added, locked, already saved and skipped", async () => {
    await addServer(device, { host: "sftp.example.com", initialPath: "/var/www" });

    await chooseFile("WinSCP.ini");

    for (const name of ["Will be added · 1", "Added, but locked · 4", "Already on this device · 1", "Skipped · 1"]) {
      expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
    }
  });

  test.each([
    ["deletes the picker's copy of a file with passwords", true],
    ["keeps a file that the picker did not copy", false],
  ])("%s", async (_title, isTemporaryCopy) => {
    const file = await createPickedFile(device, "WinSCP.ini", readFileSync("test/fixtures/import/WinSCP.ini"));
    device.services.pickedEntries.push({ ...file, isTemporaryCopy });
    renderApp(device, "/import");

    await pressButton("Choose files");
    await screen.findByText("WinSCP.ini");

    await waitFor(() => expect(existsSync(file.path)).toBe(!isTemporaryCopy));
  });

  test("adds a Cyberduck bookmark to Servers", async () => {
    await chooseFile("cyberduck-sftp.duck");

    await pressButton("Import 1 server");

    expect(await screen.findByRole("button", { name: /^Shop deploy/ })).toBeOnTheScreen();
  });

  test("names the cause when a file cannot be imported", async () => {
    await chooseFile("sitemanager.xml", "<FileZilla3><Servers>");

    expect(await screen.findByText("This file is damaged or incomplete")).toBeOnTheScreen();
  });

  test("reports a wrong password for a backup", async () => {
    await chooseFile("backup-v1.json");

    await fillField("Backup password", "wrong");
    await pressButton("Unlock");

    expect(await screen.findByText("Wrong password")).toBeOnTheScreen();
  });
});

test("Backup hands its file to the share sheet", async () => {
  await addServer(device);
  renderApp(device, "/backup");

  await fillField("Backup password", "plum trombone harbor 42");
  await fillField("Repeat password", "plum trombone harbor 42");
  await pressButton("Create backup");

  await screen.findByText("Your backup is ready");
  expect(device.services.fileSharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/siteskiff-backup-.+\.json$/),
  );
});

describe("a server without a stored password", () => {
  async function logIn(settings, password) {
    const serverId = await addTrustedServer(device, { protocol: "ftps", ...settings });
    await device.stores.credentials.deleteCredential(serverId);
    renderApp(device, `/servers/${serverId}`);
    await fillField("Password", password);
    await pressButton("Log in");
    return serverId;
  }

  test("remembers a password that the server accepts", async () => {
    const serverId = await logIn({}, device.services.host.password);

    await screen.findByText("Connected");
    expect(await device.stores.credentials.getCredential(serverId)).toEqual({
      password: device.services.host.password,
    });
  });

  test("does not remember a refused password", async () => {
    const serverId = await logIn({}, "wrong");

    await screen.findByText("Login refused");
    expect(await device.stores.credentials.getCredential(serverId)).toBeNull();
  });

  test("stores nothing if it asks each time", async () => {
    const serverId = await logIn({ asksForPassword: true }, device.services.host.password);

    await screen.findByText("Connected");
    expect(await device.stores.credentials.getCredential(serverId)).toBeNull();
  });
});

test("a challenge is answered with the typed code", async () => {
  const challenge = { instructions: "", fields: [{ label: "Verification code: ", isSecret: true }] };
  const answers = device.stores.loginPrompts.challenge.ask({ server: { name: "Production" }, challenge });
  renderApp(device);

  await fillField("Verification code", "123456");
  await pressButton("Log in");

  expect(await answers).toEqual(["123456"]);
});

describe("a pasted key", () => {
  const { privateKey, publicKey } = generateKeyPairSync("ed25519", {
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs8", format: "pem", cipher: "aes-256-cbc", passphrase: "secret" },
  });

  test.each([
    ["Ed25519 key", privateKey, "secret"],
    ["Wrong passphrase", privateKey, "wrong"],
    ["This is a public key", publicKey, ""],
    ["This is not a private key that Siteskiff can read", "hello", ""],
  ])("can result in %j", async (expectedText, keyText, passphrase) => {
    renderApp(device, "/server-editor");
    fireEvent.press(await screen.findByRole("radio", { name: "Key" }));
    await pressButton("Add a key");
    await pressButton("Paste a key");

    fireEvent.changeText(await screen.findByPlaceholderText(/BEGIN OPENSSH/), keyText);
    await fillField("Passphrase", passphrase);
    await pressButton("Use this key");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
