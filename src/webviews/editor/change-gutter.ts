import { Compartment, type Extension, Facet, RangeSet, StateEffect, StateField } from "@codemirror/state";
import { type EditorView, GutterMarker, gutterLineClass } from "@codemirror/view";
import { findChangedLines } from "./changed-lines";
import { createDebouncedListener } from "./debounced-listener";
import { splitLines } from "./file-format";

class ChangedLineMarker extends GutterMarker {
  elementClass = "cm-changedLineGutter";
}

const changedLineMarker = new ChangedLineMarker();
const savedTextFacet = Facet.define<string, string>({ combine: ([savedText]) => savedText });
const savedTextCompartment = new Compartment();
const setMarkers = StateEffect.define<RangeSet<GutterMarker>>();

const markerField = StateField.define<RangeSet<GutterMarker>>({
  create: () => RangeSet.empty,
  update: (markers, { effects, changes }) =>
    effects.find((effect) => effect.is(setMarkers))?.value ?? markers.map(changes),
  provide: (field) => gutterLineClass.from(field),
});

function updateMarkers(view: EditorView): void {
  const { doc } = view.state;
  const lineIndexes = findChangedLines(splitLines(view.state.facet(savedTextFacet)), doc.toJSON());
  const markers = lineIndexes.map((lineIndex) => changedLineMarker.range(doc.line(lineIndex + 1).from));
  view.dispatch({ effects: setMarkers.of(RangeSet.of(markers)) });
}

/** Marks the number of each line that differs from `savedText`. */
export function createChangeGutter(savedText: string): Extension {
  return [
    savedTextCompartment.of(savedTextFacet.of(savedText)),
    markerField,
    createDebouncedListener(
      ({ docChanged, startState, state }) =>
        docChanged || startState.facet(savedTextFacet) !== state.facet(savedTextFacet),
      updateMarkers,
    ),
  ];
}

export function setSavedText(view: EditorView, savedText: string): void {
  view.dispatch({ effects: savedTextCompartment.reconfigure(savedTextFacet.of(savedText)) });
}
