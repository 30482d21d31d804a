import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

/** Whether the keyboard is open and leaves less than `minHeightPt` of the window, as on a phone in landscape. */
export function useIsShortAboveKeyboard(minHeightPt: number): boolean {
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return keyboardHeight > 0 && windowHeight - keyboardHeight < minHeightPt;
}
