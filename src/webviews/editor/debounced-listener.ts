import type { Extension } from "@codemirror/state";
import { type EditorView, ViewPlugin, type ViewUpdate } from "@codemirror/view";

const DEBOUNCE_MS = 120;

/** Calls `listener` once after a burst of relevant updates. For work that reads the whole document. */
export function createDebouncedListener(
  isRelevant: (update: ViewUpdate) => boolean,
  listener: (view: EditorView) => void,
): Extension {
  return ViewPlugin.define((view) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    return {
      update(update) {
        if (!isRelevant(update)) return;
        clearTimeout(timer);
        timer = setTimeout(() => listener(view), DEBOUNCE_MS);
      },
      destroy: () => clearTimeout(timer),
    };
  });
}
