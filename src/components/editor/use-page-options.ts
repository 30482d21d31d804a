import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { type EditorState, isEditable } from "@/core/editor/editor-state";
import { useIsCompact } from "@/hooks/use-is-compact";
import { useScaledFontSize } from "@/hooks/use-scaled-font-size";
import { useStores } from "@/hooks/use-stores";
import { useTheme } from "@/theme/theme";
import type { PageOptions } from "@/webviews/editor/messages";

/** CodeMirror replaces it with a phrase's value. */
const PHRASE_PLACEHOLDER = "$";
/** Fits a row, at the default text size, into a window of 320 pt. */
const COMPACT_HEX_DUMP_SCALE = 0.85;

/** The result changes only when one of its values does. */
export function usePageOptions(name: string, state: EditorState): PageOptions {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const settings = useStore(useStores().editorSettings);
  const isHexDump = state.document?.restriction === "binary";
  const fontScale = useIsCompact() && isHexDump ? COMPACT_HEX_DUMP_SCALE : 1;
  const fontSize = useScaledFontSize(settings.fontSize * fontScale);
  const wrapsLines = settings.wrapsLines && !isHexDump;
  const isReadOnly = !isEditable(state) || state.isReloading;
  return useMemo(
    () => ({
      scheme,
      colors,
      fontSize,
      wrapsLines,
      isReadOnly,
      label: t("editor.contentLabel", { name }),
      phrases: {
        "current match": t("editor.find.announcements.currentMatch"),
        "on line": t("editor.find.announcements.onLine"),
        "replaced match on line $": t("editor.find.announcements.replacedOne", { line: PHRASE_PLACEHOLDER }),
        "replaced $ matches": t("editor.find.announcements.replacedAll", { total: PHRASE_PLACEHOLDER }),
      },
    }),
    [t, name, scheme, colors, fontSize, wrapsLines, isReadOnly],
  );
}
