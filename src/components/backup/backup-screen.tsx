import Archive from "lucide-react-native/icons/archive";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ShareIcon from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { NewPasswordFields, useNewPasswordForm } from "@/components/sync/new-password-fields";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/form-screen";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { CONTENT_COLUMN_CLASS, Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { StatePanel } from "@/components/ui/state-panel";
import { writeBackup } from "@/core/backup/write-backup";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useDialogs } from "@/hooks/use-dialogs";
import { useServerQuota } from "@/hooks/use-server-quota";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { playHaptic } from "@/lib/feedback";
import { navigateBack } from "@/lib/navigation";
import { waitForPaint } from "@/lib/wait-for-paint";

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const stores = useStores();
  const { showError } = useDialogs();
  const { serverCount } = useServerQuota();
  const form = useNewPasswordForm();
  const [backupPath, setBackupPath] = useState<string>();

  function shareBackup(path: string): void {
    services.fileSharing.shareFile(path).catch(showError);
  }

  async function createBackup(password: string): Promise<void> {
    Keyboard.dismiss();
    await waitForPaint();
    const path = await writeBackup(services, stores, password);
    playHaptic("success");
    setBackupPath(path);
    shareBackup(path);
  }
  const backupAction = useAsyncAction((password: string) => createBackup(password).catch(showError));
  const submitForm = form.handleSubmit(({ password }) => backupAction.run(password));

  // The share sheet does not report whether the file was saved, so the user can open it again.
  if (backupPath) {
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
          <Button icon={ShareIcon} label={t("import.backup.ready.share")} onPress={() => shareBackup(backupPath)} />
          <Button variant="link" label={t("import.backup.ready.done")} onPress={navigateBack} />
        </StatePanel>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t("import.backup.title")}
      navigation="close"
      footer={
        <Button
          className="flex-1"
          label={t("import.backup.submit")}
          isBusy={backupAction.isPending}
          onPress={submitForm}
        />
      }
    >
      <ListSection>
        <ListRow
          icon={Archive}
          label={t("import.backup.summary", { count: serverCount })}
          description={t("import.backup.contents")}
        />
      </ListSection>
      <NewPasswordFields form={form} label={t("import.backup.password")} onSubmit={submitForm} />
      <Banner tone="warning" title={t("import.backup.warning.title")} message={t("import.backup.warning.message")} />
    </FormScreen>
  );
}
