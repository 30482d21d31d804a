// xterm.js 6.0 handles no touch events. A tap reaches it as a mouse click; this module adds scrolling and selection.
import type { Terminal } from "@xterm/xterm";
import { createTouchSelection, type Point } from "./touch-selection";

const LONG_PRESS_MS = 450;
const DRAG_THRESHOLD_PX = 8;
const DECELERATION_PER_MS = 0.997;
const MIN_VELOCITY_PX_PER_MS = 0.05;
/** A finger that rests this long before lifting starts no inertial scroll. */
const MAX_RELEASE_DELAY_MS = 80;

export function installTouchGestures(terminal: Terminal, container: HTMLElement, screen: HTMLElement): void {
  const selection = createTouchSelection(terminal, screen);
  let gesture: "tap" | "scroll" | "select" = "tap";
  let lastPoint: Point = { clientX: 0, clientY: 0 };
  let lastTimestamp = 0;
  let velocity = 0;
  let remainderPx = 0;
  let longPressTimer = 0;
  let inertiaFrame = 0;

  function isScrolledByProgram(): boolean {
    return terminal.buffer.active.type === "alternate" || terminal.modes.mouseTrackingMode !== "none";
  }

  function scrollByPixels(distancePx: number): void {
    const rowHeight = screen.clientHeight / terminal.rows;
    const rowCount = Math.trunc((remainderPx + distancePx) / rowHeight);
    remainderPx += distancePx - rowCount * rowHeight;
    if (!isScrolledByProgram()) {
      terminal.scrollLines(rowCount);
      return;
    }
    // xterm.js turns a wheel event into the arrow key or the mouse report that the program expects.
    const wheelInit = { ...lastPoint, deltaY: Math.sign(rowCount), deltaMode: WheelEvent.DOM_DELTA_LINE };
    for (let index = 0; index < Math.abs(rowCount); index++) {
      terminal.element?.dispatchEvent(new WheelEvent("wheel", wheelInit));
    }
  }

  function continueInertia(previousTimestamp: number): void {
    if (Math.abs(velocity) < MIN_VELOCITY_PX_PER_MS || isScrolledByProgram()) return;
    inertiaFrame = requestAnimationFrame((timestamp) => {
      const elapsedMs = Math.max(0, timestamp - previousTimestamp);
      scrollByPixels(velocity * elapsedMs);
      velocity *= DECELERATION_PER_MS ** elapsedMs;
      continueInertia(timestamp);
    });
  }

  function handleTouchStart({ touches: [{ clientX, clientY }], timeStamp }: TouchEvent): void {
    cancelAnimationFrame(inertiaFrame);
    clearTimeout(longPressTimer);
    gesture = "tap";
    lastPoint = { clientX, clientY };
    lastTimestamp = timeStamp;
    longPressTimer = window.setTimeout(() => {
      gesture = "select";
      selection.selectWord(lastPoint);
    }, LONG_PRESS_MS);
  }

  function handleTouchMove({ touches: [{ clientX, clientY }], timeStamp }: TouchEvent): void {
    const distancePx = lastPoint.clientY - clientY;
    if (gesture === "select") {
      selection.extendSelection({ clientX, clientY });
    } else if (gesture === "scroll" || Math.hypot(lastPoint.clientX - clientX, distancePx) > DRAG_THRESHOLD_PX) {
      clearTimeout(longPressTimer);
      gesture = "scroll";
      velocity = distancePx / Math.max(1, timeStamp - lastTimestamp);
      lastPoint = { clientX, clientY };
      lastTimestamp = timeStamp;
      scrollByPixels(distancePx);
    }
  }

  function handleTouchEnd(event: TouchEvent): void {
    clearTimeout(longPressTimer);
    // The emulated click would clear the selection and open the keyboard.
    if (gesture !== "tap" && event.cancelable) event.preventDefault();
    if (gesture === "scroll" && event.timeStamp - lastTimestamp < MAX_RELEASE_DELAY_MS)
      continueInertia(performance.now());
  }

  function handleContextMenu(event: MouseEvent): void {
    // Android reports a long press as a right click, for which xterm.js would focus its text area.
    if (!("pointerType" in event) || event.pointerType !== "touch") return;
    event.preventDefault();
    event.stopPropagation();
  }

  container.addEventListener("touchstart", handleTouchStart, { passive: true });
  container.addEventListener("touchmove", handleTouchMove, { passive: true });
  container.addEventListener("touchend", handleTouchEnd);
  container.addEventListener("touchcancel", handleTouchEnd);
  container.addEventListener("contextmenu", handleContextMenu, { capture: true });
}
