import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconComponent } from "./icon";
import { ListRow } from "./list-row";
import { ListSection } from "./list-section";
import { Sheet } from "./sheet";
import { Text } from "./text";

export interface MenuAction {
  label: string;
  icon: IconComponent;
  onSelect(): void;
  isDestructive?: boolean;
}

export function SheetTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <View className="gap-0.5 px-1">
      <Text variant="screenTitle" role="heading" numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="subtitle" numberOfLines={2}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: MenuAction[];
  onClose(): void;
  /** Content below the actions, such as a section of switches. */
  children?: ReactNode;
}

/** A menu that closes when an action is selected. */
export function ActionSheet({ title, subtitle, actions, onClose, children }: ActionSheetProps): ReactNode {
  return (
    <Sheet label={title} onClose={onClose}>
      <SheetTitle title={title} subtitle={subtitle} />
      <ListSection>
        {actions.map(({ onSelect, ...action }) => (
          <ListRow
            key={action.label}
            {...action}
            accessory={null}
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
      </ListSection>
      {children}
    </Sheet>
  );
}
