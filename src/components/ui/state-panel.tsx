import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useIsCompact } from "@/hooks/use-is-compact";
import { cn } from "@/lib/cn";
import type { Tone } from "@/theme/tones";
import { Heading } from "./heading";
import { type IconComponent, IconTile } from "./icon";
import { Text } from "./text";

interface StatePanelProps {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  /** The actions that resolve the state. */
  children?: ReactNode;
}

/** Fills a screen that is empty or has failed. */
export function StatePanel({ icon, title, message, tone = "primary", children }: StatePanelProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow items-center justify-center p-5"
    >
      <View
        className={cn(
          "w-full max-w-[420px] items-center gap-3 rounded-xl border border-dashed border-border bg-card",
          isCompact ? "p-4" : "px-6 pb-6 pt-9",
        )}
      >
        <IconTile icon={icon} tone={tone} size="hero" />
        <Heading className="max-w-full text-center">{title}</Heading>
        <Text className="max-w-full text-center text-muted-foreground">{message}</Text>
        <View className="gap-2 self-stretch pt-1.5">{children}</View>
      </View>
    </ScrollView>
  );
}
