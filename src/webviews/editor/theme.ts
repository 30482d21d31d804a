import { HighlightStyle, syntaxHighlighting } from "@codemirror/language";
import type { Extension } from "@codemirror/state";
import { EditorView } from "@codemirror/view";
import { tags } from "@lezer/highlight";
import { FONT_FAMILIES, type ThemeColors } from "@/theme/tokens";
import type { PageOptions } from "./messages";

/** Suffixes for a #rrggbb token. */
const TINT_ALPHA = "24";
const SELECTION_ALPHA = "4d";

function createHighlightStyle(colors: ThemeColors): HighlightStyle {
  return HighlightStyle.define([
    { tag: [tags.comment, tags.meta, tags.quote], color: colors["muted-foreground"] },
    { tag: [tags.keyword, tags.tagName, tags.heading], color: colors["primary-text"] },
    { tag: [tags.string, tags.regexp, tags.url, tags.monospace], color: colors["warning-text"] },
    { tag: [tags.literal, tags.atom, tags.null, tags.unit, tags.propertyName, tags.link], color: colors["info-text"] },
    {
      tag: [
        tags.typeName,
        tags.className,
        tags.inserted,
        tags.function(tags.variableName),
        tags.function(tags.propertyName),
        tags.standard(tags.variableName),
      ],
      color: colors["success-text"],
    },
    { tag: [tags.deleted, tags.invalid], color: colors["destructive-text"] },
    { tag: tags.strong, fontWeight: "bold" },
    { tag: tags.emphasis, fontStyle: "italic" },
  ]);
}

export function createTheme({ colors, scheme, fontSize }: PageOptions): Extension {
  const theme = EditorView.theme(
    {
      "&": {
        height: "100%",
        fontSize: `${fontSize}px`,
        color: colors.foreground,
        backgroundColor: colors.background,
        colorScheme: scheme,
      },
      "&.cm-focused": { outline: "none" },
      "& ::selection": { backgroundColor: colors.primary + SELECTION_ALPHA },
      ".cm-scroller": { fontFamily: `"${FONT_FAMILIES.mono}", monospace`, lineHeight: "1.7" },
      ".cm-content": { padding: "8px 0", caretColor: colors.primary },
      ".cm-line": { padding: "0 16px 0 8px" },
      // Without a gutter, a hanging indent shows where each wrapped line starts.
      ".cm-content:first-child .cm-line": { padding: "0 12px 0 calc(20px + 2ch)", textIndent: "-2ch" },
      ".cm-gutters": { border: "none", color: colors["muted-foreground"], backgroundColor: colors.background },
      ".cm-lineNumbers .cm-gutterElement": { minWidth: "40px", padding: "0 6px 0 10px" },
      ".cm-activeLine, .cm-activeLineGutter": { backgroundColor: colors.card },
      ".cm-changedLineGutter": { boxShadow: `inset 3px 0 ${colors.warning}` },
      ".cm-panels": { display: "none" },
      ".cm-searchMatch": { borderRadius: "2px", backgroundColor: colors.warning + TINT_ALPHA },
      ".cm-searchMatch-selected": { outline: `1.5px solid ${colors.warning}` },
      "&.cm-focused .cm-matchingBracket": { backgroundColor: colors.primary + SELECTION_ALPHA },
      "&.cm-focused .cm-nonmatchingBracket": { backgroundColor: colors.destructive + SELECTION_ALPHA },
      ".cm-specialChar": {
        margin: "0 1px",
        padding: "0 2px",
        borderRadius: "3px",
        fontSize: "0.85em",
        color: colors["destructive-text"],
        backgroundColor: colors.destructive + TINT_ALPHA,
      },
    },
    { dark: scheme === "dark" },
  );
  return [theme, syntaxHighlighting(createHighlightStyle(colors))];
}
