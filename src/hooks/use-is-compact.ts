import { useWindowDimensions } from "react-native";

const REGULAR_MIN_WIDTH_PT = 360;

/** Whether the window is narrower than `minWidthPt`, which grows with the system's text size. */
export function useIsCompact(minWidthPt = REGULAR_MIN_WIDTH_PT): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidthPt * fontScale;
}
