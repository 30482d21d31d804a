import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { ErrorBanner } from "@/components/ui/error-views";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { listSavedKeys } from "@/core/keys/saved-keys";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useStores } from "@/hooks/use-stores";
import { KeyCard } from "./key-card";

interface SavedKeyDialogProps {
  onSelect(privateKey: string): void;
  onClose(): void;
}

export function SavedKeyDialog({ onSelect, onClose }: SavedKeyDialogProps): ReactNode {
  const { t } = useTranslation();
  const { servers, credentials } = useStores();
  const { value: savedKeys, error } = useAsyncValue("", () => listSavedKeys(servers.getState(), credentials));

  function selectKey(privateKey: string): void {
    onSelect(privateKey);
    onClose();
  }

  return (
    <Dialog title={t("keys.saved.title")} onClose={onClose}>
      <View className="gap-2">
        {error ? <ErrorBanner error={error} /> : null}
        {!savedKeys && !error && (
          <Skeleton>
            <SkeletonBlock className="h-[60px] rounded-xl" />
          </Skeleton>
        )}
        {savedKeys?.length === 0 && <Text className="text-muted-foreground">{t("keys.saved.empty")}</Text>}
        {savedKeys?.map(({ privateKey, serverNames }) => (
          <KeyCard
            key={privateKey}
            privateKey={privateKey}
            title={serverNames.join(", ")}
            onPress={() => selectKey(privateKey)}
          />
        ))}
      </View>
      <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
}
