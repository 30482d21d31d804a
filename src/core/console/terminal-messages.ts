// The messages between the app and the page in src/webviews/terminal.
import type { TerminalSize } from "@/core/remote/remote-shell";

export interface TerminalAppearance {
  scheme: "light" | "dark";
  fontSize: number;
  /** The accessibility label of the terminal's text input. */
  label: string;
  isReadOnly: boolean;
}

/** Output that was produced for a terminal of `size`. */
export interface ReplaySegment {
  size: TerminalSize;
  base64: string;
}

export interface PromptState {
  /** The text between the prompt and the cursor, or null if the cursor is not at a command prompt. */
  commandLine: string | null;
  isPasswordPrompt: boolean;
  usesApplicationCursorKeys: boolean;
}

export const INITIAL_PROMPT_STATE: PromptState = {
  commandLine: null,
  isPasswordPrompt: false,
  usesApplicationCursorKeys: false,
};

export type TerminalCommand =
  | { type: "configure"; appearance: TerminalAppearance }
  /** The page answers "replay" and "write" with "written". */
  | { type: "replay"; segments: ReplaySegment[] }
  | { type: "write"; base64: string }
  /** Reports input that went to the server, so that the page can look for its echo. */
  | { type: "trackInput"; data: string }
  | { type: "paste"; text: string }
  | { type: "focus" }
  | { type: "blur" }
  | { type: "selectAll" }
  | { type: "copySelection" };

export type TerminalEvent =
  | { type: "written" }
  | { type: "resize"; size: TerminalSize }
  | { type: "input"; data: string }
  /** The terminal's own answer to a query from the server, such as the cursor position. */
  | { type: "report"; data: string }
  | { type: "prompt"; state: PromptState }
  /** The user entered `command`, and the server echoed it. */
  | { type: "command"; command: string }
  | { type: "focus" }
  /** The half of the screen in which the selection starts, or null without a selection. */
  | { type: "selection"; half: "top" | "bottom" | null }
  | { type: "copy"; text: string };

export type SendTerminalCommand = (command: TerminalCommand) => void;
