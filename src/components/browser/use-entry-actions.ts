import CircleCheck from "lucide-react-native/icons/circle-check";
import ClipboardCopy from "lucide-react-native/icons/clipboard-copy";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import Download from "lucide-react-native/icons/download";
import FilePen from "lucide-react-native/icons/file-pen";
import FolderInput from "lucide-react-native/icons/folder-input";
import Info from "lucide-react-native/icons/info";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Shield from "lucide-react-native/icons/shield";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useTransferActions } from "@/components/transfers/use-transfer-actions";
import type { MenuAction } from "@/components/ui/action-sheet";
import type { SwipeAction } from "@/components/ui/swipe-row";
import { type BrowserEntry, opensAsDirectory } from "@/core/browser/browser-entry";
import { useCopyText } from "@/hooks/use-copy-text";
import { openEditor } from "@/lib/server-routes";
import type { Overlay } from "./overlay";
import type { DirectoryCommands } from "./use-directory-commands";

interface EntryActionOptions {
  serverId: string;
  commands: DirectoryCommands;
  showOverlay(overlay: Overlay): void;
  startSelection(entry: BrowserEntry): void;
}

interface EntryActions {
  getSwipeActions(entry: BrowserEntry): SwipeAction[];
  getMenuActions(entry: BrowserEntry): MenuAction[];
}

export function useEntryActions({ serverId, commands, showOverlay, startSelection }: EntryActionOptions): EntryActions {
  const { t } = useTranslation();
  const { downloadEntries, shareEntry } = useTransferActions(serverId);
  const copyText = useCopyText();
  const swipeLabels = {
    rename: t("browser.actions.rename"),
    move: t("browser.actions.move"),
    delete: t("common.delete"),
  };

  function getSwipeActions(entry: BrowserEntry): SwipeAction[] {
    return [
      {
        label: swipeLabels.rename,
        icon: Pencil,
        variant: "secondary",
        onSelect: () => showOverlay({ type: "rename", entry }),
      },
      {
        label: swipeLabels.move,
        icon: FolderInput,
        variant: "primary",
        onSelect: () => showOverlay({ type: "move", entries: [entry] }),
      },
      {
        label: swipeLabels.delete,
        icon: Trash,
        variant: "destructive",
        isDestructive: true,
        onSelect: () => commands.confirmAndDelete([entry]),
      },
    ];
  }

  function getMenuActions(entry: BrowserEntry): MenuAction[] {
    const [renameAction, moveAction, deleteAction] = getSwipeActions(entry);
    const isFile = (entry.linkTarget ?? entry).type === "file";
    const isDownloadable = isFile || opensAsDirectory(entry);
    const hasOwnMode = entry.type !== "symlink" && entry.mode !== undefined;
    return [
      isDownloadable && {
        label: t("browser.actions.download"),
        icon: Download,
        onSelect: () => downloadEntries([entry]),
      },
      isFile && {
        label: t("browser.actions.openInEditor"),
        icon: FilePen,
        onSelect: () => openEditor(serverId, entry.path),
      },
      isFile && { label: t("browser.actions.share"), icon: Share, onSelect: () => shareEntry(entry) },
      renameAction,
      moveAction,
      (entry.type === "file" || entry.type === "directory") && {
        label: t("browser.actions.duplicate"),
        icon: CopyPlus,
        onSelect: () => commands.duplicateEntry(entry),
      },
      hasOwnMode && {
        label: t("browser.actions.permissions"),
        icon: Shield,
        onSelect: () => showOverlay({ type: "permissions", entry }),
      },
      { label: t("browser.actions.copyPath"), icon: ClipboardCopy, onSelect: () => copyText(entry.path) },
      { label: t("common.details"), icon: Info, onSelect: () => showOverlay({ type: "details", entry }) },
      { label: t("browser.actions.select"), icon: CircleCheck, onSelect: () => startSelection(entry) },
      deleteAction,
    ].filter((action) => action !== false);
  }

  return { getSwipeActions, getMenuActions };
}
