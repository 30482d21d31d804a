import { act, fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { renderApp } from "../support/render-app";
import { addServer, addTrustedServer, createTestDevice } from "../support/test-device";

let device;
beforeEach(async () => {
  device = await createTestDevice();
});

test("shows the empty state on a fresh install", () => {
  renderApp(device);

  expect(screen.getByRole("heading", { name: "Add your first server" })).toBeOnTheScreen();
});

test("lists the files once the host key is trusted", async () => {
  await addServer(device);
  device.services.host.files.addFile("/home/deploy/index.php");
  renderApp(device);

  fireEvent.press(screen.getByRole("button", { name: /^Production/ }));
  fireEvent.press(await screen.findByRole("button", { name: "Trust" }));

  expect(await screen.findByRole("button", { name: /^index\.php/ })).toBeOnTheScreen();
});

test("shows 'Server not reachable' after 15 seconds without an answer", async () => {
  const serverId = await addTrustedServer(device);
  device.services.host.isResponsive = false;
  renderApp(device, `/servers/${serverId}`);

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByRole("heading", { name: "Server not reachable" })).toBeOnTheScreen();
});

describe("after a connection that failed offline", () => {
  let host;
  let deviceStatus;
  beforeEach(() => {
    ({ host, deviceStatus } = device.services);
    deviceStatus.setState({ isOnline: false });
  });

  test("lists the files once the network is back", async () => {
    host.files.addFile("/home/deploy/index.php");
    host.isResponsive = false;
    renderApp(device, `/servers/${await addTrustedServer(device)}`);
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(screen.getByRole("heading", { name: /offline/ })).toBeOnTheScreen();

    host.isResponsive = true;
    act(() => deviceStatus.setState({ isOnline: true }));

    expect(await screen.findByRole("button", { name: /^index\.php/ })).toBeOnTheScreen();
  });

  test("does not repeat a refused login", async () => {
    const serverId = await addTrustedServer(device);
    host.password = "rotated";
    renderApp(device, `/servers/${serverId}`);
    await screen.findByRole("heading", { name: "Login refused" });

    await act(async () => deviceStatus.setState({ isOnline: true }));
    await screen.findByRole("heading", { name: "Login refused" });

    expect(host.loginAttemptCount).toBe(1);
  });
});

test("shows 'Login refused' for a wrong password", async () => {
  const serverId = await addTrustedServer(device);
  device.services.host.password = "rotated";

  renderApp(device, `/servers/${serverId}`);

  expect(await screen.findByRole("heading", { name: "Login refused" })).toBeOnTheScreen();
});

test("warns about a changed host key", async () => {
  const serverId = await addTrustedServer(device);
  device.services.host.identity = { keyType: "ssh-ed25519", fingerprintSha256: "b2".repeat(32) };

  renderApp(device, `/servers/${serverId}`);

  expect(await screen.findByRole("heading", { name: "This server's key has changed" })).toBeOnTheScreen();
});

test("marks a plain FTP server as unencrypted", async () => {
  await addServer(device, { protocol: "ftp" });

  renderApp(device);

  expect(await screen.findByText("unencrypted")).toBeOnTheScreen();
});

describe("the server editor", () => {
  test("shows an error beside each missing field", async () => {
    renderApp(device, "/server-editor");

    fireEvent.press(await screen.findByRole("button", { name: "Save" }));

    expect(await screen.findByText("Enter the server's address")).toBeOnTheScreen();
    expect(screen.getByText("Enter your username")).toBeOnTheScreen();
    expect(screen.getByText("Enter your password")).toBeOnTheScreen();
  });

  test("hides the result of a Test if a field changed while it ran", async () => {
    device.services.host.isResponsive = false;
    renderApp(device, `/server-editor?editedServerId=${await addTrustedServer(device)}`);
    fireEvent.press(await screen.findByRole("button", { name: "Test" }));
    await screen.findByRole("button", { name: "Test", busy: true });

    fireEvent.changeText(screen.getByLabelText("Port"), "2222");
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByRole("button", { name: "Test" })).not.toBeBusy();
    expect(screen.queryByText("Server not reachable")).toBeNull();
  });

  test("opens the key menu when only the key is missing", async () => {
    renderApp(device, `/server-editor?editedServerId=${await addServer(device)}`);
    fireEvent.press(await screen.findByRole("radio", { name: "Key" }));

    fireEvent.press(screen.getByRole("button", { name: "Save" }));

    expect(await screen.findByRole("button", { name: "Paste a key" })).toBeOnTheScreen();
  });

  test("asks before discarding typed text", async () => {
    renderApp(device, "/server-editor");
    fireEvent.changeText(await screen.findByLabelText("Name"), "Production");

    fireEvent.press(screen.getByRole("button", { name: "Close" }));

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("the Browser", () => {
  test("shows 'Permission denied on <path>' for an unreadable directory", async () => {
    device.services.host.files.addDirectory("/root").mode = 0;
    const serverId = await addTrustedServer(device, { initialPath: "/root" });

    renderApp(device, `/servers/${serverId}`);

    expect(await screen.findByRole("heading", { name: "Permission denied on /root" })).toBeOnTheScreen();
  });

  test("renames a file through the screen reader's action", async () => {
    device.services.host.files.addFile("/home/deploy/index.php");
    renderApp(device, `/servers/${await addTrustedServer(device)}`);
    const row = await screen.findByRole("button", { name: /^index\.php/ });

    fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "Rename" } });
    fireEvent.changeText(await screen.findByLabelText("Name"), "home.php");
    fireEvent.press(screen.getByRole("button", { name: "Rename" }));

    expect(await screen.findByRole("button", { name: /^home\.php/ })).toBeOnTheScreen();
  });
});

test("hides the screen behind a sheet from screen readers", async () => {
  await addServer(device);
  renderApp(device);
  const searchField = screen.getByLabelText("Search servers");

  fireEvent.press(screen.getByRole("button", { name: "More" }));

  expect(isHiddenFromAccessibility(searchField)).toBe(true);
});

test("offers a row's menu as a screen reader action", async () => {
  await addServer(device);
  renderApp(device);

  const row = screen.getByRole("button", { name: /^Production/ });
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "longpress" } });

  expect(await screen.findByRole("button", { name: "Duplicate" })).toBeOnTheScreen();
});

test("completes a typed group from the existing ones", async () => {
  await addServer(device, { group: "Bakery" });
  renderApp(device, "/server-editor");
  fireEvent.press(await screen.findByRole("button", { name: "Initial path, group and more" }));

  fireEvent.changeText(screen.getByLabelText("Group"), "bak");
  fireEvent.press(screen.getByRole("button", { name: "Bakery" }));

  expect(screen.getByLabelText("Group")).toHaveDisplayValue("Bakery");
});
