import CircleCheck from "lucide-react-native/icons/circle-check";
import ShareIcon from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { CONTENT_COLUMN_CLASS, Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { StatePanel } from "@/components/ui/state-panel";
import { navigateBack } from "@/lib/navigation";

/** The share sheet does not report whether the file was saved, so the user can open it again. */
export function BackupReady({ onShare }: { onShare(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <View className={CONTENT_COLUMN_CLASS}>
        <ScreenHeader title={t("import.backup.title")} navigation="close" />
      </View>
      <StatePanel
        icon={CircleCheck}
        tone="success"
        title={t("import.backup.ready.title")}
        message={t("import.backup.ready.message")}
      >
        <Button icon={ShareIcon} label={t("import.backup.ready.share")} onPress={onShare} />
        <Button variant="link" label={t("import.backup.ready.done")} onPress={navigateBack} />
      </StatePanel>
    </Screen>
  );
}
