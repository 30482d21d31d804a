import { expect, test } from "./support/fixtures";
import { getButton } from "./support/gestures";
import { getCommandInput, getTerminal, openConsole, submitCommand } from "./support/terminal";

const TERMINAL_CENTER = { x: 195, y: 300 };

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test.beforeEach(async ({ page, openBrowser }) => {
  await openBrowser();
  await openConsole(page);
});

async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  return (type, point?) => session.send("Input.dispatchTouchEvent", { type, touchPoints: point ? [point] : [] });
}

async function dragVertically(page, distancePx) {
  const dispatchTouch = await createTouchscreen(page);
  const { x, y } = TERMINAL_CENTER;
  await dispatchTouch("touchStart", { x, y });
  for (const fraction of [0.25, 0.5, 0.75, 1]) await dispatchTouch("touchMove", { x, y: y + fraction * distancePx });
  await dispatchTouch("touchEnd");
}

async function getFirstRowNumber(page) {
  return Number(await getTerminal(page).locator("> div").first().textContent());
}

test("acceptance 7: uptime is listed in the history, and tapping it fills the input", async ({ page }) => {
  await getCommandInput(page).fill("uptime");
  await getCommandInput(page).press("Enter");
  await expect(getTerminal(page)).toContainText("load");

  await getButton(page, "History").click();
  await getButton(page, "uptime").click();

  await expect(getCommandInput(page)).toHaveValue("uptime");
});

test("masks a password and keeps it out of the history", async ({ page }) => {
  await submitCommand(page, 'read -sp "Password: " key; echo "got $key"');
  await expect(page.getByLabel("Password")).toHaveAttribute("type", "password");

  await page.getByLabel("Password").fill("hunter2");
  await getButton(page, "Send").click();
  await expect(getTerminal(page)).toContainText("got hunter2");
  await getButton(page, "History").click();

  await expect(page.getByRole("dialog")).toContainText("1 command");
  await expect(page.getByRole("dialog")).not.toContainText("hunter2");
});

test("keeps the shell and its scrollback through another screen and a rotation", async ({ page }) => {
  await submitCommand(page, "portrait=$COLUMNS; echo $((6 * 7))");
  await expect(getTerminal(page)).toContainText("42");

  await getButton(page, "Back").click();
  await page.setViewportSize({ width: 844, height: 390 });
  await openConsole(page);
  await submitCommand(page, 'echo "wider=$(($(tput cols) > portrait))"');

  await expect(getTerminal(page)).toContainText(/42.*wider=1/);
});

test("types keys and converted Japanese text into the tapped terminal", async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await page.touchscreen.tap(TERMINAL_CENTER.x, TERMINAL_CENTER.y);
  await expect(getTerminal(page)).toHaveClass(/xterm-focus/);

  await page.keyboard.type("printf '<%s>' A");
  await session.send("Input.imeSetComposition", { text: "にほんご", selectionStart: 4, selectionEnd: 4 });
  await session.send("Input.insertText", { text: "日本語" });
  await page.keyboard.press("Enter");

  await expect(getTerminal(page)).toContainText("<A日本語>");
});

test("interrupts endless output with the sticky Ctrl key", async ({ page }) => {
  await submitCommand(page, "yes");
  await expect(getTerminal(page)).toHaveText(/^[y\s]+$/);

  await page.getByRole("switch", { name: "Ctrl" }).click();
  await page.keyboard.type("c");

  await expect(getTerminal(page)).toContainText("deploy@web1");
});

test("scrolls the scrollback with a finger", async ({ page }) => {
  await submitCommand(page, "seq $((2000 + 2000))");
  await expect(getTerminal(page)).toContainText(/4000.*deploy@web1/);
  const firstRowNumber = await getFirstRowNumber(page);

  await dragVertically(page, 200);

  await expect.poll(() => getFirstRowNumber(page)).toBeLessThan(firstRowNumber - 5);
});

test("scrolls a pager with a finger", async ({ page }) => {
  await submitCommand(page, "seq 500 | less");
  await expect.poll(() => getFirstRowNumber(page)).toBe(1);

  await dragVertically(page, -200);

  await expect.poll(() => getFirstRowNumber(page)).toBeGreaterThan(5);
});

test("copies the word under a long press and pastes it", async ({ page }) => {
  await submitCommand(page, "ls *.conf");
  const { x, y, height } = await getTerminal(page).locator("> div", { hasText: "nginx.conf" }).boundingBox();
  const dispatchTouch = await createTouchscreen(page);

  await dispatchTouch("touchStart", { x: x + 20, y: y + height / 2 });
  await getButton(page, "Copy").waitFor();
  await dispatchTouch("touchEnd");
  await getButton(page, "Copy").click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("nginx.conf");
  await getButton(page, "More").click();
  await getButton(page, "Paste").click();

  await expect(getTerminal(page)).toContainText("$ nginx.conf");
});
