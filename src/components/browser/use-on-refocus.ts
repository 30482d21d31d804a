import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/** Calls `onRefocus` each time the user returns to this screen from another one. */
export function useOnRefocus(onRefocus: () => void): void {
  const navigation = useNavigation();
  const handleRefocus = useEffectEvent(onRefocus);
  useEffect(() => {
    let hasBlurred = false;
    const removeBlurListener = navigation.addListener("blur", () => {
      hasBlurred = true;
    });
    const removeFocusListener = navigation.addListener("focus", () => {
      if (hasBlurred) handleRefocus();
    });
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation]);
}
