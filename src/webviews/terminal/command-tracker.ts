// SSH does not tell a client whether the remote PTY echoes. A line therefore counts as a command only once it has
// appeared on the screen behind a prompt, which a password never does.
import type { Terminal } from "@xterm/xterm";
import { BACKSPACE, ENTER, INTERRUPT } from "@/core/console/key-encoding";
import type { PromptState } from "@/core/console/terminal-messages";
import { isMultiplexerPrompt, isPasswordPrompt, isQuestion, isShellPrompt } from "./prompt-patterns";
import { readCompletedLine, readTextAfterCursor, readTextBeforeCursor } from "./screen-text";

/** How long a line that was typed during another command waits for the shell to read it. */
const MAX_PENDING_LINE_FEEDS = 200;
const MAX_PENDING_LINES = 20;

interface TrackedLine {
  /** Empty if the line was typed while another command was running. */
  prompt: string;
  rightPrompt: string;
  /** Null once a key such as Tab has let the shell change the line. */
  typedText: string | null;
  lineFeedCount: number;
}

export interface CommandTracker {
  /** Call it before the echo of `data` is written to the terminal. */
  trackInput(data: string): void;
  getPromptState(): PromptState;
}

/** Line editors pad and break a wrapped line in different ways. */
function removeWhitespace(text: string): string {
  return text.replace(/\s/g, "");
}

/** Returns the text of `line` if `screenText` consists of a prompt, that text and perhaps a right prompt. */
function findEcho({ prompt, rightPrompt, typedText }: TrackedLine, screenText: string): string | undefined {
  if (typedText === null) {
    if (prompt === "" || !screenText.startsWith(prompt)) return undefined;
    const text = screenText.slice(prompt.length).trimEnd();
    return text.endsWith(`  ${rightPrompt}`) ? text.slice(0, -rightPrompt.length) : text;
  }
  const [compactScreen, compactPrompt, compactEcho] = [screenText, prompt, typedText].map(removeWhitespace);
  if (rightPrompt === "" && !compactScreen.endsWith(compactEcho)) return undefined;
  if (compactPrompt !== "" && compactScreen.startsWith(compactPrompt)) {
    return compactScreen.startsWith(compactEcho, compactPrompt.length) ? typedText : undefined;
  }
  // The prompt differs if the line was typed ahead, or if the shell redraws its prompt on Enter.
  const echoIndex = compactScreen.lastIndexOf(compactEcho);
  return echoIndex > 0 && isShellPrompt(compactScreen.slice(0, echoIndex)) ? typedText : undefined;
}

export function createCommandTracker(terminal: Terminal, onCommand: (command: string) => void): CommandTracker {
  let currentLine: TrackedLine | undefined;
  /** Entered lines whose echo has not appeared yet. */
  let pendingLines: TrackedLine[] = [];

  function canPrecedeCommand(prompt: string): boolean {
    return terminal.buffer.active.type === "alternate" ? isMultiplexerPrompt(prompt) : !isQuestion(prompt);
  }

  /** Returns undefined once the cursor has left the line, as after quitting a pager with one key. */
  function getCurrentLine(textBeforeCursor: string): TrackedLine | undefined {
    const isCurrent = currentLine?.prompt
      ? textBeforeCursor.startsWith(currentLine.prompt)
      : !isShellPrompt(textBeforeCursor) && !isQuestion(textBeforeCursor);
    return isCurrent ? currentLine : undefined;
  }

  function startLine(prompt: string): TrackedLine {
    // The shell has read all earlier input when it waits at a new prompt.
    if (prompt !== "") pendingLines = pendingLines.filter((line) => line.lineFeedCount === 0);
    return { prompt, rightPrompt: readTextAfterCursor(terminal).trim(), typedText: "", lineFeedCount: 0 };
  }

  function trackCharacter(line: TrackedLine, character: string): void {
    if (character === ENTER || character === INTERRUPT) {
      currentLine = undefined;
      const isEntered = character === ENTER && line.typedText !== "" && canPrecedeCommand(line.prompt);
      if (isEntered && pendingLines.length < MAX_PENDING_LINES) pendingLines.push(line);
    } else if (line.typedText !== null) {
      if (character === BACKSPACE) line.typedText = Array.from(line.typedText).slice(0, -1).join("");
      else line.typedText = character < " " ? null : line.typedText + character;
    }
  }

  terminal.onLineFeed(() => {
    if (pendingLines.length === 0) return;
    const screenText = readCompletedLine(terminal);
    pendingLines = pendingLines.filter((line) => {
      const command = findEcho(line, screenText);
      // As in bash and fish, a leading space keeps a command out of the history.
      if (command && !command.startsWith(" ")) onCommand(command.trimEnd());
      line.lineFeedCount += 1;
      return command === undefined && line.lineFeedCount < MAX_PENDING_LINE_FEEDS;
    });
  });

  return {
    trackInput(data) {
      const textBeforeCursor = readTextBeforeCursor(terminal);
      currentLine = getCurrentLine(textBeforeCursor);
      for (const character of data) {
        currentLine ??= startLine(textBeforeCursor);
        trackCharacter(currentLine, character);
      }
    },
    getPromptState() {
      const textBeforeCursor = readTextBeforeCursor(terminal);
      const prompt = getCurrentLine(textBeforeCursor)?.prompt ?? textBeforeCursor;
      return {
        commandLine: prompt.endsWith(" ") && canPrecedeCommand(prompt) ? textBeforeCursor.slice(prompt.length) : null,
        isPasswordPrompt: isPasswordPrompt(prompt),
        usesApplicationCursorKeys: terminal.modes.applicationCursorKeysMode,
      };
    },
  };
}
