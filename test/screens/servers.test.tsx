import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../support/render-app";
import { addServer, createTestDevice } from "../support/test-device";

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
