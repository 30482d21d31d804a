import { useWindowDimensions } from "react-native";
import { TWO_PANE_MIN_HEIGHT_PT, TWO_PANE_MIN_WIDTH_PT } from "@/theme/tokens";

/** The height condition keeps a phone in landscape on one pane, where the Editor and the Console need the width. */
export function useIsTwoPane(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TWO_PANE_MIN_WIDTH_PT && height >= TWO_PANE_MIN_HEIGHT_PT;
}
