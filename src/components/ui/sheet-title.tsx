import X from "lucide-react-native/icons/x";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "./button";
import { Heading } from "./heading";
import { SheetCloseContext } from "./sheet";
import { Text } from "./text";

export interface SheetTitleProps {
  title: string;
  subtitle?: string;
  /** A host or a path, shown monospaced. */
  location?: string;
}

/** The heading of a Sheet, with the button that closes it. */
export function SheetTitle({ title, subtitle, location }: SheetTitleProps): ReactNode {
  const { t } = useTranslation();
  const closeSheet = use(SheetCloseContext);
  return (
    <View className="gap-0.5 px-1 pt-2.5">
      <View className="flex-row items-start gap-1">
        <Heading numberOfLines={4} className="min-w-0 flex-1">
          {title}
        </Heading>
        {closeSheet && (
          <IconButton
            variant="ghost"
            icon={X}
            label={t("common.close")}
            onPress={closeSheet}
            className="-my-2.5 -mr-3"
          />
        )}
      </View>
      {subtitle ? <Text variant="subtitle">{subtitle}</Text> : null}
      {location ? (
        <Text variant="mono" numberOfLines={3} className="text-muted-foreground">
          {location}
        </Text>
      ) : null}
    </View>
  );
}
