const TAB_STOP_SELECTOR = `:is(button, input, textarea, [tabindex="0"]):not(:disabled, [tabindex="-1"])`;

/** Returns undefined while a dialog is open, because dialogs have their own focus trap. */
function findTopSheet(): Element | undefined {
  if (document.querySelector("[role=alertdialog], dialog[open]")) return undefined;
  return [...document.querySelectorAll("[role=dialog]")].at(-1);
}

function trapFocus(event: KeyboardEvent): void {
  const sheet = event.key === "Tab" ? findTopSheet() : undefined;
  if (!sheet) return;
  const tabStops = [...sheet.querySelectorAll<HTMLElement>(TAB_STOP_SELECTOR)];
  if (event.shiftKey) tabStops.reverse();
  const hasNextStop = tabStops.slice(0, -1).some((tabStop) => tabStop === document.activeElement);
  if (hasNextStop) return;
  event.preventDefault();
  tabStops.at(0)?.focus();
}

/** Keeps Tab inside an open sheet. */
export function installSheetFocusTrap(): void {
  window.addEventListener("keydown", trapFocus, { capture: true });
}
