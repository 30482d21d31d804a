import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";

const LINE_CLASSES = [
  "w-52",
  "w-28",
  "ml-4 w-40",
  "w-3",
  "w-16",
  "ml-4 w-28",
  "ml-4 w-44",
  "ml-4 w-56",
  "ml-4 w-48",
  "w-4",
];

/** Covers the page until it shows the file. */
export function CodeSkeleton(): ReactNode {
  return (
    <View className="absolute inset-0 overflow-hidden bg-background">
      <Skeleton className="gap-2.5 px-5 py-3.5">
        {LINE_CLASSES.map((lineClass) => (
          <View key={lineClass} className="flex-row gap-3.5">
            <SkeletonBlock className="h-3 w-3.5" />
            <SkeletonBlock className={`h-3 ${lineClass}`} />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}
