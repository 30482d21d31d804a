import type { Page } from "@playwright/test";
import { expectAccessible } from "./accessibility";
import { captureVariants } from "./screenshots";

/**
 * Checks the accessibility of what the page shows, and saves its screenshots if SCREENSHOT_DIRECTORY is set.
 * Pass `widths` for a state that exists in only one of the layouts.
 */
export async function checkState(page: Page, stateName: string, widths?: number[]): Promise<void> {
  await expectAccessible(page);
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (outputDirectory) await captureVariants(page, `${outputDirectory}/${stateName}`, widths);
}
