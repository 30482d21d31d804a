import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { type ReactNode, useLayoutEffect, useRef, useState } from "react";
import { Frozen } from "./frozen";

/** How far beyond the window rows are mounted, once the visible ones are. FlashList's default differs between platforms. */
const DRAW_DISTANCE_PT = 250;
/** Added until the first scroll, which can then recycle the spare rows. Mounting one takes several times as long. */
const SPARE_DISTANCE_PT = 60;
/** By default FlashList mounts its first rows two at a time, with a layout pass after each pair. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 24 };

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes. */
  orderKey?: string;
  /** Mounts no rows beyond the window for now. */
  isOverscanDelayed?: boolean;
  initialScrollOffset?: number;
  onScrollOffsetChange?(offset: number): void;
}

/** The virtualized list of a screen. It takes new props only while the screen is focused. */
export function ScreenList<Item>({
  orderKey,
  isOverscanDelayed,
  initialScrollOffset,
  onScrollOffsetChange,
  ...props
}: ScreenListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasScrolled, setHasScrolled] = useState(false);
  const overscanDistance = hasScrolled ? DRAW_DISTANCE_PT : DRAW_DISTANCE_PT + SPARE_DISTANCE_PT;
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (orderKey !== undefined) listRef.current?.scrollToTop();
  }, [orderKey]);

  function handleLoad(): void {
    setIsLoaded(true);
    if (initialScrollOffset) listRef.current?.scrollToOffset({ offset: initialScrollOffset, animated: false });
  }

  function recordScrollOffset(offset: number): void {
    setHasScrolled(true);
    // The last event of a scroll can arrive after the list has unmounted, and then reports 0.
    if (listRef.current) onScrollOffsetChange?.(offset);
  }

  return (
    <Frozen isFrozen={!isFocused}>
      <FlashList
        ref={listRef}
        onLoad={handleLoad}
        onScroll={({ nativeEvent }) => recordScrollOffset(nativeEvent.contentOffset.y)}
        overrideProps={OVERRIDE_PROPS}
        drawDistance={isLoaded && !isOverscanDelayed ? overscanDistance : 0}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...props}
      />
    </Frozen>
  );
}
