import { MAX_REPLAY_BYTES } from "./replay-buffer";
import { createTerminalOutput, MAX_PENDING_BYTES } from "./terminal-output";

let output;
let commands;
beforeEach(() => {
  jest.useFakeTimers();
  output = createTerminalOutput();
});
afterEach(() => jest.useRealTimers());

const decodeText = ({ base64 }) => Buffer.from(base64, "base64").toString();

function attachPage() {
  commands = [];
  const detachPage = output.attachPage((command) => commands.push(command));
  output.acknowledgeBatch();
  return detachPage;
}

function getReplayText() {
  attachPage();
  return commands[0].segments.map(decodeText).join("");
}

/** Returns a mock that is called when the output accepts more. */
function saturateOutput() {
  const onWritable = jest.fn();
  void output.write(Buffer.from("in flight"));
  void output.write(Buffer.alloc(MAX_PENDING_BYTES)).then(onWritable);
  return onWritable;
}

test("joins the chunks that arrive while a batch is in flight", () => {
  attachPage();

  for (const text of ["a", "b", "c"]) void output.write(Buffer.from(text));
  output.acknowledgeBatch();

  expect(commands.slice(1).map(decodeText)).toEqual(["a", "bc"]);
});

test("applies backpressure until the page acknowledges a batch", async () => {
  attachPage();
  const onWritable = saturateOutput();
  await jest.runAllTimersAsync();
  expect(onWritable).not.toHaveBeenCalled();

  output.acknowledgeBatch();
  await jest.runAllTimersAsync();

  expect(onWritable).toHaveBeenCalled();
});

test("keeps accepting output after the page is detached", async () => {
  const detachPage = attachPage();
  const onWritable = saturateOutput();

  detachPage();
  await jest.runAllTimersAsync();

  expect(onWritable).toHaveBeenCalled();
});

test("replays only the most recent output", () => {
  void output.write(Buffer.alloc(10 * MAX_REPLAY_BYTES, "y"));
  void output.write(Buffer.from("prompt$ "));

  const text = getReplayText();

  expect(text.length).toBeLessThanOrEqual(MAX_REPLAY_BYTES);
  expect(text.endsWith("yprompt$ ")).toBe(true);
});

test("replays the terminal modes that evicted output has set", () => {
  void output.write(Buffer.from("\x1b[?2004h\x1b[?1049;1h\x1b[?2004l"));
  void output.write(Buffer.alloc(2 * MAX_REPLAY_BYTES, "y"));

  expect(getReplayText().replaceAll("y", "")).toBe("\x1b[?1049h\x1b[?1h\x1b[?2004l");
});

test("replays output at the size for which it was produced", () => {
  output.setSize({ columns: 48, rows: 30 });
  void output.write(Buffer.from("portrait"));
  output.setSize({ columns: 110, rows: 12 });
  void output.write(Buffer.from("landscape"));

  attachPage();

  expect(commands[0].segments.slice(1).map((segment) => [segment.size.columns, decodeText(segment)])).toEqual([
    [48, "portrait"],
    [110, "landscape"],
  ]);
});
