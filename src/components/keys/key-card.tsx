import ChevronRight from "lucide-react-native/icons/chevron-right";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon, IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useHasLargeText } from "@/components/ui/use-has-large-text";
import { formatFingerprint, formatKeyType } from "@/core/servers/fingerprint";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useServices } from "@/hooks/use-services";
import { cn } from "@/lib/cn";

const SUMMARY_CLASS = "min-h-[58px] flex-row items-center gap-3 px-3.5 py-2.5";

interface KeyCardProps {
  privateKey: string;
  /** Replaces the key's type. */
  title?: string;
  onPress?(): void;
  onChange?(): void;
}

export function KeyCard({ privateKey, title, onPress, onChange }: KeyCardProps): ReactNode {
  const { t } = useTranslation();
  const { keys } = useServices();
  const { value: description } = useAsyncValue(privateKey, () => keys.describePrivateKey(privateKey));
  const keyName = description ? t("keys.name", { keyType: formatKeyType(description.keyType) }) : t("keys.title");
  const isStacked = useHasLargeText() || !onChange;
  const summaryClass = cn(SUMMARY_CLASS, !isStacked && "flex-1 pr-0");
  const summary = (
    <>
      <IconTile icon={KeyRound} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2} className="text-left">
          {title ?? keyName}
        </Text>
        {description && (
          <Text variant="mono" numberOfLines={1} ellipsizeMode="middle" className="text-left text-muted-foreground">
            {formatFingerprint(description)}
          </Text>
        )}
      </View>
      {onPress && !onChange && <Icon icon={ChevronRight} color="muted-foreground" />}
    </>
  );

  return (
    <Card className={cn("overflow-hidden p-0", !isStacked && "flex-row items-center")}>
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className={cn(summaryClass, "active:bg-muted")}>
          {summary}
        </Pressable>
      ) : (
        <View className={summaryClass}>{summary}</View>
      )}
      {onChange && <Button variant="link" label={t("keys.change")} onPress={onChange} />}
    </Card>
  );
}
