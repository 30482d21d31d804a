import "./page.css";
import { FitAddon } from "@xterm/addon-fit";
import { Unicode11Addon } from "@xterm/addon-unicode11";
import { Terminal } from "@xterm/xterm";
import { ESCAPE } from "@/core/console/key-encoding";
import type { TerminalAppearance, TerminalCommand, TerminalEvent } from "@/core/console/terminal-messages";
import type { TerminalSize } from "@/core/remote/remote-shell";
import { FONT_FAMILIES } from "@/theme/tokens";
import { listenForCommands, postEvent } from "../bridge";
import { createTerminalStream } from "./terminal-stream";
import { getTerminalTheme } from "./terminal-theme";
import { installTextInput } from "./text-input";
import { installTouchGestures } from "./touch-gestures";

const SCROLLBACK_ROWS = 5_000;
const SCROLLBAR_WIDTH_PX = 6;
/** The keyboard's animation resizes the page in each frame, and each resize makes the remote program redraw. */
const RESIZE_DEBOUNCE_MS = 50;

const postTerminalEvent = postEvent<TerminalEvent>;
const container = document.body.appendChild(document.createElement("main"));
const fitAddon = new FitAddon();
const terminal = new Terminal({
  allowProposedApi: true,
  fontFamily: `"${FONT_FAMILIES.mono}", monospace`,
  lineHeight: 1.1,
  minimumContrastRatio: 4.5,
  overviewRuler: { width: SCROLLBAR_WIDTH_PX },
  scrollback: SCROLLBACK_ROWS,
});
const stream = createTerminalStream(terminal, measureSize, postTerminalEvent);

/** Returns undefined while another screen hides the page. */
function measureSize(): TerminalSize | undefined {
  const dimensions = container.clientHeight > 0 ? fitAddon.proposeDimensions() : undefined;
  return dimensions && { columns: dimensions.cols, rows: dimensions.rows };
}

function applyAppearance({ scheme, fontSize, label, isReadOnly }: TerminalAppearance): void {
  const theme = getTerminalTheme(scheme);
  terminal.options = {
    theme,
    fontSize,
    disableStdin: isReadOnly,
    cursorInactiveStyle: isReadOnly ? "none" : "outline",
  };
  terminal.textarea?.setAttribute("aria-label", label);
  terminal.textarea?.toggleAttribute("disabled", isReadOnly);
  document.body.style.cssText = `background: var(--background); --background: ${theme.background}; --foreground: ${theme.foreground}; --accent: ${theme.cursor}`;
  stream.fitTerminal();
}

function reportSelection(): void {
  const start = terminal.getSelectionPosition()?.start;
  const half = start && start.y - terminal.buffer.active.viewportY < terminal.rows / 2 ? "top" : "bottom";
  postTerminalEvent({ type: "selection", half: start ? half : null });
}

/** Unlike `terminal.selectAll`, it leaves out the empty rows below the text. */
function selectAllText(): void {
  const buffer = terminal.buffer.active;
  let lastRow = buffer.length - 1;
  while (lastRow > 0 && !buffer.getLine(lastRow)?.translateToString(true)) lastRow -= 1;
  terminal.selectLines(0, lastRow);
}

function handleCommand(command: TerminalCommand): void {
  switch (command.type) {
    case "configure":
      applyAppearance(command.appearance);
      break;
    case "paste":
      // An escape character could end the bracketed paste and have the remaining text executed.
      terminal.paste(command.text.split(ESCAPE).join(""));
      break;
    case "focus":
      terminal.focus();
      break;
    case "blur":
      terminal.blur();
      break;
    case "selectAll":
      selectAllText();
      break;
    case "copySelection":
      postTerminalEvent({ type: "copy", text: terminal.getSelection().trimEnd() });
      terminal.clearSelection();
      break;
    default:
      stream.handleCommand(command);
  }
}

function openTerminal(): void {
  terminal.loadAddon(fitAddon);
  terminal.loadAddon(new Unicode11Addon());
  terminal.unicode.activeVersion = "11";
  terminal.open(container);
  const { textarea } = terminal;
  const screen = container.querySelector<HTMLElement>(".xterm-screen");
  if (!textarea || !screen) throw new Error("xterm.js created no text area or screen element");

  // Screen readers can then read the visible rows.
  container.querySelector(".xterm-rows")?.removeAttribute("aria-hidden");
  // xterm.js draws no cursor until it has had the focus or has switched screens.
  terminal.write(`${ESCAPE}[?1047l`);
  installTextInput(terminal, container, textarea);
  installTouchGestures(terminal, container, screen);
  terminal.onSelectionChange(reportSelection);
  textarea.addEventListener("focus", () => postTerminalEvent({ type: "focus" }));

  let resizeTimer = 0;
  new ResizeObserver(() => {
    clearTimeout(resizeTimer);
    resizeTimer = window.setTimeout(stream.fitTerminal, RESIZE_DEBOUNCE_MS);
  }).observe(container);
  listenForCommands(handleCommand);
}

// xterm.js measures its cell size when it opens, so the font must have loaded.
void document.fonts.load(`12px "${FONT_FAMILIES.mono}"`).finally(openTerminal);
