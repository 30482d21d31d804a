import { type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { useTheme } from "@/theme/theme";

/** Fades out content that scrolls past the left edge of its parent. */
export function EdgeFade(): ReactNode {
  const { background } = useTheme().colors;
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-y-0 left-0 w-3.5">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0.2} stopColor={background} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
