import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../support/render-app";
import { createTestDevice } from "../support/test-device";

let device, deviceSecurity;

function setForeground(isForeground) {
  return act(async () => device.services.deviceStatus.setState({ isForeground }));
}

function enableLock() {
  return device.stores.appLock.setEnabled(true, "Enable");
}

beforeEach(async () => {
  device = await createTestDevice();
  ({ deviceSecurity } = device.services);
});

test("turning the lock on protects the app switcher's picture", async () => {
  renderApp(device, "/account");

  fireEvent.press(await screen.findByRole("switch", { name: "App lock" }));

  expect(await screen.findByRole("switch", { name: "App lock", checked: true })).toBeOnTheScreen();
  expect(deviceSecurity.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
});

test("the lock stays off on a device without a passcode", async () => {
  deviceSecurity.authenticate.mockResolvedValue("no-passcode");
  renderApp(device, "/account");

  fireEvent.press(await screen.findByRole("switch", { name: "App lock" }));

  expect(await screen.findByText("Set a passcode first")).toBeOnTheScreen();
  expect(device.stores.appLock.getState().isEnabled).toBe(false);
});

test("only Unlock is reachable while locked, also when a dialog opens", async () => {
  await enableLock();
  renderApp(device);

  await setForeground(false);
  await act(async () => void device.stores.dialogs.ask({ title: "Delete?", message: "", choices: [] }));

  expect(screen.getAllByRole("button")).toEqual([screen.getByRole("button", { name: "Unlock" })]);
});

test("typed text survives the lock", async () => {
  await enableLock();
  renderApp(device, "/server-editor");
  fireEvent.changeText(await screen.findByLabelText("Host"), "web1.example.com");

  await setForeground(false);
  expect(screen.queryByDisplayValue("web1.example.com")).toBeNull();
  await setForeground(true);

  expect(screen.getByDisplayValue("web1.example.com")).toBeOnTheScreen();
});

test("a rejected prompt repeats only on request", async () => {
  await enableLock();
  deviceSecurity.authenticate.mockResolvedValueOnce("rejected");
  renderApp(device);
  await setForeground(false);
  await setForeground(true);

  fireEvent.press(screen.getByRole("button", { name: "Unlock" }));

  expect(await screen.findByRole("heading", { name: "Add your first server" })).toBeOnTheScreen();
});
