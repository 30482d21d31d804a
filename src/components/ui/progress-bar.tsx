import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "@/lib/cn";
import { TONES, type Tone } from "@/theme/tones";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Draws a notch, for example where a transfer resumed. */
  markerFraction?: number;
  tone?: Tone;
  /** A caption below the bar. */
  children?: ReactNode;
}

function toPercent(fraction: number): number {
  return Math.min(1, Math.max(0, fraction)) * 100;
}

export function ProgressBar({
  label,
  fraction,
  markerFraction,
  tone = "primary",
  children,
}: ProgressBarProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(toPercent(fraction))}
      className="gap-2"
    >
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View
          className={cn("h-full rounded-full", TONES[tone].solidClass)}
          style={{ width: `${toPercent(fraction)}%` }}
        />
        {markerFraction ? (
          <View className="absolute h-full w-0.5 bg-background" style={{ left: `${toPercent(markerFraction)}%` }} />
        ) : null}
      </View>
      {children}
    </View>
  );
}
