import { createContext, type ReactNode, type RefObject, use, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, type PressableProps, View } from "react-native";
import { cn } from "@/lib/cn";
import { playHaptic } from "@/lib/feedback";
import type { MenuAction } from "./action-sheet";
import { BUTTON_VARIANTS } from "./button";
import { Icon } from "./icon";
import { Swipeable, type SwipeableHandle } from "./swipeable";
import { Text } from "./text";

const ACTION_WIDTH_PT = 76;

/** The row that was swiped last. At most one row is open. */
let lastSwipedRowRef: RefObject<SwipeableHandle | null> | undefined;

function closeOtherRow(rowRef: RefObject<SwipeableHandle | null>): void {
  if (lastSwipedRowRef !== rowRef) lastSwipedRowRef?.current?.close();
  lastSwipedRowRef = rowRef;
}

/** Carries a row's content past Swipeable, whose gesture and animated view are costly to render each time the row is recycled. */
const ContentContext = createContext<ReactNode>(null);

function RowContent(): ReactNode {
  return use(ContentContext);
}

export interface SwipeAction extends MenuAction {
  variant: "secondary" | "primary" | "destructive";
}

function SwipeActionButton({ action, onPress }: { action: SwipeAction; onPress(): void }): ReactNode {
  const { surfaceClass, textClass, color } = BUTTON_VARIANTS[action.variant];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={cn("flex-1 items-center justify-center gap-1 active:opacity-70", surfaceClass)}
    >
      <Icon icon={action.icon} color={color} />
      <Text variant="meta" numberOfLines={1} adjustsFontSizeToFit className={cn("font-medium", textClass)}>
        {action.label}
      </Text>
    </Pressable>
  );
}

interface SwipeRowProps
  extends Pick<PressableProps, "role" | "aria-label" | "aria-checked" | "accessibilityHint" | "className"> {
  /** Identifies the item, so that a recycled row closes. */
  itemKey: string;
  /** Revealed by a swipe, and offered to screen readers. */
  actions: SwipeAction[];
  onPress(): void;
  onLongPress(): void;
  /** A control that slides with the row but is not nested in its button. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** Must be the only child of a view, which the actions fill and which clips the sliding content. */
export function SwipeRow({
  itemKey,
  actions,
  onPress,
  onLongPress,
  accessory,
  children,
  ...pressableProps
}: SwipeRowProps): ReactNode {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableHandle>(null);
  const [openItemKey, setOpenItemKey] = useState<string>();
  const isOpen = openItemKey === itemKey;

  // Swipeable rebuilds its gesture when a callback changes, so the callbacks must survive the recycling of the row.
  const itemKeyRef = useRef(itemKey);
  useEffect(() => {
    itemKeyRef.current = itemKey;
  }, [itemKey]);

  useEffect(() => {
    if (openItemKey === undefined || openItemKey === itemKey) return;
    swipeableRef.current?.reset();
    setOpenItemKey(undefined);
  }, [itemKey, openItemKey]);

  function handleSwipeStart(): void {
    closeOtherRow(swipeableRef);
    setOpenItemKey(itemKeyRef.current);
  }

  function closeRow(): void {
    swipeableRef.current?.close();
  }

  function selectAction(action: SwipeAction | undefined): void {
    closeRow();
    action?.onSelect();
  }

  function handleLongPress(): void {
    if (isOpen) return;
    playHaptic("selection");
    onLongPress();
  }

  function handleAccessibilityAction(actionName: string): void {
    if (actionName === "longpress") onLongPress();
    else selectAction(actions.find(({ label }) => label === actionName));
  }

  const content = (
    <>
      <Pressable
        role="button"
        {...pressableProps}
        // With a pointer, the release that ends a swipe is also a press.
        onPress={() => isOpen || onPress()}
        onLongPress={handleLongPress}
        accessibilityActions={[
          ...actions.map(({ label }) => ({ name: label, label })),
          { name: "longpress", label: t("common.more") },
        ]}
        onAccessibilityAction={({ nativeEvent }) => handleAccessibilityAction(nativeEvent.actionName)}
      >
        {children}
      </Pressable>
      {accessory}
      {isOpen && <Pressable aria-hidden tabIndex={-1} onPress={closeRow} className="absolute inset-0" />}
    </>
  );

  const openWidth = actions.length * ACTION_WIDTH_PT;
  return (
    <ContentContext value={content}>
      {isOpen && (
        <View className="absolute inset-y-0 right-0 flex-row" style={{ width: openWidth }}>
          {actions.map((action) => (
            <SwipeActionButton key={action.label} action={action} onPress={() => selectAction(action)} />
          ))}
        </View>
      )}
      <Swipeable
        ref={swipeableRef}
        openWidth={openWidth}
        isOpen={isOpen}
        onSwipeStart={handleSwipeStart}
        onClose={() => setOpenItemKey(undefined)}
      >
        <RowContent />
      </Swipeable>
    </ContentContext>
  );
}
