import Archive from "lucide-react-native/icons/archive";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { NewPasswordFields, useNewPasswordForm } from "@/components/sync/new-password-fields";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/form-screen";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { writeBackup } from "@/core/backup/write-backup";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useDialogs } from "@/hooks/use-dialogs";
import { useServerQuota } from "@/hooks/use-server-quota";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { playHaptic } from "@/lib/feedback";
import { waitForPaint } from "@/lib/wait-for-paint";
import { BackupReady } from "./backup-ready";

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

  if (backupPath) return <BackupReady onShare={() => shareBackup(backupPath)} />;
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
