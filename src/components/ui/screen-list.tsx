import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { type ReactNode, type RefObject, useRef, useState } from "react";

/** How far beyond the window rows stay mounted. FlashList's default differs between platforms. */
const DRAW_DISTANCE_PT = 250;

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** Records the scroll offset, which a list that mounts later with the same ref restores. */
  scrollOffsetRef?: RefObject<number>;
}

/** The virtualized list of a screen. It takes new `data` only while the screen is focused. */
export function ScreenList<Item>({ data, scrollOffsetRef, ...props }: ScreenListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  // A covered screen has no layout, so FlashList would measure each new row as empty and mount all of them.
  const isFocused = useIsFocused();
  const [shownData, setShownData] = useState(isFocused ? data : []);
  if (isFocused && shownData !== data) setShownData(data);

  function restoreScrollOffset(): void {
    if (scrollOffsetRef?.current) listRef.current?.scrollToOffset({ offset: scrollOffsetRef.current, animated: false });
  }

  function recordScrollOffset(offset: number): void {
    // The last event of a scroll can arrive after the list has unmounted, and then reports 0.
    if (scrollOffsetRef && listRef.current) scrollOffsetRef.current = offset;
  }

  return (
    <FlashList
      ref={listRef}
      onLoad={restoreScrollOffset}
      onScroll={({ nativeEvent }) => recordScrollOffset(nativeEvent.contentOffset.y)}
      data={shownData}
      drawDistance={DRAW_DISTANCE_PT}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
