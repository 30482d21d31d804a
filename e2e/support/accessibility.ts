import { expect, type Page } from "@playwright/test";
import axeCore from "axe-core";

declare const axe: typeof axeCore;

/** The preview's stand-in for the system's toasts. */
export const TOASTER_SELECTOR = "[data-sonner-toaster]";

const MIN_TARGET_SIZE_PT = 44;
const CONTROL_SELECTOR = `button, input, textarea, a[href], [role=button], [role=link], [role=tab], [role=radio],
  [role=checkbox], [role=switch]`;

async function findAxeViolations(page: Page): Promise<string[]> {
  for (const frame of page.frames()) {
    const isInjected = await frame.evaluate(() => "axe" in window);
    // Unlike a script element, evaluation is exempt from a web view's Content Security Policy.
    if (!isInjected) await frame.evaluate(axeCore.source);
  }
  const { violations } = await page.evaluate(
    (selector) => axe.run({ exclude: [selector] }, { resultTypes: ["violations"] }),
    TOASTER_SELECTOR,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => !control.closest("[aria-hidden=true]"))
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `target-size: "${ariaLabel ?? textContent}" is ${offsetWidth} by ${offsetHeight}`,
          ),
      MIN_TARGET_SIZE_PT,
    );
}

/** Fails the test if axe reports a serious or critical violation, or a visible control is under 44 by 44 pt. */
export async function expectAccessible(page: Page): Promise<void> {
  expect.soft([...(await findAxeViolations(page)), ...(await findSmallTargets(page))]).toEqual([]);
}
