import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { cn } from "@/lib/cn";
import { useTheme } from "@/theme/theme";
import type { ColorToken } from "@/theme/tokens";
import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

export const BUTTON_VARIANTS = {
  primary: { surfaceClass: "bg-primary", textClass: "text-primary-foreground", color: "primary-foreground" },
  secondary: { surfaceClass: "bg-muted", textClass: "text-foreground", color: "foreground" },
  destructive: {
    surfaceClass: "bg-destructive",
    textClass: "text-destructive-foreground",
    color: "destructive-foreground",
  },
  link: { surfaceClass: "", textClass: "text-primary-text", color: "primary-text" },
  destructiveLink: { surfaceClass: "", textClass: "text-destructive-text", color: "destructive-text" },
  ghost: { surfaceClass: "", textClass: "text-muted-foreground", color: "muted-foreground" },
} satisfies Record<string, { surfaceClass: string; textClass: string; color: ColorToken }>;

/** For two buttons in a wrapping row, which stack when a label needs more than half of the width. */
export const PAIRED_BUTTON_CLASS = "min-w-[47%] grow";

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconComponent;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

function ButtonSurface({
  label,
  onPress,
  variant = "primary",
  icon,
  accessibilityLabel,
  isDisabled = false,
  isBusy = false,
  className,
  children,
}: ButtonProps & { children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { surfaceClass, color } = BUTTON_VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={cn(
        "min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-xl active:opacity-70",
        surfaceClass,
        isDisabled && "opacity-50",
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {!isBusy && icon && <Icon icon={icon} size={children ? 17 : 20} color={color} />}
      {children}
    </Pressable>
  );
}

export function Button({ variant = "primary", className, ...props }: ButtonProps): ReactNode {
  return (
    <ButtonSurface {...props} variant={variant} className={cn("max-w-full px-4 py-2", className)}>
      <Text className={cn("shrink text-center font-semibold", BUTTON_VARIANTS[variant].textClass)}>{props.label}</Text>
    </ButtonSurface>
  );
}

/** A square button whose `label` only screen readers present. */
export function IconButton({ variant = "secondary", ...props }: ButtonProps & { icon: IconComponent }): ReactNode {
  return <ButtonSurface {...props} variant={variant} />;
}
