import type { ReactNode } from "react";
import { View } from "react-native";
import { type IconComponent, IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

interface StepIntroProps {
  icon: IconComponent;
  heading: string;
  message: string;
}

/** Says what one step of signing in or of sync asks for. */
export function StepIntro({ icon, heading, message }: StepIntroProps): ReactNode {
  return (
    <View className="items-center gap-2 py-3">
      <IconTile icon={icon} tone="primary" size="hero" />
      <Text variant="screenTitle" role="heading" className="pt-1 text-center">
        {heading}
      </Text>
      <Text className="w-full max-w-[420px] text-center text-muted-foreground">{message}</Text>
    </View>
  );
}
