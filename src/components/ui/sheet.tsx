import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { createContext, type ReactNode, useEffect, useRef } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useEscapeKey } from "@/hooks/use-escape-key";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { MAX_CONTENT_WIDTH_PT } from "@/theme/tokens";
import { useModalRegistration } from "./modal-background";

const TOP_MARGIN_PT = 24;
/** Without a direction, the sheet's pan gesture takes horizontal scrolling from its content on Android. */
const PAN_THRESHOLDS_PT: [number, number] = [-5, 5];
const TALL_SNAP_POINTS = ["90%"];

/** The `onClose` of the enclosing Sheet. */
export const SheetCloseContext = createContext<(() => void) | undefined>(undefined);

// The library's own backdrop, background and handle announce themselves to screen readers, in English.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <View aria-hidden pointerEvents="box-none" className="absolute inset-0">
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessible={false}
        accessibilityRole="none"
      />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View style={style} className="pointer-events-none rounded-t-3xl border border-b-0 border-border bg-background" />
  );
}

function SheetHandle(): ReactNode {
  return <View className="mb-1 mt-2.5 h-1 w-9 self-center rounded-full bg-border" />;
}

interface SheetProps {
  /** The accessibility label. */
  label: string;
  /** The user dismissed the sheet. The parent must stop rendering it. */
  onClose(): void;
  /** "content" fits and scrolls the children. "tall" has a fixed height, for children with a list of their own. */
  size?: "content" | "tall";
  children: ReactNode;
}

function SheetContent({ label, onClose, size, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      className={size === "tall" ? "flex-1" : undefined}
      style={{ paddingBottom: insets.bottom }}
    >
      {/* The padding clears the home indicator, so a BottomBar inside must not. */}
      <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
        <SheetCloseContext value={onClose}>
          {size === "tall" ? children : <View className="gap-3 px-5 pb-4">{children}</View>}
        </SheetCloseContext>
      </SafeAreaInsetsContext>
    </View>
  );
}

/** A bottom sheet that is open while it is mounted. Its children render outside the navigator. */
export function Sheet({ onClose, size = "content", ...contentProps }: SheetProps): ReactNode {
  const modalRef = useRef<BottomSheetModal>(null);
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  useModalRegistration("sheet");
  useHardwareBack(true, onClose);
  useEscapeKey(true, onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss(): void {
    // The library also reports the closing animation that follows an unmount, when another sheet can be open.
    if (modalRef.current) onClose();
  }

  const content = <SheetContent {...contentProps} size={size} onClose={onClose} />;
  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      activeOffsetY={PAN_THRESHOLDS_PT}
      failOffsetX={PAN_THRESHOLDS_PT}
      enableDynamicSizing={size === "content"}
      snapPoints={size === "tall" ? TALL_SNAP_POINTS : undefined}
      topInset={top + TOP_MARGIN_PT}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH_PT) / 2) }}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      {size === "tall" ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}
