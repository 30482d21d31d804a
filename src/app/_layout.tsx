import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { PortalHost } from "@rn-primitives/portal";
import { DarkTheme, DefaultTheme, type ErrorBoundaryProps, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { LoginPromptHost } from "@/components/connection/login-prompt-host";
import { TrustPromptHost } from "@/components/connection/trust-prompt-host";
import { AppLockGate } from "@/components/lock/app-lock-gate";
import { DialogHost } from "@/components/shell/dialog-host";
import { TransferPromptHost } from "@/components/transfers/transfer-prompt-host";
import { ErrorPanel } from "@/components/ui/error-views";
import { ModalBackground } from "@/components/ui/modal-background";
import { Screen } from "@/components/ui/screen";
import { useTheme } from "@/theme/theme";

export const unstable_settings = { anchor: "(tabs)" };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <ErrorPanel error={error} onRetry={retry} />
    </Screen>
  );
}

// No route uses a native modal presentation, which on iOS would cover the sheets and dialogs.
export default function RootLayout(): ReactNode {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
          <AppLockGate>
            <ModalBackground kind="dialog">
              <BottomSheetModalProvider>
                <ModalBackground kind="sheet">
                  <Stack screenOptions={{ headerShown: false }} />
                </ModalBackground>
                <TrustPromptHost />
                <LoginPromptHost />
                <TransferPromptHost />
                <DialogHost />
              </BottomSheetModalProvider>
            </ModalBackground>
            <PortalHost />
          </AppLockGate>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
