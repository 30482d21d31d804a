import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, TextInput, type TextInputProps, View } from "react-native";
import { cn } from "@/lib/cn";
import { useTheme } from "@/theme/theme";
import { IconButton } from "./button";
import { MAX_FONT_SCALE, Text } from "./text";

/** Keeps the keyboard from changing what is typed. On iOS, "ascii-capable" is what disables smart punctuation. */
export const VERBATIM_INPUT_PROPS: TextInputProps = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  keyboardType: "ascii-capable",
};

/** For verbatim text in any script. On iOS this keyboard has a space bar and no smart punctuation. */
export const ANY_SCRIPT_KEYBOARD_TYPE = Platform.OS === "ios" ? "email-address" : "default";

export function FieldHint({ message }: { message: string }): ReactNode {
  return (
    <Text variant="meta" className="px-0.5">
      {message}
    </Text>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Text variant="meta" role="alert" className="px-0.5 text-destructive-text">
      {message}
    </Text>
  );
}

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** "technical" is monospaced and verbatim. "secret" is also masked, with a button that reveals it. */
  kind?: "text" | "technical" | "secret";
  /** A monospaced value at the end of the field. */
  suffix?: string;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  kind = "text",
  suffix,
  hint,
  error,
  className,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // Through a portal, `value` arrives one commit after the keystroke, and the native field would revert in between.
  const [lastEdit, setLastEdit] = useState<{ previousValue?: string; text: string }>();
  if (lastEdit && lastEdit.previousValue !== value) setLastEdit(undefined);

  return (
    <View className={cn("gap-1.5", className)}>
      <Text variant="meta" aria-hidden className="px-0.5">
        {label}
      </Text>
      <View
        className={cn(
          "flex-row items-center rounded-[10px] border border-border bg-background",
          isFocused && "border-primary",
          error && "border-destructive",
        )}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors["muted-foreground"]}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          cursorColor={colors.primary}
          secureTextEntry={kind === "secret" && !isRevealed}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          className={cn(
            "min-h-11 min-w-0 flex-1 px-3 py-2.5 text-[14px] text-foreground web:outline-none",
            kind === "text" ? "font-sans" : "font-mono",
            inputProps.multiline && "h-32 text-[12px]",
          )}
          value={lastEdit?.text ?? value}
          onChangeText={(text) => {
            setLastEdit({ previousValue: value, text });
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            setLastEdit(undefined);
            onBlur?.(event);
          }}
          {...(kind !== "text" && VERBATIM_INPUT_PROPS)}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="mono" className="pr-3 text-[14px] leading-5 text-muted-foreground">
            {suffix}
          </Text>
        ) : null}
        {kind === "secret" && (
          <IconButton
            variant="ghost"
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? t("common.hidePassword") : t("common.showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <FieldHint message={hint} /> : null}
    </View>
  );
}
