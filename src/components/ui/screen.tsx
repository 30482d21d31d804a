import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { cn } from "@/lib/cn";

/** Centers its content and limits its width on tablets. */
export const CONTENT_COLUMN_CLASS = "w-full max-w-content self-center";

/** The frame of a screen. It clears the top and side insets; a tab bar or a BottomBar clears the bottom one. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {children}
    </View>
  );
}

/** Holds the completing action, above the home indicator. */
export function BottomBar({ className, children }: { className?: string; children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: bottom }}>
      <View className={cn("flex-row flex-wrap items-center gap-3 px-5 py-3", className)}>{children}</View>
    </View>
  );
}
