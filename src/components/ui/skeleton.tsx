import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { cn } from "@/lib/cn";

const PULSE_DURATION_MS = 800;

/** Pulses its SkeletonBlocks and announces one loading state. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ className, children }: { className?: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t("common.loading")} style={animatedStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={cn("rounded-md bg-muted", className)} />;
}
