import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";

/** The virtualized list of a screen. It takes new `data` only while the screen is focused. */
export function ScreenList<Item>({ data, ...props }: FlashListProps<Item>): ReactNode {
  // A covered screen has no layout, so FlashList would measure each new row as empty and mount all of them.
  const isFocused = useIsFocused();
  const [shownData, setShownData] = useState(isFocused ? data : []);
  if (isFocused && shownData !== data) setShownData(data);

  return (
    <FlashList
      data={shownData}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
