import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../support/render-app";
import { addTrustedServer, createTestDevice } from "../support/test-device";

function findRow(name) {
  return screen.findByRole("button", { name: new RegExp(`^${name},`) });
}

beforeEach(async () => {
  const device = await createTestDevice();
  const serverId = await addTrustedServer(device);
  device.services.host.files.addFile("/home/deploy/index.php");
  device.services.host.files.addFile("/home/deploy/assets/site.css");
  renderApp(device, `/servers/${serverId}`);
  await findRow("assets");
});

test("hides the rows of the previous directory while the next one loads", async () => {
  fireEvent.press(await findRow("assets"));

  expect(screen.queryByRole("button", { name: /^index\.php,/ })).toBeNull();
  expect(await findRow("site.css")).toBeOnTheScreen();
});

test("opening a directory closes the filter", async () => {
  fireEvent.press(screen.getByRole("button", { name: "Filter by name" }));
  fireEvent.changeText(screen.getByRole("searchbox"), "assets");

  fireEvent.press(await findRow("assets"));

  expect(await findRow("site.css")).toBeOnTheScreen();
  expect(screen.queryByRole("searchbox")).toBeNull();
});

test("leaving a directory ends selection mode", async () => {
  fireEvent.press(await findRow("assets"));
  fireEvent(await findRow("site.css"), "longPress");
  fireEvent.press(await screen.findByRole("button", { name: "Select" }));
  await screen.findByText("1 selected");

  fireEvent.press(screen.getByRole("button", { name: "deploy" }));

  expect(await findRow("index.php")).toBeOnTheScreen();
  expect(screen.queryByText(/selected/)).toBeNull();
});
