// A soft keyboard edits the text area and sends no usable key events. xterm.js infers such edits from timers: it drops
// Chinese punctuation on iOS, sends one Backspace for a deleted word, and holds Latin letters back while an Android
// keyboard composes a word. This module sends the difference of each edit instead.
import type { Terminal } from "@xterm/xterm";
import { ENTER, encodeLineEdit } from "@/core/console/key-encoding";

const IME_KEY_CODE = 229;
const PRINTABLE_ASCII = /^[ -~]*$/;

export function installTextInput(terminal: Terminal, container: HTMLElement, textarea: HTMLTextAreaElement): void {
  const isAndroid = navigator.userAgent.includes("Android");
  const preview = document.createElement("div");
  preview.className = "composition-preview";
  textarea.after(preview);
  // Android derives its "no suggestions" input flag from this attribute.
  textarea.autocomplete = "off";
  let sentValue = "";
  /** The IME holds text that the user has yet to convert or confirm. */
  let isConverting = false;

  /** xterm.js assigns the value itself on blur, paste and right click. */
  function beginEdit(): void {
    if (!isConverting) sentValue = textarea.value;
  }

  function sendEdit(): void {
    if (isConverting) return;
    const data = encodeLineEdit(sentValue, textarea.value)
      .replace(/\n/g, ENTER)
      .replace(/\u00a0/g, " ");
    sentValue = textarea.value;
    if (data !== "") terminal.input(data);
  }

  function showComposition(text: string): void {
    isConverting = text !== "";
    preview.textContent = text;
    preview.style.fontSize = `${terminal.options.fontSize}px`;
    preview.style.top = textarea.style.top;
    preview.style.left = `${Math.max(0, Math.min(textarea.offsetLeft, container.clientWidth - preview.offsetWidth))}px`;
  }

  function clearValue(): void {
    textarea.value = "";
    sentValue = "";
  }

  /** Handles an event of the text area in the capture phase, and hides it from xterm.js. */
  function interceptEvent<Type extends keyof HTMLElementEventMap>(
    type: Type,
    listener: (event: HTMLElementEventMap[Type]) => void,
  ): void {
    container.addEventListener(
      type,
      (event) => {
        event.stopPropagation();
        listener(event);
      },
      { capture: true },
    );
  }

  interceptEvent("beforeinput", beginEdit);
  interceptEvent("input", sendEdit);
  interceptEvent("compositionstart", beginEdit);
  interceptEvent("compositionupdate", ({ data }) =>
    showComposition(isAndroid && PRINTABLE_ASCII.test(data) ? "" : data),
  );
  interceptEvent("compositionend", () => {
    showComposition("");
    sendEdit();
  });
  terminal.onKey(clearValue);
  terminal.attachCustomKeyEventHandler(
    (event) => event.type !== "keypress" && !event.isComposing && event.keyCode !== IME_KEY_CODE,
  );
}
