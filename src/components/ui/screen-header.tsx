import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { navigateBack } from "@/lib/navigation";
import { IconButton } from "./button";
import { Text } from "./text";

const NAVIGATION_ICONS = { back: ChevronLeft, close: X };

export interface ScreenHeaderProps {
  title: string;
  /** A string, or an element such as a StatusLine. */
  subtitle?: ReactNode;
  /** The leading button. Without one, the title has the size of a tab's. */
  navigation?: keyof typeof NAVIGATION_ICONS;
  onNavigate?(): void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  navigation,
  onNavigate = navigateBack,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-5 py-2.5">
      {navigation && (
        <IconButton icon={NAVIGATION_ICONS[navigation]} label={t(`common.${navigation}`)} onPress={onNavigate} />
      )}
      <View className="flex-1">
        <Text variant={navigation ? "screenTitle" : "tabTitle"} role="heading" numberOfLines={actions ? 1 : 2}>
          {title}
        </Text>
        {typeof subtitle === "string" ? (
          <Text variant="subtitle" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {actions && <View className="flex-row items-center gap-2">{actions}</View>}
    </View>
  );
}
