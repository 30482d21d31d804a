import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../support/render-app";
import { addServer, createTestDevice } from "../support/test-device";

let device;
beforeEach(async () => {
  device = await createTestDevice();
  await addServer(device);
  renderApp(device);
});

function pressEscape() {
  return act(async () => device.services.keyboard.pressEscape());
}

async function openSheet() {
  fireEvent(screen.getByRole("button", { name: /^Production/ }), "longPress");
  await screen.findByText("Duplicate");
}

function openDialog() {
  return act(async () => void device.stores.dialogs.ask({ title: "Continue?", message: "", choices: [] }));
}

test("Escape closes a sheet", async () => {
  await openSheet();

  await pressEscape();

  expect(screen.getByRole("button", { name: /^Production/ })).toBeOnTheScreen();
});

test("Escape closes a dialog and leaves the sheet below it open", async () => {
  await openSheet();
  await openDialog();

  await pressEscape();

  expect(screen.queryByText("Continue?")).toBeNull();
  expect(screen.queryByRole("button", { name: /^Production/ })).toBeNull();
});

test("Escape does not close a dialog behind the lock screen", async () => {
  await act(() => device.stores.appLock.setEnabled(true, "Enable"));
  await openDialog();
  await act(async () => device.services.deviceStatus.setState({ isForeground: false }));

  await pressEscape();
  await act(async () => device.services.deviceStatus.setState({ isForeground: true }));

  expect(screen.getByText("Continue?")).toBeOnTheScreen();
});
