import Activity from "lucide-react-native/icons/activity";
import Bookmark from "lucide-react-native/icons/bookmark";
import BookmarkMinus from "lucide-react-native/icons/bookmark-minus";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import FilePlus from "lucide-react-native/icons/file-plus";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import FolderSearch from "lucide-react-native/icons/folder-search";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet } from "@/components/ui/action-sheet";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { getBaseName } from "@/core/remote/remote-path";
import type { Server } from "@/core/servers/server";
import { useDialogs } from "@/hooks/use-dialogs";
import { useIsCompact } from "@/hooks/use-is-compact";
import { useStores } from "@/hooks/use-stores";
import { openProcesses } from "@/lib/server-routes";
import type { Overlay } from "./overlay";

interface DirectoryMenuProps {
  server: Server;
  path: string;
  showOverlay(overlay: Overlay): void;
  onOpenDirectory(path: string): void;
  onClose(): void;
}

export function DirectoryMenu({ server, path, showOverlay, onOpenDirectory, onClose }: DirectoryMenuProps): ReactNode {
  const { t } = useTranslation();
  const { servers, directories } = useStores();
  const { showError } = useDialogs();
  const offersProcesses = useIsCompact() && server.protocol === "sftp";
  const isBookmarked = server.bookmarks.includes(path);

  function toggleBookmark(): void {
    const bookmarks = isBookmarked
      ? server.bookmarks.filter((bookmark) => bookmark !== path)
      : [...server.bookmarks, path];
    servers.editServer(server.id, { bookmarks }).catch(showError);
  }

  function openBookmark(bookmark: string): void {
    onClose();
    onOpenDirectory(bookmark);
  }

  const actions = [
    {
      label: t("browser.actions.newDirectory"),
      icon: FolderPlus,
      onSelect: () => showOverlay({ type: "new-directory" }),
    },
    { label: t("browser.actions.newFile"), icon: FilePlus, onSelect: () => showOverlay({ type: "new-file" }) },
    { label: t("browser.actions.goTo"), icon: FolderSearch, onSelect: () => showOverlay({ type: "go-to" }) },
    { label: t("browser.actions.refresh"), icon: RefreshCw, onSelect: () => directories.refresh(server.id, path) },
    isBookmarked
      ? { label: t("browser.goTo.removeBookmark"), icon: BookmarkMinus, onSelect: toggleBookmark }
      : { label: t("browser.goTo.addBookmark"), icon: BookmarkPlus, onSelect: toggleBookmark },
    offersProcesses && {
      label: t("servers.actions.processes"),
      icon: Activity,
      onSelect: () => openProcesses(server.id, path),
    },
  ].filter((action) => action !== false);

  return (
    <ActionSheet
      title={toDisplayText(getBaseName(path))}
      location={toDisplayText(path)}
      actions={actions}
      tileCount={3}
      onClose={onClose}
    >
      {server.bookmarks.length > 0 && (
        <ListSection title={t("browser.goTo.bookmarks")}>
          {server.bookmarks.map((bookmark) => (
            <ListRow
              key={bookmark}
              icon={Bookmark}
              label={toDisplayText(getBaseName(bookmark))}
              location={toDisplayText(bookmark)}
              onPress={() => openBookmark(bookmark)}
            />
          ))}
        </ListSection>
      )}
    </ActionSheet>
  );
}
