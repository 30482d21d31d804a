import { createInputLine } from "./input-line";
import { INITIAL_PROMPT_STATE } from "./terminal-messages";

let sentInput;
let inputLine;
beforeEach(() => {
  sentInput = [];
  inputLine = createInputLine((data) => sentInput.push(data));
  setPromptState({ commandLine: "" });
});

function setPromptState(state) {
  inputLine.setPromptState({ ...INITIAL_PROMPT_STATE, ...state });
}

function completeText(text, completedText) {
  inputLine.replaceText(text);
  inputLine.pressTab();
  setPromptState({ commandLine: completedText });
}

test("sends only the difference from a completed line", () => {
  completeText("cat ngi", "cat nginx.conf ");

  inputLine.replaceText("cat nginx.bak");
  inputLine.submit();

  expect(sentInput).toEqual(["cat ngi\t", `${"\x7f".repeat(5)}bak\r`]);
});

test("keeps text that is typed before the completion arrives", () => {
  inputLine.replaceText("cat ngi");
  inputLine.pressTab();
  inputLine.typeText("cat ngi| less");

  setPromptState({ commandLine: "cat nginx.conf " });

  expect(inputLine.getState().text).toBe("cat nginx.conf | less");
});

test("does not send a completed line again after a key went to the terminal", () => {
  completeText("cat ngi", "cat nginx.conf ");

  inputLine.sendKey("x");
  inputLine.submit();

  expect(sentInput).toEqual(["cat ngi\t", "x", "\r"]);
});

test("shows the command that the up arrow recalls", () => {
  inputLine.pressArrow("up");

  setPromptState({ commandLine: "uptime" });

  expect(inputLine.getState().text).toBe("uptime");
});

test("sends application cursor keys when the program asks for them", () => {
  setPromptState({ usesApplicationCursorKeys: true });

  inputLine.pressArrow("down");

  expect(sentInput).toEqual(["\x1bOB"]);
});

test("applies Ctrl to the next character of the input line only", () => {
  inputLine.toggleControl();

  inputLine.typeText("c");
  inputLine.typeText("d");

  expect(sentInput).toEqual(["\x03"]);
  expect(inputLine.getState().text).toBe("d");
});

test.each([
  ["R", "\x12"],
  [" ", "\x00"],
  ["\x1b[D", "\x1b[1;5D"],
  ["語", "語"],
])("applies Ctrl to the terminal key %j", (data, expected) => {
  inputLine.toggleControl();

  inputLine.sendKey(data);

  expect(sentInput).toEqual([expected]);
});

test("discards a password when its prompt disappears", () => {
  setPromptState({ isPasswordPrompt: true });
  inputLine.replaceText("hunter2");

  setPromptState({ commandLine: "" });

  expect(inputLine.getState()).toMatchObject({ text: "", isMasked: false });
});

test.each([
  ["ls -", "ls —", "ls --"],
  ["echo ", "echo “", 'echo "'],
  ["echo a", "echo ‘a", "echo 'a"],
])("reverts smart punctuation typed after %j", (text, typedText, expected) => {
  inputLine.replaceText(text);

  inputLine.typeText(typedText);

  expect(inputLine.getState().text).toBe(expected);
});

test("keeps typographic quotes in pasted text", () => {
  inputLine.typeText("“it’s”");

  expect(inputLine.getState().text).toBe("“it’s”");
});
