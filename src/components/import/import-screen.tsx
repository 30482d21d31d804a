import Archive from "lucide-react-native/icons/archive";
import Bookmark from "lucide-react-native/icons/bookmark";
import FileCode from "lucide-react-native/icons/file-code";
import FileCog from "lucide-react-native/icons/file-cog";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { UnlockBackupDialog, type UnlockRequest } from "@/components/backup/unlock-backup-dialog";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-views";
import { FormScreen } from "@/components/ui/form-screen";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Text } from "@/components/ui/text";
import type { BackupFile } from "@/core/backup/backup-file";
import type { LocalEntry } from "@/core/files/local-files";
import { type ImportPlan, planImport } from "@/core/import/import-plan";
import { readImportFiles } from "@/core/import/read-import-files";
import type { VaultPayload } from "@/core/sync/vault-payload";
import { useAsyncAction } from "@/hooks/use-async-action";
import { usePickedFiles } from "@/hooks/use-picked-files";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { ImportPreview } from "./import-preview";

const SOURCES = [
  { key: "filezilla", icon: FileCode },
  { key: "winscp", icon: FileCog },
  { key: "cyberduck", icon: Bookmark },
  { key: "openssh", icon: SquareTerminal },
  { key: "backup", icon: Archive },
] as const;

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { localFiles } = useServices();
  const withPickedFiles = usePickedFiles();
  const stores = useStores();
  const [unlockRequest, setUnlockRequest] = useState<UnlockRequest>();
  const [preview, setPreview] = useState<{ fileNames: string[]; plan: ImportPlan }>();

  async function unlockBackup(backup: BackupFile): Promise<VaultPayload | null> {
    const payload = await new Promise<VaultPayload | null>((respond) => setUnlockRequest({ backup, respond }));
    setUnlockRequest(undefined);
    return payload;
  }

  async function previewFiles(files: LocalEntry[]): Promise<void> {
    const content = await readImportFiles(localFiles, files, unlockBackup);
    if (content) setPreview({ fileNames: files.map((file) => file.name), plan: await planImport(stores, content) });
  }

  const {
    run: chooseFiles,
    isPending,
    error,
  } = useAsyncAction(() => withPickedFiles({ allowsMultiple: true }, previewFiles));

  if (preview) return <ImportPreview {...preview} onBack={() => setPreview(undefined)} />;
  return (
    <FormScreen
      title={t("import.title")}
      navigation="close"
      footer={
        <Button
          className="flex-1"
          label={t("import.chooseFiles")}
          isBusy={isPending && !unlockRequest}
          onPress={chooseFiles}
        />
      }
      alert={error ? <ErrorBanner error={error} /> : null}
    >
      <Text className="text-muted-foreground">{t("import.intro")}</Text>
      <ListSection title={t("import.sources.title")}>
        {SOURCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            label={t(`import.sources.${key}.name`)}
            description={t(`import.sources.${key}.hint`)}
          />
        ))}
      </ListSection>
      {unlockRequest && <UnlockBackupDialog key={unlockRequest.backup.salt} {...unlockRequest} />}
    </FormScreen>
  );
}
