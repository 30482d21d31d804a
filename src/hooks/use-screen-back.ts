import { useIsFocused } from "expo-router";
import { useHardwareBack } from "./use-hardware-back";

/** Gives Android's back button to `onBack`, if there is one, while this screen is focused. */
export function useScreenBack(onBack: (() => void) | undefined): void {
  useHardwareBack(useIsFocused() && onBack !== undefined, () => onBack?.());
}
