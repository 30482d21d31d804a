import { createHeadlessPage } from "@test/support/headless-page";

const PROMPT = "deploy@web1:~$ ";
const CURSOR_POSITION_QUERY = "\x1b[6n";
const ENTER_ALTERNATE_SCREEN = "\x1b[?1049h\x1b[H";

let events;
let page;

const toBase64 = (text) => Buffer.from(text).toString("base64");
const getEvents = (type) => events.filter((event) => event.type === type);
const getCommands = () => getEvents("command").map((event) => event.command);
const sendInput = (data) => page.handleCommand({ type: "trackInput", data });

function sendAndParse(command) {
  page.handleCommand(command);
  return new Promise((resolve) => page.terminal.write("", resolve));
}

function writeOutput(text) {
  return sendAndParse({ type: "write", base64: toBase64(text) });
}

function openPage(replayText) {
  events = [];
  page = createHeadlessPage((event) => events.push(event));
  return sendAndParse({
    type: "replay",
    segments: [{ size: { columns: 48, rows: 20 }, base64: toBase64(replayText) }],
  });
}

beforeEach(() => openPage(PROMPT));

test("answers a query from the server", async () => {
  await writeOutput(CURSOR_POSITION_QUERY);

  expect(getEvents("report")).toEqual([{ type: "report", data: "\x1b[1;16R" }]);
});

test("does not answer a replayed query", async () => {
  await openPage(CURSOR_POSITION_QUERY);

  expect([...getEvents("report"), ...getEvents("input")]).toEqual([]);
});

test("replaces the screen with a second replay", async () => {
  await sendAndParse({ type: "replay", segments: [{ size: { columns: 48, rows: 20 }, base64: toBase64("replayed") }] });

  expect(page.getLines()).toEqual(["replayed"]);
});

test("reports a command that was typed key by key and corrected", async () => {
  for (const key of "lz\x7fs\r") sendInput(key);

  await writeOutput("lz\b\x1b[Ks\r\n");

  expect(getCommands()).toEqual(["ls"]);
});

test("reports a command that the shell recalled", async () => {
  sendInput("\x1b[A");
  await writeOutput("uptime");

  sendInput("\r");
  await writeOutput("\r\n");

  expect(getCommands()).toEqual(["uptime"]);
});

test("reports the command after a program that was quit with one key", async () => {
  await writeOutput("\r\n:");
  sendInput("q");
  await writeOutput(`\r\x1b[K${PROMPT}`);

  sendInput("ls\r");
  await writeOutput("ls\r\n");

  expect(getCommands()).toEqual(["ls"]);
});

test.each([
  ["a prompt without a terminator", "\r\n➜  ~ ", "ls\r\n"],
  ["a prompt that is redrawn on Enter", "", "\r\x1b[K❯ ls\r\n"],
  ["a shell inside tmux", ENTER_ALTERNATE_SCREEN + PROMPT, "ls\r\n"],
])("reports a command at %s", async (_name, prompt, echo) => {
  await writeOutput(prompt);

  sendInput("ls\r");
  await writeOutput(echo);

  expect(getCommands()).toEqual(["ls"]);
});

test.each([
  ["is not echoed", "\r\nkey ", "hunter2", "\r\n"],
  ["is not echoed and has no prompt", "\r\n", "hunter2", "got hunter2\r\n"],
  ["is not echoed and occurs in its prompt", "\r\nroot>deploy key ", "deploy", "\r\n"],
  ["is echoed as asterisks", "\r\nkey ", "hunter2", "*******\r\n"],
  ["arrives before the password prompt", "\r\n", "hunter2", "hunter2\r\nPassword: \r\n"],
  ["answers a question", "\r\nContinue? [Y/n] ", "y", "y\r\n"],
  ["is typed in an editor", `${ENTER_ALTERNATE_SCREEN}# `, "comment", "comment\r\n"],
  ["starts with a space", "", " export KEY=1", " export KEY=1\r\n"],
])("does not report input that %s", async (_name, prompt, text, echo) => {
  await writeOutput(prompt);

  sendInput(`${text}\r`);
  await writeOutput(echo);

  expect(getCommands()).toEqual([]);
});

test.each([
  ["[sudo] password for deploy: ", true],
  ["Enter passphrase for key '/home/deploy/.ssh/id_ed25519': ", true],
  ["[sudo] Mot de passe de deploy : ", true],
  ["[sudo] deploy のパスワード:", true],
  ["[sudo] deploy 的密码：", true],
  ["deploy@web1:~/password-reset$ ", false],
  ["Username: ", false],
])("classifies %j as isPasswordPrompt=%s", async (prompt, expected) => {
  await writeOutput(`\r\n${prompt}`);

  expect(getEvents("prompt").at(-1).state.isPasswordPrompt).toBe(expected);
});
