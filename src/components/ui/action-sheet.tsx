import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { cn } from "@/lib/cn";
import { CARD_CLASS } from "./card";
import { Icon, type IconComponent } from "./icon";
import { ListRow } from "./list-row";
import { ListSection } from "./list-section";
import { Sheet } from "./sheet";
import { SheetTitle, type SheetTitleProps } from "./sheet-title";
import { Text } from "./text";
import { useHasLargeText } from "./use-has-large-text";

export interface MenuAction {
  label: string;
  icon: IconComponent;
  onSelect(): void;
  isDestructive?: boolean;
}

function ActionTile({ label, icon, onPress }: { label: string; icon: IconComponent; onPress(): void }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={cn(CARD_CLASS, "flex-1 items-center gap-1.5 px-1 py-3 active:bg-muted")}
    >
      <Icon icon={icon} size={20} color="primary-text" />
      <Text variant="meta" className="max-w-full text-center font-medium text-foreground">
        {label}
      </Text>
    </Pressable>
  );
}

interface ActionSheetProps extends SheetTitleProps {
  actions: MenuAction[];
  /** Shortens a long menu: this many of the first actions share one row, unless the text is large. */
  tileCount?: number;
  onClose(): void;
  /** Content above the actions, such as the failure that they resolve. */
  notice?: ReactNode;
  /** Content below the actions, such as a section of switches. */
  children?: ReactNode;
}

/** A menu that closes when an action is selected. */
export function ActionSheet({
  actions,
  tileCount = 0,
  onClose,
  notice,
  children,
  ...titleProps
}: ActionSheetProps): ReactNode {
  const firstRowIndex = useHasLargeText() ? 0 : tileCount;
  const items = actions.map(({ label, icon, isDestructive, onSelect }) => ({
    label,
    icon,
    isDestructive,
    onPress(): void {
      onClose();
      onSelect();
    },
  }));

  return (
    <Sheet label={titleProps.title} onClose={onClose}>
      <SheetTitle {...titleProps} />
      {notice}
      {firstRowIndex > 0 && (
        <View className="flex-row gap-2">
          {items.slice(0, firstRowIndex).map((item) => (
            <ActionTile key={item.label} {...item} />
          ))}
        </View>
      )}
      <ListSection>
        {items.slice(firstRowIndex).map((item) => (
          <ListRow key={item.label} {...item} accessory={null} />
        ))}
      </ListSection>
      {children}
    </Sheet>
  );
}
