import * as CheckboxPrimitive from "@rn-primitives/checkbox";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "@/lib/cn";
import { Icon } from "./icon";
import { Text } from "./text";

/** The box alone, for a row that is itself the control. */
export function CheckboxIndicator({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View
      className={cn(
        "size-[22px] items-center justify-center rounded-md border-[1.5px]",
        isChecked ? "border-primary bg-primary" : "border-muted-foreground",
      )}
    >
      {isChecked && <Icon icon={Check} size={15} color="primary-foreground" />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  /** Presents `label` only to screen readers. */
  isLabelHidden?: boolean;
  className?: string;
}

export function Checkbox({ label, isChecked, onChange, isLabelHidden, className }: CheckboxProps): ReactNode {
  return (
    <CheckboxPrimitive.Root
      aria-label={label}
      checked={isChecked}
      onCheckedChange={onChange}
      className={cn("min-h-11 min-w-11 flex-row items-center gap-3 active:opacity-70", className)}
    >
      <CheckboxIndicator isChecked={isChecked} />
      {!isLabelHidden && <Text className="flex-1 text-left">{label}</Text>}
    </CheckboxPrimitive.Root>
  );
}
