import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "@/lib/cn";
import { TONES, type Tone } from "@/theme/tones";
import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  hasDot?: boolean;
}

export function Badge({ label, tone = "neutral", icon, hasDot }: BadgeProps): ReactNode {
  const { tintClass, solidClass, textClass, iconColor } = TONES[tone];
  return (
    <View className={cn("flex-row items-center gap-1 rounded-full px-2 py-[3px]", tintClass)}>
      {hasDot && <View className={cn("size-1.5 rounded-full", solidClass)} />}
      {icon && <Icon icon={icon} size={12} color={iconColor} />}
      <Text variant="meta" className={cn("shrink font-medium", textClass)}>
        {label}
      </Text>
    </View>
  );
}
