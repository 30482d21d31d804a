import type { TFunction } from "i18next";
import Replace from "lucide-react-native/icons/replace";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";
import { Button, IconButton } from "@/components/ui/button";
import { MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { ANY_SCRIPT_KEYBOARD_TYPE, VERBATIM_INPUT_PROPS } from "@/components/ui/text-field";
import { useHasLargeText } from "@/components/ui/use-has-large-text";
import { useIsCompact } from "@/hooks/use-is-compact";
import { useScreenBack } from "@/hooks/use-screen-back";
import { cn } from "@/lib/cn";
import { useTheme } from "@/theme/theme";
import type { FindQuery, FindResult, PageAction } from "@/webviews/editor/messages";

const MIN_SINGLE_ROW_WIDTH_PT = 560;

export const EMPTY_FIND_QUERY: FindQuery = { search: "", caseSensitive: false, regexp: false };

function describeResult({ isValid, matchCount, hasMoreMatches, matchNumber }: FindResult, t: TFunction): string {
  if (!isValid) return t("editor.find.invalid");
  if (matchCount === 0) return t("editor.find.noMatches");
  const total = hasMoreMatches ? `${matchCount}+` : matchCount;
  return matchNumber > 0
    ? t("editor.find.position", { position: matchNumber, total })
    : t("editor.find.total", { total });
}

function FindField({ label, children, ...inputProps }: TextInputProps & { label: string }): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={cn(
        "flex-1 flex-row items-center rounded-[10px] border",
        isFocused ? "border-primary" : "border-border",
      )}
    >
      <TextInput
        {...VERBATIM_INPUT_PROPS}
        {...inputProps}
        keyboardType={ANY_SCRIPT_KEYBOARD_TYPE}
        aria-label={label}
        placeholder={label}
        submitBehavior="submit"
        placeholderTextColor={colors["muted-foreground"]}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="min-h-11 min-w-0 flex-1 px-3 font-mono text-[14px] text-foreground web:outline-none"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {children}
    </View>
  );
}

export interface FindControlsProps {
  query: FindQuery;
  result?: FindResult;
  onChange(query: FindQuery | null): void;
  onAction(action: PageAction): void;
}

function ReplaceControls({ query, result, onChange, onAction }: FindControlsProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isDisabled = !result?.matchCount;
  const nextProps = { label: t("editor.find.replace"), isDisabled, onPress: (): void => onAction("replaceNext") };
  return (
    <>
      <FindField
        label={t("editor.find.replaceWith")}
        value={query.replace}
        onChangeText={(replace) => onChange({ ...query, replace })}
        onSubmitEditing={nextProps.onPress}
      />
      {isCompact ? (
        <IconButton {...nextProps} icon={Replace} />
      ) : (
        <Button {...nextProps} variant="secondary" className="px-3" />
      )}
      <Button
        variant="secondary"
        className="px-3"
        label={t("editor.find.all")}
        accessibilityLabel={t("editor.find.replaceAll")}
        isDisabled={isDisabled}
        onPress={() => onAction("replaceAll")}
      />
    </>
  );
}

/** Replaces the header during a search, which leaves the most lines visible above the keyboard. */
export function FindBar({ isShort, ...props }: FindControlsProps & { isShort: boolean }): ReactNode {
  const { query, result, onChange, onAction } = props;
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isSingleRow = !useIsCompact(MIN_SINGLE_ROW_WIDTH_PT) && isShort;
  const closeFind = (): void => onChange(null);
  useScreenBack(closeFind);

  const rowClass = cn("flex-row items-center gap-2", isSingleRow && "flex-1");
  const closeButton = <IconButton icon={X} label={t("editor.find.close")} onPress={closeFind} />;
  const resultText = query.search !== "" && result && (
    <Text variant="meta" aria-live="polite" className={cn("pr-3", !result.matchCount && "text-destructive-text")}>
      {describeResult(result, t)}
    </Text>
  );
  return (
    <View className={cn("gap-2 px-5 py-[11px]", isSingleRow && "flex-row items-center")}>
      <View className={rowClass}>
        <FindField
          autoFocus
          label={t("editor.find.label")}
          returnKeyType="search"
          value={query.search}
          onChangeText={(search) => onChange({ ...query, search })}
          onSubmitEditing={() => onAction("findNext")}
        >
          {!hasLargeText && resultText}
        </FindField>
        {!isSingleRow && closeButton}
      </View>
      {hasLargeText && resultText}
      {query.replace !== undefined && (
        <View className={rowClass}>
          <ReplaceControls {...props} />
        </View>
      )}
      {isSingleRow && closeButton}
    </View>
  );
}
