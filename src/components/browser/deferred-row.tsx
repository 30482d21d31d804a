import { type ReactNode, useDeferredValue } from "react";
import { useWindowDimensions } from "react-native";
import { Frozen } from "@/components/ui/frozen";
import { MIN_ROW_HEIGHT_PT } from "./entry-row";

/** A lower bound for the header and the path above the rows. */
const MIN_HEADER_HEIGHT_PT = 100;

interface DeferredRowProps {
  index: number;
  orderKey: string;
  children: ReactNode;
}

/** A new `orderKey` shows the top of the list, so a row below the window takes its new content in a background render. */
export function DeferredRow({ index, orderKey, children }: DeferredRowProps): ReactNode {
  const isBelowWindow = MIN_HEADER_HEIGHT_PT + index * MIN_ROW_HEIGHT_PT > useWindowDimensions().height;
  const isOrderNew = useDeferredValue(orderKey) !== orderKey;
  return <Frozen isFrozen={isBelowWindow && isOrderNew}>{children}</Frozen>;
}
