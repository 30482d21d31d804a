import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Text } from "@/components/ui/text";
import { useStores } from "@/hooks/use-stores";
import { cn } from "@/lib/cn";

const MAX_SHOWN_COUNT = 99;

/** Shows the number of active jobs on the tab's icon, or "!" if none is active and one has failed. */
export function TransferCountBadge(): ReactNode {
  const { counts } = useStores().transfers;
  const activeCount = useStore(counts, ({ queued, running }) => Math.min(queued + running, MAX_SHOWN_COUNT + 1));
  const hasFailedJobs = useStore(counts, ({ failed }) => failed > 0);
  const isIdle = activeCount === 0;
  if (isIdle && !hasFailedJobs) return null;

  const countText = activeCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : activeCount;
  return (
    <View className="absolute -top-1.5 left-4 w-10 flex-row">
      <View className={cn("min-w-4 items-center rounded-full px-1", isIdle ? "bg-destructive" : "bg-primary")}>
        <Text
          maxFontSizeMultiplier={1}
          className={cn(
            "text-[10px] font-semibold leading-4",
            isIdle ? "text-destructive-foreground" : "text-primary-foreground",
          )}
        >
          {isIdle ? "!" : countText}
        </Text>
      </View>
    </View>
  );
}
