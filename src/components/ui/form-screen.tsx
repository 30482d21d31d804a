import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { cn } from "@/lib/cn";
import { BottomBar, CONTENT_COLUMN_CLASS, Screen } from "./screen";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { useHasLargeText } from "./use-has-large-text";

/** Room for the bottom bar and a field's error between the caret and the keyboard. */
const CARET_OFFSET_PT = 120;

interface FormScreenProps extends ScreenHeaderProps {
  /** Buttons for a bottom bar that stays above the keyboard. */
  footer?: ReactNode;
  /** A result or a failure below the fields, which is scrolled into view. */
  alert?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen of limited width that keeps the focused field visible. For forms and settings. */
export function FormScreen({ footer, alert, children, ...headerProps }: FormScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Screen>
      <View className={CONTENT_COLUMN_CLASS}>
        <ScreenHeader {...headerProps} />
      </View>
      <View className={cn("-mt-px h-px", isScrolled && "bg-border")} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={CARET_OFFSET_PT}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingBottom: footer ? 0 : bottom }}
      >
        <View className={cn(CONTENT_COLUMN_CLASS, "gap-4 px-5 pb-6")}>
          {children}
          {alert ? (
            <View className="gap-3" onLayout={() => scrollRef.current?.scrollToEnd()}>
              {alert}
            </View>
          ) : null}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        // With large text the buttons stack, and above the keyboard they would cover the focused field.
        <KeyboardStickyView enabled={!hasLargeText} offset={{ opened: bottom }}>
          <BottomBar className={CONTENT_COLUMN_CLASS}>{footer}</BottomBar>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
