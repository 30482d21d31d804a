import Copy from "lucide-react-native/icons/copy";
import ShareIcon from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Share, View } from "react-native";
import { Button, PAIRED_BUTTON_CLASS } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { SheetTitle } from "@/components/ui/sheet-title";
import { Text } from "@/components/ui/text";
import { useCopyText } from "@/hooks/use-copy-text";
import { useDialogs } from "@/hooks/use-dialogs";

const MAX_VISIBLE_LINES = 6;

interface PublicKeySheetProps {
  publicKey: string;
  onInstall(): void;
  onClose(): void;
}

export function PublicKeySheet({ publicKey, onInstall, onClose }: PublicKeySheetProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useDialogs();
  const copyText = useCopyText();
  return (
    <Sheet label={t("keys.public.title")} onClose={onClose}>
      <SheetTitle title={t("keys.public.title")} subtitle={t("keys.public.message")} />
      <Card>
        <Text variant="mono" selectable numberOfLines={MAX_VISIBLE_LINES}>
          {publicKey}
        </Text>
      </Card>
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          className={PAIRED_BUTTON_CLASS}
          icon={Copy}
          label={t("common.copy")}
          onPress={() => copyText(publicKey)}
        />
        <Button
          variant="secondary"
          className={PAIRED_BUTTON_CLASS}
          icon={ShareIcon}
          label={t("keys.public.share")}
          onPress={() => Share.share({ message: publicKey }).catch(showError)}
        />
      </View>
      <Button label={t("keys.install.title")} onPress={onInstall} />
    </Sheet>
  );
}
