import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "@/lib/cn";
import { TONES } from "@/theme/tones";
import { Button } from "./button";
import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

const TONE_ICONS = { success: CircleCheck, info: Info, warning: TriangleAlert, destructive: CircleAlert };

interface BannerProps {
  tone: keyof typeof TONE_ICONS;
  title: string;
  message?: string;
  icon?: IconComponent;
  /** An IconButton beside the texts. */
  accessory?: ReactNode;
  className?: string;
  /** Content below the message, such as a BannerButton. */
  children?: ReactNode;
}

export function Banner({ tone, title, message, icon, accessory, className, children }: BannerProps): ReactNode {
  const { tintClass, textClass, iconColor } = TONES[tone];
  return (
    <View
      role={tone === "destructive" ? "alert" : "status"}
      aria-live="polite"
      className={cn("flex-row gap-2.5 rounded-xl px-3.5 py-3", tintClass, className)}
    >
      <View className="pt-px">
        <Icon icon={icon ?? TONE_ICONS[tone]} color={iconColor} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label" className={textClass}>
          {title}
        </Text>
        {message ? (
          <Text variant="subtitle" className={textClass}>
            {message}
          </Text>
        ) : null}
        {children}
      </View>
      {accessory && <View className="self-center">{accessory}</View>}
    </View>
  );
}

/** The action that resolves a Banner. */
export function BannerButton(props: { label: string; onPress(): void; isBusy?: boolean }): ReactNode {
  return <Button {...props} variant="secondary" className="mt-2 self-start bg-background" />;
}
