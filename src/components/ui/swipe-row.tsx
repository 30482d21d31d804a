import { createContext, type ReactNode, type RefObject, use, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, type PressableProps, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { cn } from "@/lib/cn";
import { playHaptic } from "@/lib/feedback";
import type { MenuAction } from "./action-sheet";
import { BUTTON_VARIANTS } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

const ACTION_WIDTH_PT = 76;

/** The row that was swiped last. At most one row is open. */
let lastSwipedRowRef: RefObject<SwipeableMethods | null> | undefined;

function closeOtherRow(rowRef: RefObject<SwipeableMethods | null>): void {
  if (lastSwipedRowRef !== rowRef) lastSwipedRowRef?.current?.close();
  lastSwipedRowRef = rowRef;
}

/** Carries a row's content past Swipeable, whose animated views are costly to render each time the row is recycled. */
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
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemKey, setOpenItemKey] = useState<string>();
  const isOpen = openItemKey === itemKey;

  // Swipeable rebuilds its gestures when a callback changes, so the callbacks must survive the recycling of the row.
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

  function selectAction(action: SwipeAction | undefined): void {
    swipeableRef.current?.close();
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

  // Buttons mount only during a swipe, which keeps long lists light and hidden buttons out of the focus order.
  const shownActions = isOpen ? actions : undefined;
  const actionCount = actions.length;
  function renderActions(): ReactNode {
    return (
      <View className="flex-row" style={{ width: actionCount * ACTION_WIDTH_PT }}>
        {shownActions?.map((action) => (
          <SwipeActionButton key={action.label} action={action} onPress={() => selectAction(action)} />
        ))}
      </View>
    );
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
    </>
  );

  return (
    <ContentContext value={content}>
      <Swipeable
        ref={swipeableRef}
        enabled={actionCount > 0}
        overshootRight={false}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={handleSwipeStart}
        onSwipeableClose={() => setOpenItemKey(undefined)}
      >
        <RowContent />
      </Swipeable>
    </ContentContext>
  );
}
