import type { Page } from "@playwright/test";
import { TOASTER_SELECTOR } from "./accessibility";

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1180, height: 820 },
];
const LANGUAGE_TAGS = ["en-GB", "fr-FR", "ja-JP"];
const COLOR_SCHEMES = ["light", "dark"] as const;
const LAYOUT_FRAME_COUNT = 6;

/** The app reads the device's languages again each time it returns to the foreground. */
async function setDeviceLanguage(page: Page, languageTag: string): Promise<void> {
  await page.evaluate((tag) => {
    Object.defineProperty(navigator, "languages", { value: [tag], configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, languageTag);
}

/** A change of size or text takes several frames, because lists and sheets measure their content before they move. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let frame = 0; frame < frameCount; frame++) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}

/**
 * Saves the page in each color scheme, language and window width as `<outputDirectory>/<width>-<language>-<scheme>.png`,
 * then restores its settings. `widths` selects some of the widths.
 */
export async function captureVariants(page: Page, outputDirectory: string, widths?: number[]): Promise<void> {
  const initial = await page.evaluate(() => ({
    viewport: { width: innerWidth, height: innerHeight },
    languageTag: navigator.languages[0],
    isDark: matchMedia("(prefers-color-scheme: dark)").matches,
  }));

  for (const viewport of VIEWPORTS.filter(({ width }) => widths?.includes(width) ?? true)) {
    await page.setViewportSize(viewport);
    for (const languageTag of LANGUAGE_TAGS) {
      await setDeviceLanguage(page, languageTag);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForLayout(page);
        await page.screenshot({
          path: `${outputDirectory}/${viewport.width}-${languageTag}-${colorScheme}.png`,
          style: `${TOASTER_SELECTOR} { display: none }`,
        });
      }
    }
  }

  await page.setViewportSize(initial.viewport);
  await setDeviceLanguage(page, initial.languageTag);
  await page.emulateMedia({ colorScheme: initial.isDark ? "dark" : "light" });
  await waitForLayout(page);
}
