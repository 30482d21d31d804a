import { createStore } from "zustand/vanilla";
import type { ReadonlyStore } from "@/core/storage/persisted-store";

export interface PendingPrompt<Request, Answer> {
  id: number;
  request: Request;
  respond(answer: Answer): void;
}

/** Questions from code to the user. The state is the pending prompts, oldest first; the UI shows the first. */
export interface PromptQueue<Request, Answer> extends ReadonlyStore<PendingPrompt<Request, Answer>[]> {
  ask(request: Request): Promise<Answer>;
}

export function createPromptQueue<Request, Answer>(): PromptQueue<Request, Answer> {
  const { setState, ...store } = createStore<PendingPrompt<Request, Answer>[]>(() => []);
  let nextId = 0;

  function ask(request: Request): Promise<Answer> {
    return new Promise((resolve) => {
      const id = nextId++;
      function respond(answer: Answer): void {
        setState((prompts) => prompts.filter((prompt) => prompt.id !== id), true);
        resolve(answer);
      }
      setState((prompts) => [...prompts, { id, request, respond }], true);
    });
  }

  return { ...store, ask };
}
