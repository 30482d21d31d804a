import {
  closeSearchPanel,
  findNext,
  getSearchQuery,
  openSearchPanel,
  SearchQuery,
  search,
  searchPanelOpen,
  setSearchQuery,
} from "@codemirror/search";
import type { EditorState, Extension } from "@codemirror/state";
import { EditorView } from "@codemirror/view";
import { createDebouncedListener } from "./debounced-listener";
import type { FindQuery, FindResult } from "./messages";

const MAX_COUNTED_MATCHES = 999;

function countMatches(state: EditorState): FindResult {
  const query = getSearchQuery(state);
  const result = { isValid: query.valid || query.search === "", matchCount: 0, hasMoreMatches: false, matchNumber: 0 };
  if (!query.valid) return result;

  const { from, to } = state.selection.main;
  const cursor = query.getCursor(state);
  for (let match = cursor.next(); !match.done; match = cursor.next()) {
    if (result.matchCount === MAX_COUNTED_MATCHES) return { ...result, hasMoreMatches: true };
    result.matchCount += 1;
    if (match.value.from === from && match.value.to === to) result.matchNumber = result.matchCount;
  }
  return result;
}

export function createFindExtension(onResult: (result: FindResult) => void): Extension {
  return [
    search({
      // The fields are native, but CodeMirror highlights matches only while a panel is open. At the bottom, the hidden
      // panel would count as covering the whole view, and matches would be scrolled past the top edge.
      createPanel: () => ({ dom: document.createElement("div"), top: true }),
      scrollToMatch: (range) => EditorView.scrollIntoView(range, { y: "center" }),
    }),
    createDebouncedListener(
      ({ state, transactions }) => transactions.length > 0 && searchPanelOpen(state),
      (view) => onResult(countMatches(view.state)),
    ),
  ];
}

/** Highlights the matches of `findQuery` and selects the first from the cursor on. Null ends the search. */
export function setFindQuery(view: EditorView, findQuery: FindQuery | null): void {
  if (!findQuery) {
    closeSearchPanel(view);
    return;
  }
  const query = new SearchQuery({ ...findQuery, literal: !findQuery.regexp });
  openSearchPanel(view);
  view.dispatch({ effects: setSearchQuery.of(query), selection: { anchor: view.state.selection.main.from } });
  if (query.valid) findNext(view);
}
