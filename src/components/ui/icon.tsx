import type Circle from "lucide-react-native/icons/circle";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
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

function getTileClass(size: keyof typeof TILE_SIZES, tone: Tone): string {
  return cn("items-center justify-center", TILE_SIZES[size].className, TONES[tone].tintClass);
}

/** An icon on a tinted background. */
export function IconTile({ icon, tone = "neutral", size = "medium" }: IconTileProps): ReactNode {
  return (
    <View className={getTileClass(size, tone)}>
      <Icon icon={icon} size={TILE_SIZES[size].iconSize} color={TONES[tone].iconColor} />
    </View>
  );
}

/**
 * An IconTile for a recycled row whose icon changes. A new `path`, from `getIconPath`, updates one view, whereas a new
 * IconComponent mounts a view for each of its shapes.
 */
export function PathIconTile({ path, tone }: { path: string; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  const { iconSize } = TILE_SIZES.medium;
  return (
    <View className={getTileClass("medium", tone)}>
      <Svg aria-hidden width={iconSize} height={iconSize} viewBox="0 0 24 24" style={ICON_STYLE}>
        <Path
          d={path}
          fill="none"
          stroke={colors[TONES[tone].iconColor]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
