import CaseSensitive from "lucide-react-native/icons/case-sensitive";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Regex from "lucide-react-native/icons/regex";
import Replace from "lucide-react-native/icons/replace";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyBar, type KeyBarKey } from "@/components/ui/key-bar";
import { useIsCompact } from "@/hooks/use-is-compact";
import type { FindControlsProps } from "./find-bar";

/** Replaces the symbol bar during a search. */
export function FindKeyBar({
  query,
  result,
  canReplace,
  onChange,
  onAction,
}: FindControlsProps & { canReplace: boolean }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isReplacing = query.replace !== undefined;
  const isDisabled = !result?.matchCount;

  const replaceKey: KeyBarKey = {
    label: t("editor.find.replace"),
    icon: isCompact ? Replace : undefined,
    isActive: isReplacing,
    onPress: () => onChange({ ...query, replace: isReplacing ? undefined : "" }),
  };
  const keys: KeyBarKey[] = [
    ...(canReplace ? [replaceKey] : []),
    {
      label: t("editor.find.matchCase"),
      icon: CaseSensitive,
      isActive: query.caseSensitive,
      onPress: () => onChange({ ...query, caseSensitive: !query.caseSensitive }),
    },
    {
      label: t("editor.find.regexp"),
      icon: Regex,
      isActive: query.regexp,
      onPress: () => onChange({ ...query, regexp: !query.regexp }),
    },
    { label: t("editor.find.previous"), icon: ChevronUp, isDisabled, onPress: () => onAction("findPrevious") },
    { label: t("editor.find.next"), icon: ChevronDown, isDisabled, onPress: () => onAction("findNext") },
  ];
  return <KeyBar label={t("editor.find.options")} keys={keys} />;
}
