import ALargeSmall from "lucide-react-native/icons/a-large-small";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "./button";
import { ListRow } from "./list-row";
import { Text } from "./text";

const MIN_FONT_SIZE_PT = 8;
const MAX_FONT_SIZE_PT = 28;

interface FontSizeRowProps {
  fontSize: number;
  onChange(fontSize: number): void;
}

/** A stepper for a ListSection. */
export function FontSizeRow({ fontSize, onChange }: FontSizeRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={ALargeSmall}
      label={t("common.fontSize.label")}
      accessory={
        <View className="-my-1.5 flex-row items-center">
          <IconButton
            icon={Minus}
            label={t("common.fontSize.decrease")}
            isDisabled={fontSize <= MIN_FONT_SIZE_PT}
            onPress={() => onChange(fontSize - 1)}
          />
          <Text variant="mono" aria-live="polite" className="min-w-8 text-center text-[14px]">
            {fontSize}
          </Text>
          <IconButton
            icon={Plus}
            label={t("common.fontSize.increase")}
            isDisabled={fontSize >= MAX_FONT_SIZE_PT}
            onPress={() => onChange(fontSize + 1)}
          />
        </View>
      }
    />
  );
}
