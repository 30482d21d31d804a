import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { type EditorState, isEditable } from "@/core/editor/editor-state";
import { useScaledFontSize } from "@/hooks/use-scaled-font-size";
import { useStores } from "@/hooks/use-stores";
import { useTheme } from "@/theme/theme";
import type { PageOptions } from "@/webviews/editor/messages";

/** CodeMirror replaces it with a phrase's value. */
const PHRASE_PLACEHOLDER = "$";

/** The result changes only when one of its values does. */
export function usePageOptions(name: string, state: EditorState): PageOptions {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const settings = useStore(useStores().editorSettings);
  const fontSize = useScaledFontSize(settings.fontSize);
  const wrapsLines = settings.wrapsLines && state.document?.restriction !== "binary";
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
