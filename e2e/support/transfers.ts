import { readFileSync } from "node:fs";
import type { Locator, Page } from "@playwright/test";
import { getButton, getRow } from "./gestures";

interface UploadedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createFile(name: string, content: string | Uint8Array): UploadedFile {
  return { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
}

export function getJobRow(page: Page, name: string): Locator {
  return getRow(page, name).and(page.getByRole("button", { name: /, (Download|Upload), / }));
}

/** Opens the Transfers tab from the Browser. */
export function showTransfers(page: Page): Promise<void> {
  return page.getByRole("button", { name: "Show transfers" }).click();
}

export async function uploadFiles(
  page: Page,
  sourceName: string,
  files: string | UploadedFile | UploadedFile[],
): Promise<void> {
  await getButton(page, "Upload").click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("dialog").getByRole("button", { name: sourceName }).click();
  await (await fileChooser).setFiles(files);
}

export async function getPercent(row: Locator): Promise<number> {
  return Number(await row.getByRole("progressbar").getAttribute("aria-valuenow"));
}

/** Returns the content that the share sheet receives for a finished download. */
export async function readSharedFile(row: Locator): Promise<Buffer> {
  await row.click();
  const download = row.page().waitForEvent("download");
  await row.page().getByRole("dialog", { name: "Share sheet" }).getByRole("link").click();
  return readFileSync(await (await download).path());
}
