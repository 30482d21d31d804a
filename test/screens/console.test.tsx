import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { INITIAL_PROMPT_STATE } from "@/core/console/terminal-messages";
import { RemoteError } from "@/core/remote/remote-error";
import { openConsole } from "@/lib/server-routes";
import { READY_MESSAGE } from "@/webviews/ready-message";
import { createFakeShell } from "../fakes/fake-shell";
import { renderApp } from "../support/render-app";
import { addTrustedServer, createTestDevice } from "../support/test-device";

let device;
let shell;
let serverId;
beforeEach(async () => {
  device = await createTestDevice();
  shell = createFakeShell();
  device.services.host.shell = shell;
  serverId = await addTrustedServer(device);
});

const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime();
}

async function openScreen(name) {
  renderApp(device, `/servers/${serverId}/${name}`);
  await advanceTime();
}

test.each(["console", "processes"])("explains an account without a shell on the %s screen", async (name) => {
  device.services.host.shell = undefined;

  await openScreen(name);

  expect(screen.getByRole("heading", { name: "This account has no shell" })).toBeOnTheScreen();
});

describe("Console", () => {
  const getPage = () => device.services.webViewPages.at(-1);

  async function postEvent(event) {
    act(() => getPage().postMessage(JSON.stringify(event)));
    await advanceTime();
  }

  async function loadPage() {
    act(() => getPage().postMessage(READY_MESSAGE));
    await postEvent({ type: "resize", size: { columns: 48, rows: 30 } });
  }

  beforeEach(async () => {
    await openScreen("console");
    await loadPage();
    await act(() => shell.terminals[0].onStdout(Buffer.from("web1$ ")));
  });

  test("replays the output of the same shell after the web view is killed", async () => {
    act(() => getPage().terminate());

    await loadPage();

    const { segments } = getPage().commands.find((command) => command.type === "replay");
    expect(Buffer.from(segments.at(-1).base64, "base64").toString()).toBe("web1$ ");
    expect(shell.terminals).toHaveLength(1);
  });

  test("displays output again after a second Console above it has closed", async () => {
    const firstPage = getPage();
    act(() => openConsole(serverId));
    await loadPage();
    firstPage.commands.length = 0;

    act(() => router.back());

    expect(firstPage.commands).toMatchObject([{ type: "replay" }]);
  });

  test("masks the input line at a password prompt", async () => {
    await postEvent({ type: "prompt", state: { ...INITIAL_PROMPT_STATE, isPasswordPrompt: true } });

    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);
  });

  test("inserts a symbol at the caret of the input line", async () => {
    fireEvent.changeText(screen.getByLabelText("Command"), "ls l");
    fireEvent(screen.getByLabelText("Command"), "selectionChange", {
      nativeEvent: { selection: { start: 4, end: 4 } },
    });

    await pressButton("Left arrow");
    await pressButton("-");

    expect(screen.getByLabelText("Command")).toHaveDisplayValue("ls -l");
  });

  test("appends a symbol to a suggestion from the history", async () => {
    await postEvent({ type: "command", command: "uptime" });
    fireEvent.changeText(screen.getByLabelText("Command"), "up");

    await pressButton("Insert uptime");
    await pressButton("|");

    expect(screen.getByLabelText("Command")).toHaveDisplayValue("uptime|");
  });

  test("sends a symbol at once while the terminal has the keyboard", async () => {
    await postEvent({ type: "focus" });

    await pressButton("/");

    expect(shell.terminals[0].input).toBe("/");
  });

  test("offers a cd when a shell in use is opened from another directory", async () => {
    await postEvent({ type: "input", data: "vim\r" });

    act(() => router.back());
    act(() => openConsole(serverId, "/srv/my site"));

    expect(await screen.findByRole("button", { name: "Insert cd '/srv/my site'" })).toBeOnTheScreen();
    expect(shell.terminals).toMatchObject([{ input: "vim\r" }]);
  });

  test("starts a fresh shell on Reconnect", async () => {
    shell.terminals[0].exit.reject(new RemoteError("connection-lost"));

    await pressButton("Reconnect");

    expect(shell.terminals).toHaveLength(2);
  });

  test("makes the terminal read-only when its session ends", async () => {
    shell.terminals[0].exit.reject(new RemoteError("connection-lost"));

    await screen.findByRole("button", { name: "Reconnect" });

    expect(getPage().commands.findLast(({ type }) => type === "configure").appearance.isReadOnly).toBe(true);
  });

  test("deletes one command from the history", async () => {
    await postEvent({ type: "command", command: "uptime" });
    await postEvent({ type: "command", command: "ls" });
    await pressButton("History");

    await pressButton("Delete ls");

    expect((await device.stores.getCommandHistory(serverId)).getState()).toMatchObject([{ command: "uptime" }]);
  });
});

describe("Processes", () => {
  test("shows the spec's message if pm2 is not installed", async () => {
    shell.processes = null;

    await openScreen("processes");

    expect(screen.getByRole("heading", { name: "Node process manager not found on this server" })).toBeOnTheScreen();
  });

  test("refreshes after 5 seconds", async () => {
    await openScreen("processes");
    shell.processes[0].status = "errored";

    await advanceTime(5_000);

    expect(screen.getByText("Errored")).toBeOnTheScreen();
  });

  test.each([
    ["the app is in the background", () => act(() => device.services.deviceStatus.setState({ isForeground: false }))],
    ["another screen covers it", () => pressButton("Logs: shop")],
  ])("does not refresh while %s", async (_name, hideScreen) => {
    await openScreen("processes");

    await hideScreen();
    await advanceTime(6_000);

    expect(shell.countScripts("pm2 jlist")).toBe(1);
  });

  test("does not stop a process if the confirmation is cancelled", async () => {
    await openScreen("processes");

    await pressButton("Stop: shop");
    await pressButton("Cancel");

    expect(shell.countScripts("pm2 stop")).toBe(0);
  });

  test("requires a script path in the Start form", async () => {
    await openScreen("start-process");

    await pressButton("Start");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter the path of the script.");
  });
});
