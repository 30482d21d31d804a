import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

/** While `isEnabled`, any navigation that removes the screen proceeds only if `confirmLeave` resolves to true. */
export function useLeaveGuard(isEnabled: boolean, confirmLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, async ({ data }) => {
    if (await confirmLeave()) navigation.dispatch(data.action);
  });
}
