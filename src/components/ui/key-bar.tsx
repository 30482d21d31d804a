import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { cn } from "@/lib/cn";
import { playHaptic } from "@/lib/feedback";
import { BUTTON_VARIANTS } from "./button";
import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

const REPEAT_INTERVAL_MS = 70;

export interface KeyBarKey {
  /** Unique in its bar. Screen readers present it, and the key shows it unless it has `text` or `icon`. */
  label: string;
  text?: string;
  icon?: IconComponent;
  /** Defined only for a key that toggles, such as a sticky modifier. */
  isActive?: boolean;
  isDisabled?: boolean;
  /** Calls `onPress` repeatedly while the key is held. */
  isRepeatable?: boolean;
  onPress(): void;
}

function Key({ label, text = label, icon, isActive, isDisabled, isRepeatable, onPress }: KeyBarKey): ReactNode {
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatPress = useEffectEvent(() => onPress());
  useEffect(() => {
    if (!isRepeating || isDisabled) return;
    const timer = setInterval(repeatPress, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating, isDisabled]);

  const { surfaceClass, textClass, color } = BUTTON_VARIANTS[isActive ? "primary" : "secondary"];
  return (
    <Pressable
      role={isActive === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isActive}
      disabled={isDisabled}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      onLongPress={isRepeatable ? () => setIsRepeating(true) : undefined}
      onPressOut={() => setIsRepeating(false)}
      className={cn(
        "min-h-11 min-w-11 max-w-24 grow items-center justify-center rounded-[10px] px-1.5 active:opacity-70",
        surfaceClass,
        isDisabled && "opacity-50",
      )}
    >
      {icon ? (
        <Icon icon={icon} color={color} />
      ) : (
        <Text
          variant="mono"
          className={cn(text.length === 1 ? "text-[17px] leading-[22px]" : "text-[13px] leading-[18px]", textClass)}
        >
          {text}
        </Text>
      )}
    </Pressable>
  );
}

/** A scrolling row of the keys that a phone's keyboard lacks. Pressing one leaves the keyboard open. */
export function KeyBar({ label, keys }: { label: string; keys: KeyBarKey[] }): ReactNode {
  return (
    <View role="toolbar" aria-label={label} className="border-t border-border bg-background">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center gap-1.5 px-2.5 py-2"
      >
        {keys.map((key) => (
          <Key key={key.label} {...key} />
        ))}
      </ScrollView>
    </View>
  );
}
