import { type ReactNode, type Ref, useImperativeHandle } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE_PT = 10;
/** A released row settles on the side that it would be nearer to after moving for this long. */
const PROJECTION_SECONDS = 0.05;
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

export interface SwipeableHandle {
  /** Slides back, then calls `onClose`. */
  close(): void;
  /** Returns at once, and does not call `onClose`. */
  reset(): void;
}

interface SwipeableProps {
  ref: Ref<SwipeableHandle>;
  /** How far the children slide to the left. 0 disables the gesture. */
  openWidth: number;
  /** True from `onSwipeStart` until `onClose`. A closed row leaves a swipe to the right to the navigator. */
  isOpen: boolean;
  onSwipeStart(): void;
  onClose(): void;
  children: ReactNode;
}

/**
 * Slides its children with a horizontal pan. Gesture Handler's own Swipeable mounts six animated views and two
 * gestures for each row, which delays a list's first rows.
 */
export function Swipeable({ ref, openWidth, isOpen, onSwipeStart, onClose, children }: SwipeableProps): ReactNode {
  const translateX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  function animateTo(targetX: number): void {
    "worklet";
    translateX.set(
      withTiming(targetX, SLIDE_TIMING, (isFinished) => {
        if (isFinished && targetX === 0) scheduleOnRN(onClose);
      }),
    );
  }

  useImperativeHandle(ref, () => ({ close: () => animateTo(0), reset: () => translateX.set(0) }));

  const panGesture = Gesture.Pan()
    .enabled(openWidth > 0)
    .activeOffsetX([-ACTIVATION_DISTANCE_PT, isOpen ? ACTIVATION_DISTANCE_PT : Number.MAX_SAFE_INTEGER])
    .onStart(() => scheduleOnRN(onSwipeStart))
    .onChange(({ changeX }) => translateX.set(clamp(translateX.get() + changeX, -openWidth, 0)))
    .onEnd(({ velocityX }) => {
      const projectedX = translateX.get() + velocityX * PROJECTION_SECONDS;
      animateTo(projectedX < -openWidth / 2 ? -openWidth : 0);
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
