import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { cn } from "@/lib/cn";

const TITLE_CLASSES = ["w-24", "w-32", "w-20"];
const METRIC_CLASSES = ["w-8", "w-14", "w-12", "w-6"];

function CardSkeleton({ titleClass }: { titleClass: string }): ReactNode {
  return (
    <Card className="gap-3">
      <View className="flex-row justify-between">
        <SkeletonBlock className={cn("h-5", titleClass)} />
        <SkeletonBlock className="h-5 w-16 rounded-full" />
      </View>
      <View className="flex-row">
        {METRIC_CLASSES.map((metricClass) => (
          <View key={metricClass} className="flex-1 gap-2">
            <SkeletonBlock className="h-3 w-10" />
            <SkeletonBlock className={cn("h-3.5", metricClass)} />
          </View>
        ))}
      </View>
      <SkeletonBlock className="h-7" />
      <View className="flex-row gap-2">
        <SkeletonBlock className="h-11 flex-1 rounded-xl" />
        <SkeletonBlock className="h-11 flex-1 rounded-xl" />
        <SkeletonBlock className="h-11 flex-1 rounded-xl" />
      </View>
    </Card>
  );
}

export function ProcessListSkeleton(): ReactNode {
  return (
    <View className="flex-1 overflow-hidden">
      <Skeleton className="gap-2 px-5">
        {TITLE_CLASSES.map((titleClass) => (
          <CardSkeleton key={titleClass} titleClass={titleClass} />
        ))}
      </Skeleton>
    </View>
  );
}
