import * as Switch from "@rn-primitives/switch";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { cn } from "@/lib/cn";
import { Icon, type IconComponent, IconTile } from "./icon";
import { Text } from "./text";
import { useHasLargeText } from "./use-has-large-text";

const ROW_CLASS = "min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5";

interface RowContentProps {
  label: string;
  description?: string;
  /** A host or a path, shown monospaced. */
  location?: string;
  icon?: IconComponent;
  /** Like `badge`, it follows the texts, or goes below them when they are large. */
  value?: string;
  badge?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({ label, description, location, icon, value, badge, isDestructive }: RowContentProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <>
      {icon && <IconTile icon={icon} size="small" tone={isDestructive ? "destructive" : "neutral"} />}
      <View className="flex-1 gap-0.5">
        <Text className={cn("text-left", isDestructive && "text-destructive-text")}>{label}</Text>
        {description ? (
          <Text variant="meta" className="text-left">
            {description}
          </Text>
        ) : null}
        {location ? (
          <Text variant="mono" numberOfLines={1} ellipsizeMode="middle" className="text-left text-muted-foreground">
            {location}
          </Text>
        ) : null}
        {hasLargeText && value ? <Text className="text-left text-muted-foreground">{value}</Text> : null}
        {hasLargeText && badge ? <View className="flex-row">{badge}</View> : null}
      </View>
      {!hasLargeText && value ? (
        <Text numberOfLines={1} className="max-w-[45%] text-muted-foreground">
          {value}
        </Text>
      ) : null}
      {!hasLargeText && badge}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function ListRow({ accessory, onPress, ...contentProps }: ListRowProps): ReactNode {
  const content = (
    <>
      <RowContent {...contentProps} />
      {accessory}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={cn(ROW_CLASS, "active:bg-muted")}>
      {content}
      {accessory === undefined && <Icon icon={ChevronRight} color="muted-foreground" />}
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps): ReactNode {
  return (
    <Switch.Root
      aria-label={contentProps.label}
      aria-valuetext={undefined}
      checked={isOn}
      onCheckedChange={onChange}
      className={cn(ROW_CLASS, "active:bg-muted")}
    >
      <RowContent {...contentProps} />
      <View
        className={cn(
          "h-[26px] w-11 rounded-full p-[3px]",
          isOn ? "items-end bg-primary" : "items-start bg-muted-foreground/60",
        )}
      >
        <View className="size-5 rounded-full bg-background" />
      </View>
    </Switch.Root>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect(): void;
}

export function RadioRow({ isSelected, onSelect, ...contentProps }: RadioRowProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={contentProps.label}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      className={cn(ROW_CLASS, "active:bg-muted")}
    >
      <RowContent {...contentProps} />
      {isSelected && <Icon icon={Check} color="primary-text" />}
    </Pressable>
  );
}
