import type Circle from "lucide-react-native/icons/circle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "@/lib/cn";
import { useTheme } from "@/theme/theme";
import type { ColorToken } from "@/theme/tokens";
import { TONES, type Tone } from "@/theme/tones";

export type IconComponent = typeof Circle;

const ICON_STYLE = { flexShrink: 0, pointerEvents: "none" } as const;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the label. */
export function Icon({ icon: Glyph, size = 18, color = "foreground" }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} style={ICON_STYLE} />;
}

const TILE_SIZES = {
  small: { className: "size-8 rounded-lg", iconSize: 16 },
  medium: { className: "size-9 rounded-[10px]", iconSize: 18 },
  avatar: { className: "size-11 rounded-full", iconSize: 20 },
  hero: { className: "size-14 rounded-full", iconSize: 26 },
};

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
}

/** An icon on a tinted background. */
export function IconTile({ icon, tone = "neutral", size = "medium" }: IconTileProps): ReactNode {
  return (
    <View className={cn("items-center justify-center", TILE_SIZES[size].className, TONES[tone].tintClass)}>
      <Icon icon={icon} size={TILE_SIZES[size].iconSize} color={TONES[tone].iconColor} />
    </View>
  );
}
