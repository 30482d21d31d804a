import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Polygon, Polyline } from "react-native-svg";
import { useTheme } from "@/theme/theme";

const VIEW_WIDTH = 320;
const VIEW_HEIGHT = 28;
const VERTICAL_PADDING = 3;
/** Keeps the noise of an idle process from filling the chart. */
const MIN_SCALE_PERCENT = 10;

/** Decorative: the card states the current value. */
export function CpuSparkline({ samples }: { samples: number[] }): ReactNode {
  const { colors } = useTheme();
  const values = samples.length === 1 ? [samples[0], samples[0]] : samples;
  // A steady load is drawn at half height, so that it does not look like a full one.
  const topPercent = Math.max(MIN_SCALE_PERCENT, Math.max(...values) + Math.min(...values));
  const scale = (VIEW_HEIGHT - 2 * VERTICAL_PADDING) / topPercent;
  const points = values
    .map(
      (value, index) =>
        `${(index * VIEW_WIDTH) / (values.length - 1)},${VIEW_HEIGHT - VERTICAL_PADDING - value * scale}`,
    )
    .join(" ");
  return (
    <View aria-hidden>
      <Svg width="100%" height={VIEW_HEIGHT} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`} preserveAspectRatio="none">
        <Polygon
          points={`0,${VIEW_HEIGHT} ${points} ${VIEW_WIDTH},${VIEW_HEIGHT}`}
          fill={colors.primary}
          fillOpacity={0.14}
        />
        <Polyline points={points} fill="none" stroke={colors.primary} strokeWidth={1.5} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}
