import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

interface CommandButtonProps {
  label: string;
  onPress(): void;
  className: string;
  children: ReactNode;
}

/** A button behind `children`, so that screen readers reach a command's details, which `label` omits. */
export function CommandButton({ label, onPress, className, children }: CommandButtonProps): ReactNode {
  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        className="absolute inset-0 active:bg-muted"
      />
      <View pointerEvents="none" className={className}>
        {children}
      </View>
    </View>
  );
}
