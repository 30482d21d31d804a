import type { StoreApi } from "zustand/vanilla";
import type { DraftStore } from "./draft-store";
import { type EditorState, hasUnsavedChanges } from "./editor-state";
import type { FileLocation } from "./file-access";

const WRITE_INTERVAL_MS = 500;

/** Mirrors a session's unsaved text in its draft. A failure is published as the state's `draftError`. */
export interface DraftWriter {
  /** Flushes within WRITE_INTERVAL_MS, also while the user keeps typing. */
  scheduleFlush(): void;
  /** Writes the unsaved text, or deletes the draft if there is none. */
  flush(): Promise<void>;
}

export function createDraftWriter(
  drafts: DraftStore,
  location: FileLocation,
  { getState, setState }: StoreApi<EditorState>,
): DraftWriter {
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const state = getState();
    if (!state.document || state.offersDraft) return;
    const { text, savedText } = state.document;
    try {
      if (hasUnsavedChanges(state)) await drafts.writeDraft(location, { text, savedText });
      else await drafts.deleteDraft(location);
      setState({ draftError: undefined });
    } catch (draftError) {
      setState({ draftError });
    }
  }

  return {
    flush,
    scheduleFlush() {
      timer ??= setTimeout(flush, WRITE_INTERVAL_MS);
    },
  };
}
