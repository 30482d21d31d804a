import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen } from "./screen";

/** A Screen that ends above the keyboard while that is open, and above the home indicator otherwise. */
export function KeyboardScreen({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      {/* The padding equals the overlap with the keyboard, so it already excludes a tab bar below the screen. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <View className="flex-1" style={{ paddingBottom: bottom }}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}
