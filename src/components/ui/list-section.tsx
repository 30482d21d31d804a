import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { cn } from "@/lib/cn";
import { Card } from "./card";
import { Text } from "./text";

export function SectionTitle({ title, className }: { title: string; className?: string }): ReactNode {
  return (
    <Text variant="section" role="heading" numberOfLines={2} className={cn("px-1", className)}>
      {title}
    </Text>
  );
}

/** A card of rows with a separator between each two. */
export function ListSection({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      {title ? <SectionTitle title={title} /> : null}
      <Card className="overflow-hidden p-0">
        {Children.map(Children.toArray(children), (row, index) => (
          <View className={cn(index > 0 && "border-t border-border")}>{row}</View>
        ))}
      </Card>
    </View>
  );
}
