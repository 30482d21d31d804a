import type { Locator, Page } from "@playwright/test";

/** Finds a button by its whole accessible name. */
export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole("button", { name, exact: true });
}

/** Finds a server or a file by its title. */
export function getRow(page: Page, title: string): Locator {
  return page.getByRole("button", { name: `${title},` }).filter({ has: page.getByText(title, { exact: true }) });
}

/** Holds `row` until its menu opens. */
export async function openRowMenu(row: Locator): Promise<void> {
  await row.hover();
  await row.page().mouse.down();
  await row.page().getByRole("dialog").waitFor();
  await row.page().mouse.up();
}

export async function selectMenuAction(row: Locator, actionName: string): Promise<void> {
  await openRowMenu(row);
  await getButton(row.page().getByRole("dialog"), actionName).click();
}

export async function swipeLeft(row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error("row has no bounding box");
  const { mouse } = row.page();
  const centerY = box.y + box.height / 2;
  await mouse.move(box.x + box.width - 20, centerY);
  await mouse.down();
  await mouse.move(box.x + 40, centerY, { steps: 8 });
  await mouse.up();
}
