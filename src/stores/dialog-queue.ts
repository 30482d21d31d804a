import type { PromptQueue } from "@/core/async/prompt-queue";

export interface DialogChoice<Value extends string = string> {
  value: Value;
  label: string;
  variant?: "primary" | "secondary" | "destructive" | "destructiveLink";
}

export interface DialogRequest<Value extends string = string> {
  title: string;
  message: string;
  /** Technical text under a "Details" disclosure. */
  details?: string;
  choices: DialogChoice<Value>[];
  /** The label of the button that dismisses the dialog. Defaults to "Cancel". */
  dismissLabel?: string;
}

/** The answer is the chosen value, or null if the dialog was dismissed. */
export type DialogQueue = PromptQueue<DialogRequest, string | null>;
