import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { formatFingerprint, formatKeyType } from "@/core/servers/fingerprint";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useServices } from "@/hooks/use-services";
import { cn } from "@/lib/cn";

const SUMMARY_CLASS = "min-h-[58px] flex-1 flex-row items-center gap-3 py-2.5 pl-3.5";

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
  const summary = (
    <>
      <IconTile icon={KeyRound} />
      <View className={cn("flex-1", !onChange && "pr-3.5")}>
        <Text variant="label" numberOfLines={2} className="text-left">
          {title ?? keyName}
        </Text>
        {description && (
          <Text variant="mono" numberOfLines={1} ellipsizeMode="middle" className="text-left text-muted-foreground">
            {formatFingerprint(description)}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <Card className="flex-row items-center overflow-hidden p-0">
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className={cn(SUMMARY_CLASS, "active:bg-muted")}>
          {summary}
        </Pressable>
      ) : (
        <View className={SUMMARY_CLASS}>{summary}</View>
      )}
      {onChange && <Button variant="link" label={t("keys.change")} onPress={onChange} />}
    </Card>
  );
}
