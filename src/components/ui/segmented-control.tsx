import * as RadioGroup from "@rn-primitives/radio-group";
import type { ReactNode } from "react";
import { cn } from "@/lib/cn";
import { playHaptic } from "@/lib/feedback";
import { Text } from "./text";
import { useHasLargeText } from "./use-has-large-text";

const MAX_EQUAL_SEGMENT_COUNT = 3;

interface SegmentedControlProps<Value extends string> {
  label: string;
  value: Value;
  options: { value: Value; label: string }[];
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const isSizedByContent = useHasLargeText() || options.length > MAX_EQUAL_SEGMENT_COUNT;

  function handleChange(nextValue: string): void {
    playHaptic("selection");
    onChange(nextValue as Value);
  }

  return (
    <RadioGroup.Root
      aria-label={label}
      value={value}
      onValueChange={handleChange}
      className="flex-row flex-wrap rounded-xl bg-muted"
    >
      {options.map((option) => (
        <RadioGroup.Item
          key={option.value}
          value={option.value}
          aria-label={option.label}
          className={cn(
            "min-h-11 min-w-11 items-center justify-center rounded-xl border-[3px] border-muted px-1 active:opacity-70",
            isSizedByContent ? "max-w-full grow" : "flex-1",
            option.value === value && "bg-background",
          )}
        >
          <Text
            variant="subtitle"
            className={cn("text-center font-medium", option.value === value && "text-foreground")}
          >
            {option.label}
          </Text>
        </RadioGroup.Item>
      ))}
    </RadioGroup.Root>
  );
}
