import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "@/lib/cn";
import { TONES, type Tone } from "@/theme/tones";
import { Text } from "./text";

interface StatusLineProps {
  tone: Tone;
  label: string;
  /** Neutral text after the label. */
  detail?: string;
}

/** A dot and a word, for the subtitle of a screen. */
export function StatusLine({ tone, label, detail }: StatusLineProps): ReactNode {
  return (
    <View aria-live="polite" className="flex-row items-center gap-1.5">
      <View className={cn("size-2 rounded-full", TONES[tone].solidClass)} />
      <Text variant="subtitle" numberOfLines={1} className="shrink">
        <Text variant="subtitle" className={TONES[tone].textClass}>
          {label}
        </Text>
        {detail ? ` · ${detail}` : null}
      </Text>
    </View>
  );
}
