import Files from "lucide-react-native/icons/files";
import FolderUp from "lucide-react-native/icons/folder-up";
import Images from "lucide-react-native/icons/images";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTransferActions } from "@/components/transfers/use-transfer-actions";
import { ActionSheet } from "@/components/ui/action-sheet";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { getBaseName } from "@/core/remote/remote-path";
import { useServices } from "@/hooks/use-services";

export function UploadMenu({
  serverId,
  path,
  onClose,
}: {
  serverId: string;
  path: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const { uploadEntries } = useTransferActions(serverId);
  const sources = [
    {
      label: t("browser.uploadMenu.files"),
      icon: Files,
      pickEntries: () => filePicker.pickFiles({ allowsMultiple: true }),
    },
    { label: t("browser.uploadMenu.photos"), icon: Images, pickEntries: () => filePicker.pickPhotos() },
    { label: t("browser.uploadMenu.directory"), icon: FolderUp, pickEntries: () => filePicker.pickDirectory() },
  ];
  return (
    <ActionSheet
      title={t("browser.uploadMenu.title", { name: toDisplayText(getBaseName(path)) })}
      actions={sources.map(({ pickEntries, ...action }) => ({
        ...action,
        onSelect: () => uploadEntries(pickEntries, path),
      }))}
      onClose={onClose}
    />
  );
}
