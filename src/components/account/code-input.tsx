import { OTPInput, type OTPInputRef, type SlotProps } from "input-otp-native";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextStyle, View } from "react-native";
import { Text } from "@/components/ui/text";
import { CODE_LENGTH, extractCode } from "@/core/account/sign-in-form";
import { cn } from "@/lib/cn";

/**
 * Covers the slots, so that a long press offers Paste. The library positions its input with
 * StyleSheet.absoluteFillObject, which React Native 0.86 lacks. iOS ignores touches below an opacity of 0.01.
 */
const HIDDEN_INPUT_STYLE: TextStyle[] = [StyleSheet.absoluteFill, { opacity: 0.02, color: "transparent" }];

/** `text` starts with any digits that were already typed. The library also treats two digits in one event as pasted. */
function getDigitsAfterPaste(text: string): string {
  return /^\d+$/.test(text) ? text.slice(-CODE_LENGTH) : extractCode(text);
}

function CodeSlot({ char, isActive, isInvalid }: SlotProps & { isInvalid: boolean }): ReactNode {
  return (
    <View
      className={cn(
        "min-h-14 max-w-14 flex-1 items-center justify-center rounded-[10px] border border-border bg-card",
        isInvalid && "border-destructive",
        isActive && "border-2 border-primary bg-background",
      )}
    >
      <Text variant="mono" className="text-[22px] leading-7">
        {char}
      </Text>
    </View>
  );
}

interface CodeInputProps {
  ref: Ref<OTPInputRef>;
  isInvalid: boolean;
  onChange(code: string): void;
  onComplete(code: string): void;
}

export function CodeInput({ isInvalid, ...inputProps }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OTPInput
      {...inputProps}
      autoFocus
      caretHidden
      aria-label={t("account.signIn.code")}
      accessibilityRole={undefined}
      maxLength={CODE_LENGTH}
      pattern={/^\d+$/}
      pasteTransformer={getDigitsAfterPaste}
      clearTextOnFocus={false}
      pointerEvents="auto"
      style={HIDDEN_INPUT_STYLE}
      render={({ slots }) => (
        <View aria-hidden className="flex-row justify-center gap-2">
          {slots.map((slot, index) => (
            <CodeSlot key={index} {...slot} isInvalid={isInvalid} />
          ))}
        </View>
      )}
    />
  );
}
