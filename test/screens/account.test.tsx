import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { MemoryApi, SIGN_IN_CODE } from "../fakes/memory-backend";
import { renderApp } from "../support/render-app";
import {
  createApiDevice,
  EMAIL,
  getServerNames,
  SYNC_PASSWORD,
  setUpSync,
  signIn,
  signInAndUnlock,
} from "../support/sync-devices";
import { addServer, addTrustedServer } from "../support/test-device";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const NEW_PASSWORD = "lantern oboe gravel mist";

let api, device;
beforeEach(async () => {
  api = new MemoryApi();
  device = await createApiDevice(api);
});

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => void fireEvent.press(button));
}

async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Ends on the confirmation step and returns the Recovery Key. */
async function choosePassword() {
  await fillField("Sync password", NEW_PASSWORD);
  await fillField("Repeat password", NEW_PASSWORD);
  await pressButton("Continue");
  const recoveryKey = (await screen.findByText(/^(\w{4}\s){7}\w{4}$/)).props.children;
  await pressButton("I've saved it");
  return recoveryKey;
}

describe("Account", () => {
  test("offers neither sign-in nor sync in a build without an API address", async () => {
    renderApp(await createApiDevice(api, { backend: null }), "/account");

    expect(await screen.findByRole("button", { name: "Plans and purchases" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Sign in|sync/ })).toBeNull();
  });

  test.each([
    ["/appearance", "Dark", { appearance: "dark" }],
    ["/language", "日本語", { language: "ja" }],
  ])("%s stores the choice %s", async (url, name, expected) => {
    renderApp(device, url);

    fireEvent.press(await screen.findByRole("radio", { name }));

    await waitFor(() => expect(device.stores.settings.getState()).toMatchObject(expected));
  });

  test("names the saved server of a trusted key", async () => {
    await addTrustedServer(device);

    renderApp(device, "/trusted-servers");

    expect(await screen.findByText("Production")).toBeOnTheScreen();
  });

  test("forgets a trusted server", async () => {
    await addTrustedServer(device);
    renderApp(device, "/trusted-servers");

    await pressButton("Forget web1.example.com:22");
    fireEvent.press(await screen.findByLabelText("Forget"));

    expect(await screen.findByRole("heading", { name: "No trusted servers yet" })).toBeOnTheScreen();
  });
});

describe("the sign-in code", () => {
  beforeEach(async () => {
    renderApp(device, "/account");
    await pressButton("Sign in");
    await fillField("Email", EMAIL);
    await pressButton("Send code");
  });

  test("signs in when it is pasted with surrounding text", async () => {
    Clipboard.getStringAsync.mockResolvedValue(`Your code is ${SIGN_IN_CODE}.`);

    await pressButton("Paste code");

    expect(await screen.findByRole("button", { name: "Sign out" })).toBeOnTheScreen();
  });

  test("keeps two digits that arrive in one event", async () => {
    await fillField("Six-digit code", "12");

    expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue("12");
  });

  test("signs in when it is pasted after some typed digits", async () => {
    await fillField("Six-digit code", "99");

    await fillField("Six-digit code", `99${SIGN_IN_CODE}`);

    expect(await screen.findByRole("button", { name: "Sign out" })).toBeOnTheScreen();
  });

  test("is cleared and reported when it is wrong", async () => {
    await fillField("Six-digit code", "000000");

    expect(await screen.findByText("That code isn't right")).toBeOnTheScreen();
    expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue("");
  });

  test("is reported when it has expired", async () => {
    api.emailsWithCode.clear();

    await fillField("Six-digit code", SIGN_IN_CODE);

    expect(await screen.findByText("That code has expired")).toBeOnTheScreen();
  });

  test("can be sent again after the countdown, which then restarts", async () => {
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await pressButton("Send a new code");

    expect(await screen.findByText("Send a new code in 30 s")).toBeOnTheScreen();
    expect(device.services.backend.requestLog).toEqual(["requestCode", "requestCode"]);
  });
});

describe("Plans", () => {
  test("shows the store's prices", async () => {
    jest.spyOn(device.services.billing, "getProducts").mockResolvedValue([{ tier: "pro", displayPrice: "¥3,800" }]);

    renderApp(device, "/plans");

    expect(await screen.findByText("¥3,800 once")).toBeOnTheScreen();
  });

  test("offers no Buy button for a tier that the store does not sell", async () => {
    jest.spyOn(device.services.billing, "getProducts").mockResolvedValue([]);

    renderApp(device, "/plans");

    expect(await screen.findAllByText("Not available")).toHaveLength(2);
    expect(screen.queryByRole("button", { name: /^Buy/ })).toBeNull();
  });

  test("reports a failed purchase", async () => {
    renderApp(device, "/plans");
    await screen.findByText("$9.99 once");
    device.services.billing.mode = "fail";

    await pressButton("Buy Personal");

    expect(await screen.findByText("The store isn't available")).toBeOnTheScreen();
  });

  test("leads from a purchase made while signed in to the setup of sync", async () => {
    await signIn(device);
    renderApp(device, "/plans");
    await pressButton("Buy Personal");

    await pressButton("Set up sync");

    expect(screen).toHavePathname("/sync/set-up");
  });

  test("restores an earlier purchase", async () => {
    renderApp(device, "/plans");
    await screen.findByText("$24.99 once");
    await device.services.billing.buy("pro");

    await pressButton("Restore purchases");

    expect(await screen.findByText("Pro is restored.")).toBeOnTheScreen();
  });
});

test("setting up sync uploads nothing while the last group is wrong", async () => {
  await signIn(device);
  await device.stores.purchases.buyTier("personal");
  renderApp(device, "/sync/set-up");
  await choosePassword();

  await fillField("Last group", "UUUU");
  await pressButton("Turn on sync");

  expect(await screen.findByText(/That isn't the last group/)).toBeOnTheScreen();
  expect(device.services.backend.requestLog).not.toContain("putVault");
});

describe("with a vault from another device", () => {
  let firstDevice;
  beforeEach(async () => {
    firstDevice = await createApiDevice(api);
    await setUpSync(firstDevice);
    await addServer(device, { name: "Bakery" });
  });

  test("a network failure while unlocking reads 'Could not unlock vault'", async () => {
    await signIn(device);
    renderApp(device, "/sync/unlock");
    await fillField("Sync password", SYNC_PASSWORD);
    device.services.backend.isReachable = false;

    await pressButton("Unlock");

    expect(await screen.findByText("Could not unlock vault")).toBeOnTheScreen();
  });

  test("a device that synced with another account asks before it merges", async () => {
    await setUpSync(device, "other@example.com");
    await device.stores.session.signOut();
    await signIn(device);
    renderApp(device, "/sync/unlock");

    await fillField("Sync password", SYNC_PASSWORD);
    await pressButton("Unlock");

    expect(await screen.findByText("Add this device's servers to this account?")).toBeOnTheScreen();
    expect(device.stores.vault.isUnlocked()).toBe(false);
  });

  test("setting up sync leads to unlocking that vault", async () => {
    await signIn(device);
    const router = renderApp(device, "/sync/set-up");

    await fillField("Last group", (await choosePassword()).slice(-4));
    await pressButton("Turn on sync");

    expect(await screen.findByText("Sync is already set up")).toBeOnTheScreen();
    await waitFor(() => expect(router.getPathname()).toBe("/sync/unlock"));
  });

  test("a confirmed reset replaces it with this device's servers", async () => {
    await signIn(device);
    const router = renderApp(device, "/sync/reset");

    await fillField("Last group", (await choosePassword()).slice(-4));
    await pressButton("Reset sync");
    await pressButton("Replace vault");

    await waitFor(() => expect(router.getPathname()).toBe("/"));
    await signInAndUnlock(firstDevice, NEW_PASSWORD);
    expect(getServerNames(firstDevice)).toEqual(["Bakery"]);
  });

  test("a password change that cannot be uploaded says that it is queued", async () => {
    await signInAndUnlock(device);
    renderApp(device, "/sync/change-password");
    await fillField("Sync password", SYNC_PASSWORD);
    await pressButton("Continue");
    await fillField("New sync password", NEW_PASSWORD);
    await fillField("Repeat password", NEW_PASSWORD);
    device.services.backend.isReachable = false;

    await pressButton("Save password");

    expect(await screen.findByText("Password not changed yet")).toBeOnTheScreen();
  });
});
