import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { type IconComponent, IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/cn";

/** In a shorter window, or with larger text, the icon would push the fields out of view. */
const MIN_HEIGHT_FOR_ICON_PT = 700;

interface StepIntroProps {
  icon: IconComponent;
  heading: string;
  message: string;
}

/** Says what one step of signing in or of sync asks for. */
export function StepIntro({ icon, heading, message }: StepIntroProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const showsIcon = height >= MIN_HEIGHT_FOR_ICON_PT * fontScale;
  return (
    <View className={cn("items-center gap-2", showsIcon && "py-3")}>
      {showsIcon && <IconTile icon={icon} tone="primary" size="hero" />}
      <Text variant="screenTitle" role="heading" className="pt-1 text-center">
        {heading}
      </Text>
      <Text className="w-full max-w-[420px] text-center text-muted-foreground">{message}</Text>
    </View>
  );
}
