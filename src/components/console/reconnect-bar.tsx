import Power from "lucide-react-native/icons/power";
import Unplug from "lucide-react-native/icons/unplug";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsCompact } from "@/hooks/use-is-compact";
import { describeError } from "@/i18n/describe-error";
import { cn } from "@/lib/cn";

interface ReconnectBarProps {
  /** Undefined if the session ended normally. */
  error: unknown;
  onReconnect(): void;
}

export function ReconnectBar({ error, onReconnect }: ReconnectBarProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <View className={cn("gap-3 border-t border-border px-5 py-3", !isCompact && "flex-row items-center")}>
      <View className="shrink grow flex-row items-center gap-3">
        <IconTile icon={error ? Unplug : Power} tone={error ? "destructive" : "neutral"} />
        <Text variant="label" role="alert" className="shrink">
          {error ? describeError(error, t).title : t("console.ended")}
        </Text>
      </View>
      <Button label={t("console.reconnect")} onPress={onReconnect} />
    </View>
  );
}
