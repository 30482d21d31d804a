import { expect, type Locator, type Page } from "@playwright/test";
import { getButton } from "./gestures";

/** The visible rows of the terminal. */
export function getTerminal(page: Page): Locator {
  return page.frameLocator('iframe[title="Terminal"]').locator(".xterm-rows");
}

export function getCommandInput(page: Page): Locator {
  return page.getByRole("textbox", { name: "Command", exact: true });
}

/** Opens the Console from the Browser and waits for the prompt. */
export async function openConsole(page: Page): Promise<void> {
  await getButton(page, "Console").click();
  await expect(getTerminal(page)).toContainText("deploy@web1:~/bakery$");
}

export async function submitCommand(page: Page, command: string): Promise<void> {
  await getCommandInput(page).fill(command);
  await getButton(page, "Send").click();
}
