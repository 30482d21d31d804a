import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useStores } from "@/hooks/use-stores";
import { ConflictDialog } from "./conflict-dialog";

/** Shows the oldest unanswered name conflict. */
export function TransferPromptHost(): ReactNode {
  const prompt = useStore(useStores().transfers.conflicts, (prompts) => prompts.at(0));
  return prompt && <ConflictDialog key={prompt.id} request={prompt.request} onAnswer={prompt.respond} />;
}
