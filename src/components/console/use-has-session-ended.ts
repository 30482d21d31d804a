import { useStore } from "zustand";
import type { TerminalSession } from "@/core/console/terminal-session";

/** Whether `terminal` takes no input until the user reconnects. */
export function useHasSessionEnded(terminal: TerminalSession): boolean {
  return useStore(terminal, ({ status }) => status === "exited" || status === "failed");
}
