import { useNavigation } from "expo-router";
import { showToast } from "@/lib/feedback";
import { navigateBack } from "@/lib/navigation";

/** Returns a function that confirms the result and closes the screen, unless the user has left it in the meantime. */
export function useFinishFlow(): (confirmation?: string) => void {
  const navigation = useNavigation();
  return (confirmation) => {
    if (confirmation) showToast(confirmation);
    if (navigation.isFocused()) navigateBack();
  };
}
