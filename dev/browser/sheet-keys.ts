import type { Services } from "@/services/services";
import { getStores } from "@/stores/stores";

const TAB_STOP_SELECTOR = `:is(button, input, textarea, [tabindex="0"]):not(:disabled, [tabindex="-1"])`;

/** Returns undefined while a dialog is open, because dialogs handle their own keys. */
function findTopSheet(): Element | undefined {
  if (document.querySelector("[role=alertdialog], dialog[open]")) return undefined;
  return [...document.querySelectorAll("[role=dialog]")].at(-1);
}

function trapFocus(event: KeyboardEvent, tabStops: HTMLElement[]): void {
  const orderedStops = event.shiftKey ? [...tabStops].reverse() : tabStops;
  const hasNextStop = orderedStops.slice(0, -1).some((tabStop) => tabStop === document.activeElement);
  if (hasNextStop) return;
  event.preventDefault();
  orderedStops.at(0)?.focus();
}

/** Keeps Tab inside an open sheet, and closes it on Escape, which Android delivers as the back button. */
export function installSheetKeys(services: Services): void {
  async function handleKeyDown(event: KeyboardEvent): Promise<void> {
    const sheet = findTopSheet();
    if (!sheet) return;
    const tabStops = [...sheet.querySelectorAll<HTMLElement>(TAB_STOP_SELECTOR)];
    if (event.key === "Tab") trapFocus(event, tabStops);
    if (event.key !== "Escape") return;
    const { i18n } = await getStores(services);
    const dismissLabels: string[] = [i18n.t("common.close"), i18n.t("common.cancel")];
    tabStops.find((tabStop) => dismissLabels.includes(tabStop.ariaLabel ?? ""))?.click();
  }

  window.addEventListener("keydown", handleKeyDown, { capture: true });
}
