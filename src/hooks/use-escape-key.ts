import { useEffect, useEffectEvent } from "react";
import { useServices } from "./use-services";
import { useStores } from "./use-stores";

/** Gives a hardware keyboard's Escape key to `onEscape` while `isEnabled`. The component enabled last receives it. */
export function useEscapeKey(isEnabled: boolean, onEscape: () => void): void {
  const { escapeKey } = useServices();
  const { appLock } = useStores();
  const handleEscape = useEffectEvent(() => {
    // Closing a dialog behind the lock screen would discard its typed values.
    if (!appLock.getState().isLocked) onEscape();
  });
  useEffect(() => (isEnabled ? escapeKey.addHandler(handleEscape) : undefined), [escapeKey, isEnabled]);
}
