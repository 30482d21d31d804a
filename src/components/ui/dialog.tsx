import * as AlertDialog from "@rn-primitives/alert-dialog";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { useStores } from "@/hooks/use-stores";
import { Text } from "./text";

interface DialogProps {
  title: string;
  message?: string;
  /** The user pressed Escape or Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted and stays above the keyboard. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactNode {
  const isLocked = useStore(useStores().appLock, (lock) => lock.isLocked);
  // A dialog would take the focus and the keyboard from the lock screen. Its owner keeps the typed values.
  if (isLocked) return null;

  return (
    <AlertDialog.Root open onOpenChange={onClose} className="absolute">
      <AlertDialog.Portal>
        <AlertDialog.Overlay className="absolute inset-0 bg-black/50">
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="grow items-center justify-center px-5 py-14"
            >
              <View className="w-full max-w-[400px]">
                <AlertDialog.Content className="gap-4 rounded-3xl border border-border bg-background p-5">
                  <View className="gap-1.5">
                    <AlertDialog.Title asChild>
                      <Text variant="screenTitle">{title}</Text>
                    </AlertDialog.Title>
                    {message ? (
                      <AlertDialog.Description asChild>
                        <Text className="text-muted-foreground">{message}</Text>
                      </AlertDialog.Description>
                    ) : null}
                  </View>
                  {children}
                </AlertDialog.Content>
              </View>
            </ScrollView>
          </KeyboardAvoidingView>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}
