import { createStore } from "zustand/vanilla";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import {
  type ArrowDirection,
  applyControlModifier,
  ENTER,
  encodeArrowKey,
  encodeLineEdit,
  getCommonPrefixLength,
  TAB,
} from "./key-encoding";
import { INITIAL_PROMPT_STATE, type PromptState } from "./terminal-messages";

/** iOS substitutes these while typing, except on the ASCII keyboard, which cannot type Chinese or Japanese. */
const SMART_PUNCTUATION: Partial<Record<string, string>> = {
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "„": '"',
  "«": '"',
  "»": '"',
};
const EM_DASH = "—";

export interface InputLineState {
  text: string;
  /** The next key is sent with Ctrl. */
  isControlActive: boolean;
  isMasked: boolean;
}

/**
 * The command input line and the keys around it. Text stays on the device until Enter, Tab or a vertical arrow. After
 * the latter two, the line mirrors the shell's own, so that it shows the completion or the recalled command.
 */
export interface InputLine extends ReadonlyStore<InputLineState> {
  /** Applies an edit from the keyboard. */
  typeText(text: string): void;
  replaceText(text: string): void;
  submit(): void;
  pressTab(): void;
  pressArrow(direction: ArrowDirection): void;
  /** Sends `data` at once, past the text of the line. */
  sendKey(data: string): void;
  toggleControl(): void;
  setPromptState(state: PromptState): void;
  /** Removes the mirrored text, for when the shell's line changes by other means. */
  stopMirroring(): void;
}

export function createInputLine(sendInput: (data: string) => void): InputLine {
  const { setState, ...store } = createStore<InputLineState>(() => ({
    text: "",
    isControlActive: false,
    isMasked: false,
  }));
  let promptState = INITIAL_PROMPT_STATE;
  /** What the shell's line editor already holds. Null while the line does not mirror it. */
  let mirroredText: string | null = null;

  /** Keeps what the user has typed since the last change of `mirroredText`. */
  function setMirroredText(nextMirroredText: string | null): void {
    if (mirroredText === null) return;
    const { text } = store.getState();
    if (text.startsWith(mirroredText)) setState({ text: (nextMirroredText ?? "") + text.slice(mirroredText.length) });
    mirroredText = nextMirroredText;
  }

  function sendKey(data: string): void {
    setMirroredText(null);
    const { isControlActive } = store.getState();
    sendInput(isControlActive ? applyControlModifier(data) : data);
    if (isControlActive) setState({ isControlActive: false });
  }

  function sendTextAndKey(data: string): void {
    const { text } = store.getState();
    sendInput(encodeLineEdit(mirroredText ?? "", text) + data);
    mirroredText = data !== ENTER && promptState.commandLine !== null ? text : null;
    setState({ text: mirroredText ?? "", isControlActive: false });
  }

  function typeText(nextText: string): void {
    const { text, isControlActive, isMasked } = store.getState();
    const index = getCommonPrefixLength(text, nextText);
    const character = nextText.charAt(index);
    const isSingleInsertion = nextText.length === text.length + 1;
    if (isControlActive && isSingleInsertion) {
      sendKey(character);
      return;
    }
    let typedText = character;
    if (isSingleInsertion && !isMasked) typedText = SMART_PUNCTUATION[character] ?? character;
    if (character === EM_DASH && text[index] === "-") typedText = "--";
    setState({ text: nextText.slice(0, index) + typedText + nextText.slice(index + 1) });
  }

  return {
    ...store,
    sendKey,
    typeText,
    replaceText: (text) => setState({ text }),
    submit: () => sendTextAndKey(ENTER),
    pressTab: () => sendTextAndKey(TAB),
    pressArrow(direction) {
      const data = encodeArrowKey(direction, promptState.usesApplicationCursorKeys);
      const recallsCommand = (direction === "up" || direction === "down") && promptState.commandLine !== null;
      if (recallsCommand) sendTextAndKey(data);
      else sendKey(data);
    },
    toggleControl: () => setState(({ isControlActive }) => ({ isControlActive: !isControlActive })),
    setPromptState(state) {
      // A password whose prompt has timed out must be neither revealed nor sent to the shell.
      if (promptState.isPasswordPrompt && !state.isPasswordPrompt) setState({ text: "" });
      promptState = state;
      setState({ isMasked: state.isPasswordPrompt });
      if (state.commandLine !== null) setMirroredText(state.commandLine);
    },
    stopMirroring: () => setMirroredText(null),
  };
}
