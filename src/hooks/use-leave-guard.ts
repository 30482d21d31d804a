import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { useAsyncAction } from "./use-async-action";

/**
 * While `isEnabled`, any navigation that removes the screen proceeds only if `confirmLeave` resolves to true. Further
 * attempts are ignored while it is pending.
 */
export function useLeaveGuard(isEnabled: boolean, confirmLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  const leaveAction = useAsyncAction(async (action: NavigationAction) => {
    if (await confirmLeave()) navigation.dispatch(action);
  });
  usePreventRemove(isEnabled, ({ data }) => leaveAction.run(data.action));
}
