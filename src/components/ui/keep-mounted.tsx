import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "@/lib/cn";
import { Frozen } from "./frozen";

/**
 * Fills its parent. While `isHidden`, the children stay mounted and take no updates from their parent. They keep their
 * layout, which a list needs and React's Activity would remove.
 */
export function KeepMounted({ isHidden, children }: { isHidden: boolean; children: ReactNode }): ReactNode {
  return (
    <View
      collapsable={false}
      aria-hidden={isHidden}
      className={cn("absolute inset-0", isHidden && "pointer-events-none invisible")}
    >
      <Frozen isFrozen={isHidden}>{children}</Frozen>
    </View>
  );
}
