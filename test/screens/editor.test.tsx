import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { KeyboardController } from "react-native-keyboard-controller";
import { openEditor } from "@/lib/server-routes";
import { READY_MESSAGE } from "@/webviews/ready-message";
import { renderApp } from "../support/render-app";
import { openKeyboardInEachTest } from "../support/soft-keyboard";
import { addTrustedServer, createTestDevice } from "../support/test-device";
import { waitUntil } from "../support/wait-until";

const PATH = "/home/deploy/nginx.conf";

let device;
let serverId;
let file;
beforeEach(async () => {
  jest.useRealTimers();
  device = await createTestDevice();
  serverId = await addTrustedServer(device);
  file = device.services.host.files.addFile(PATH, "listen 80;\n");
});

function getPage() {
  return device.services.webViewPages.at(-1);
}

function getLastCommand(type) {
  return getPage().commands.findLast((command) => command.type === type);
}

/** Waits for pending writes. Drafts are real files, which Jest's fake timers do not wait for. */
function readDraft() {
  return act(() => device.stores.drafts.readDraft({ serverId, path: PATH }));
}

async function pressButton(name) {
  const buttons = await screen.findAllByRole("button", { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

async function openFile() {
  renderApp(device);
  act(() => openEditor(serverId, PATH));
  act(() => getPage().postMessage(READY_MESSAGE));
  await waitFor(() => expect(getLastCommand("load")).toBeDefined());
}

function postStatus() {
  const status = { line: 1, column: 1, lineCount: 2, encoding: "utf8", lineEndings: "lf" };
  act(() => getPage().postMessage(JSON.stringify({ type: "status", status })));
}

function typeAtStart(insert) {
  const { revision } = getLastCommand("load").document;
  act(() => getPage().postMessage(JSON.stringify({ type: "edit", revision, edit: { from: 0, to: 0, insert } })));
}

test("start-up loads neither the editor page nor the terminal page", async () => {
  renderApp(device);
  await screen.findByText("Production");

  expect(device.services.webViewPages).toEqual([]);
});

test("loads the page again after its file could not be read", async () => {
  renderApp(device);
  act(() => openEditor(serverId, PATH));
  act(() => getPage().failLoad(new Error("No space left on device")));

  await pressButton("Try again");
  act(() => getPage().postMessage(READY_MESSAGE));

  await waitFor(() => expect(getLastCommand("load").document.text).toBe("listen 80;\n"));
});

test("gives a restarted web view the unsaved text", async () => {
  await openFile();
  typeAtStart("# ");

  act(() => getPage().terminate());
  act(() => getPage().postMessage(READY_MESSAGE));

  expect(getLastCommand("load").document).toMatchObject({ text: "# listen 80;\n", savedText: "listen 80;\n" });
});

test("writes the draft at once when the app goes to the background", async () => {
  await openFile();
  typeAtStart("# ");

  act(() => device.services.deviceStatus.setState({ isForeground: false }));

  expect((await readDraft()).text).toBe("# listen 80;\n");
});

test.each([
  ["going back", () => router.back()],
  ["returning to the server list", () => router.dismissTo("/")],
])("%s with unsaved changes asks first", async (_description, navigate) => {
  await openFile();
  typeAtStart("# ");

  act(navigate);

  expect(await screen.findByText("Save your changes?")).toBeOnTheScreen();
  expect(screen).toHavePathname(`/servers/${serverId}/editor`);
});

test("Save in the leave prompt writes the file", async () => {
  await openFile();
  typeAtStart("# ");
  await pressButton("Back");
  await screen.findByText("Save your changes?");

  await pressButton("Save");

  await act(() => waitUntil(() => device.services.host.files.getNode(PATH) !== file));
  expect(device.services.host.files.readText(PATH)).toBe("# listen 80;\n");
});

test("Try again after a failed save writes the file", async () => {
  await openFile();
  typeAtStart("# ");
  const changedPassword = jest.replaceProperty(device.services.host, "password", "another password");
  await act(() => device.services.host.dropConnections());
  await pressButton("Save");
  await readDraft();
  await screen.findByText(/Your changes are still in the Editor/);
  changedPassword.restore();

  await pressButton("Try again");

  await act(() => waitUntil(() => device.services.host.files.getNode(PATH) !== file));
  expect(device.services.host.files.readText(PATH)).toBe("# listen 80;\n");
});

test("shows the differences of a conflict", async () => {
  await openFile();
  typeAtStart("# ");
  file.content = Buffer.from("listen 443;\n");

  await pressButton("Save");
  await readDraft();
  await pressButton("Show differences");

  expect(await screen.findByLabelText("On the server: listen 443;")).toBeOnTheScreen();
  expect(screen.getByLabelText("Your version: # listen 80;")).toBeOnTheScreen();
});

test.each([
  ["No write permission", { mode: 0o444 }],
  ["Binary file", { content: Buffer.alloc(16) }],
  ["Over 2 MB", { content: Buffer.alloc(3_000_000, "line\n") }],
])("view mode says: %s", async (reason, attributes) => {
  Object.assign(file, attributes);

  await openFile();

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(getLastCommand("configure").options.isReadOnly).toBe(true);
});

test("the menu changes the page's font size", async () => {
  await openFile();
  postStatus();

  await pressButton("More");
  await pressButton("Larger text");

  await waitFor(() => expect(getLastCommand("configure").options.fontSize).toBe(14));
});

test("the find field sends its text to the page", async () => {
  await openFile();
  await pressButton("Find");

  fireEvent.changeText(screen.getByLabelText("Find"), "listen");

  expect(getLastCommand("setFindQuery").query.search).toBe("listen");
});

describe("with a keyboard that leaves 190 pt", () => {
  openKeyboardInEachTest(190);

  test("hides the header", async () => {
    await openFile();

    expect(screen.queryByRole("heading", { name: "nginx.conf" })).toBeNull();
  });

  test("Hide keyboard dismisses it", async () => {
    await openFile();
    postStatus();

    await pressButton("Hide keyboard");

    expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
  });
});
