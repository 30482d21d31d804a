import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { cn } from "@/lib/cn";

/** For a Pressable that looks like a Card. */
export const CARD_CLASS = "rounded-xl border border-border bg-card p-3.5";

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={cn(CARD_CLASS, className)} {...props} />;
}
