import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, type MenuAction } from "@/components/ui/action-sheet";
import type { BrowserEntry } from "@/core/browser/browser-entry";
import { createDirectory, createEmptyFile, renameEntry } from "@/core/browser/entry-operations";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import type { Server } from "@/core/servers/server";
import { DetailsSheet } from "./details-sheet";
import { DirectoryMenu } from "./directory-menu";
import { GoToDialog } from "./go-to-dialog";
import { ImagePreviewSheet } from "./image-preview-sheet";
import { MoveSheet } from "./move-sheet";
import { NameDialog } from "./name-dialog";
import type { Overlay } from "./overlay";
import { PermissionsDialog } from "./permissions-dialog";
import { UploadMenu } from "./upload-menu";
import type { DirectoryCommands } from "./use-directory-commands";
import { useEntrySummary } from "./use-entry-summary";

function EntryMenu({ entry, ...props }: { entry: BrowserEntry; actions: MenuAction[]; onClose(): void }): ReactNode {
  return <ActionSheet title={toDisplayText(entry.name)} subtitle={useEntrySummary(entry)} tileCount={3} {...props} />;
}

interface DirectoryOverlaysProps {
  server: Server;
  path: string;
  overlay: Overlay;
  commands: DirectoryCommands;
  showOverlay(overlay: Overlay | undefined): void;
  getMenuActions(entry: BrowserEntry): MenuAction[];
  onOpenDirectory(path: string): void;
}

export function DirectoryOverlays({
  server,
  path,
  overlay,
  commands,
  showOverlay,
  getMenuActions,
  onOpenDirectory,
}: DirectoryOverlaysProps): ReactNode {
  const { t } = useTranslation();
  const onClose = (): void => showOverlay(undefined);

  switch (overlay.type) {
    case "entry-menu":
      return <EntryMenu entry={overlay.entry} actions={getMenuActions(overlay.entry)} onClose={onClose} />;
    case "details":
      return <DetailsSheet entry={overlay.entry} onClose={onClose} />;
    case "preview":
      return <ImagePreviewSheet serverId={server.id} entry={overlay.entry} onClose={onClose} />;
    case "permissions":
      return (
        <PermissionsDialog
          entry={overlay.entry}
          onSubmit={(mode) => commands.applyChange((client) => client.setAttributes(overlay.entry.path, { mode }))}
          onClose={onClose}
        />
      );
    case "rename":
      return (
        <NameDialog
          title={t("browser.actions.rename")}
          submitLabel={t("browser.actions.rename")}
          initialValue={overlay.entry.name}
          onSubmit={(name) => commands.applyChange((client) => renameEntry(client, overlay.entry, name))}
          onClose={onClose}
        />
      );
    case "new-directory":
      return (
        <NameDialog
          title={t("browser.actions.newDirectory")}
          submitLabel={t("browser.nameDialog.create")}
          onSubmit={(name) => commands.applyChange((client) => createDirectory(client, path, name))}
          onClose={onClose}
        />
      );
    case "new-file":
      return (
        <NameDialog
          title={t("browser.actions.newFile")}
          submitLabel={t("browser.nameDialog.create")}
          onSubmit={(name) => commands.applyChange((client) => createEmptyFile(client, path, name))}
          onClose={onClose}
        />
      );
    case "move":
      return (
        <MoveSheet
          serverId={server.id}
          sourceDirectory={path}
          entries={overlay.entries}
          onMove={(directory) => commands.moveTo(overlay.entries, directory)}
          onClose={onClose}
        />
      );
    case "go-to":
      return <GoToDialog serverId={server.id} path={path} onOpenDirectory={onOpenDirectory} onClose={onClose} />;
    case "upload-menu":
      return <UploadMenu serverId={server.id} path={path} onClose={onClose} />;
    case "directory-menu":
      return (
        <DirectoryMenu
          server={server}
          path={path}
          showOverlay={showOverlay}
          onOpenDirectory={onOpenDirectory}
          onClose={onClose}
        />
      );
  }
}
