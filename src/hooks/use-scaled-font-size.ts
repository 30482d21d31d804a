import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE } from "@/components/ui/text";

/** Applies the system's text size to `fontSize`, which a web view does not do. */
export function useScaledFontSize(fontSize: number): number {
  return fontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
