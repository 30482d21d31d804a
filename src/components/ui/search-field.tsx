import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { cn } from "@/lib/cn";
import { useTheme } from "@/theme/theme";
import { IconButton } from "./button";
import { Icon } from "./icon";
import { MAX_FONT_SCALE } from "./text";
import { VERBATIM_INPUT_PROPS } from "./text-field";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(value: string): void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({ label, className, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={cn(
        "flex-row items-center rounded-[10px] border bg-background pl-3",
        isFocused ? "border-primary" : "border-border",
        className,
      )}
    >
      <Icon icon={Search} color="muted-foreground" />
      <TextInput
        {...VERBATIM_INPUT_PROPS}
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors["muted-foreground"]}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardType="default"
        returnKeyType="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-h-11 min-w-0 flex-1 px-2 font-sans text-[14px] text-foreground web:outline-none"
      />
      {inputProps.value !== "" && (
        <IconButton
          variant="ghost"
          icon={X}
          label={t("common.clearSearch")}
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}
