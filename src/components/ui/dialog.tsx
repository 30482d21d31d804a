import * as AlertDialog from "@rn-primitives/alert-dialog";
import type { ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useEscapeKey } from "@/hooks/use-escape-key";
import { useStores } from "@/hooks/use-stores";
import { Heading } from "./heading";
import { useModalRegistration } from "./modal-background";
import { Text } from "./text";

export interface DialogProps {
  title: string;
  message?: string;
  /** A host or a path, shown monospaced. */
  location?: string;
  /** The user pressed Escape or Android's back button. */
  onClose(): void;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted and stays above the keyboard. */
export function Dialog({ title, message, location, onClose, scrollRef, children }: DialogProps): ReactNode {
  const isLocked = useStore(useStores().appLock, (lock) => lock.isLocked);
  const { top, bottom } = useSafeAreaInsets();
  useModalRegistration("dialog");
  useEscapeKey(true, onClose);
  // A dialog would take the focus and the keyboard from the lock screen. Its owner keeps the typed values.
  if (isLocked) return null;

  return (
    <AlertDialog.Root open onOpenChange={onClose} className="absolute">
      <AlertDialog.Portal>
        <AlertDialog.Overlay className="absolute inset-0 bg-black/50">
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="grow items-center justify-center p-4"
            >
              <View className="w-full max-w-[400px]" style={{ paddingTop: top, paddingBottom: bottom }}>
                <AlertDialog.Content className="gap-4 rounded-3xl border border-border bg-background p-5">
                  <View className="gap-1.5">
                    <AlertDialog.Title asChild>
                      <Heading>{title}</Heading>
                    </AlertDialog.Title>
                    {message ? (
                      <AlertDialog.Description asChild>
                        <Text className="text-muted-foreground">{message}</Text>
                      </AlertDialog.Description>
                    ) : null}
                    {location ? (
                      <Text variant="mono" className="text-muted-foreground">
                        {location}
                      </Text>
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
