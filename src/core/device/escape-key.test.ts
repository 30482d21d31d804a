import { createFakeKeyboard } from "@test/fakes/fake-keyboard";
import { createEscapeKey } from "./escape-key";

let keyboard, closedModals, removeSheetHandler, removeDialogHandler;
beforeEach(() => {
  keyboard = createFakeKeyboard();
  closedModals = [];
  const escapeKey = createEscapeKey(keyboard.captureEscapeKey);
  removeSheetHandler = escapeKey.addHandler(() => closedModals.push("sheet"));
  removeDialogHandler = escapeKey.addHandler(() => closedModals.push("dialog"));
});

test("only the newest handler receives the key", () => {
  keyboard.pressEscape();

  expect(closedModals).toEqual(["dialog"]);
});

test("the previous handler receives the key once the newest is removed", () => {
  removeDialogHandler();

  keyboard.pressEscape();

  expect(closedModals).toEqual(["sheet"]);
});

test("removing the oldest handler keeps the key captured for the newest", () => {
  removeSheetHandler();

  keyboard.pressEscape();

  expect(closedModals).toEqual(["dialog"]);
});

test("without a handler, the key reaches the focused view", () => {
  removeDialogHandler();
  removeSheetHandler();

  expect(keyboard.pressEscape()).toBe(false);
});
