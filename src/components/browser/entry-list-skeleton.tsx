import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";

const NAME_WIDTH_CLASSES = ["w-24", "w-36", "w-20", "w-40", "w-28", "w-32"];

export function EntryListSkeleton(): ReactNode {
  return (
    <View className="flex-1 overflow-hidden">
      <Skeleton className="px-5">
        {NAME_WIDTH_CLASSES.map((widthClass) => (
          <View key={widthClass} className="h-[60px] flex-row items-center gap-3">
            <SkeletonBlock className="size-9 rounded-[10px]" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className={`h-3.5 ${widthClass}`} />
              <SkeletonBlock className="h-2.5 w-16" />
            </View>
            <SkeletonBlock className="h-2.5 w-16" />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}
