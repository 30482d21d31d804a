import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.25;

/** Whether the system's text size is so large that texts which share a line should wrap or stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
