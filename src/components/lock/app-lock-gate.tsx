import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Modal, Platform, View } from "react-native";
import { useStore } from "zustand";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { LockScreen } from "./lock-screen";

function useAppSwitcherProtection(isEnabled: boolean): void {
  const { deviceSecurity } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    // These fail only if there is no window, and so nothing to hide.
    ignoreRejection(deviceSecurity.setAppSwitcherProtection(true));
    return () => ignoreRejection(deviceSecurity.setAppSwitcherProtection(false));
  }, [deviceSecurity, isEnabled]);
}

/**
 * A Modal is a window of its own, which takes the back button and a hardware keyboard. iOS cannot present one over a
 * picker, and needs none: a view that ignores touches cannot get the focus there.
 */
function LockWindow({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const content = <View className="pointer-events-auto absolute inset-0">{children}</View>;
  if (Platform.OS === "ios") return content;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("lock.locked.title")}
      onRequestClose={() => BackHandler.exitApp()}
    >
      {content}
    </Modal>
  );
}

/** Hides `children` while the app is locked. They stay mounted, which keeps unsaved text and shells. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { isEnabled, isLocked } = useStore(useStores().appLock);
  useAppSwitcherProtection(isEnabled);
  return (
    <View className="flex-1 bg-background">
      <View
        // Without this, locking would move the native children to a new parent view.
        collapsable={false}
        aria-hidden={isLocked}
        style={{ flex: 1, opacity: isLocked ? 0 : 1, pointerEvents: isLocked ? "none" : undefined }}
      >
        {children}
      </View>
      {isLocked && (
        <LockWindow>
          <LockScreen />
        </LockWindow>
      )}
    </View>
  );
}
