import { indentMore } from "@codemirror/commands";
import { indentUnit } from "@codemirror/language";
import type { EditorView } from "@codemirror/view";
import type { LanguageName } from "@/core/editor/languages";

// The indentation of the first indented line that does not continue a block comment.
const FIRST_INDENT = /^(\t| {2,8}(?=[^\s*]))/m;

/** Returns the indentation step of `text`. Make requires tabs, and YAML forbids them. */
export function detectIndentUnit(text: string, language: LanguageName | null): string {
  const unit = FIRST_INDENT.exec(text)?.[1] ?? "\t";
  if (language === "Makefile") return "\t";
  return language === "YAML" && unit === "\t" ? "  " : unit;
}

export function insertText(view: EditorView, text: string): void {
  if (view.state.readOnly) return;
  view.dispatch(view.state.replaceSelection(text), { scrollIntoView: true, userEvent: "input.type" });
}

/** Indents the selected lines, or inserts one indentation step at the cursor. */
export function insertIndent(view: EditorView): boolean {
  if (view.state.readOnly || !view.state.selection.main.empty) return indentMore(view);
  insertText(view, view.state.facet(indentUnit));
  return true;
}
