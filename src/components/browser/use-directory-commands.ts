import { useTranslation } from "react-i18next";
import type { BrowserEntry } from "@/core/browser/browser-entry";
import { deleteEntries } from "@/core/browser/delete-entries";
import { duplicateFile } from "@/core/browser/duplicate-file";
import { moveEntries } from "@/core/browser/entry-operations";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import type { RemoteClient } from "@/core/remote/remote-client";
import { useDialogs } from "@/hooks/use-dialogs";
import { useKeyedState } from "@/hooks/use-keyed-state";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { showToast } from "@/lib/feedback";

type LongOperation = "delete" | "move" | "duplicate";
type DirectoryChange = (client: RemoteClient) => Promise<void>;

export interface DirectoryCommands {
  pendingOperation?: LongOperation;
  /** Runs `change` on a live connection, then refreshes the directory. Rejects if `change` does. */
  applyChange(change: DirectoryChange): Promise<void>;
  /** Resolves to false if the user declined. */
  confirmAndDelete(entries: BrowserEntry[]): Promise<boolean>;
  moveTo(entries: BrowserEntry[], destinationDirectory: string): void;
  /** Copies a file at once, and a directory as a transfer job. */
  duplicateEntry(entry: BrowserEntry): void;
}

function getDeletionKind(entries: BrowserEntry[]): "directory" | "link" | "file" {
  if (entries.some((entry) => entry.type === "directory")) return "directory";
  return entries.every((entry) => entry.type === "symlink") ? "link" : "file";
}

export function useDirectoryCommands(serverId: string, path: string): DirectoryCommands {
  const { t } = useTranslation();
  const { localFiles } = useServices();
  const { connections, directories, replacer, transfers } = useStores();
  const { askConfirmation, showError } = useDialogs();
  const [pendingOperation, setPendingOperation] = useKeyedState<LongOperation | undefined>(path, undefined);

  async function applyChange(change: DirectoryChange): Promise<void> {
    const client = await connections.getVerifiedClient(serverId);
    await change(client).finally(() => directories.refresh(serverId, path));
  }

  function startOperation(operation: LongOperation, change: DirectoryChange): void {
    setPendingOperation(operation);
    applyChange(change)
      .then(() => showToast(t(`browser.${operation}.done`)), showError)
      .finally(() => setPendingOperation(undefined));
  }

  async function confirmAndDelete(entries: BrowserEntry[]): Promise<boolean> {
    const isConfirmed = await askConfirmation({
      title:
        entries.length === 1
          ? t("browser.delete.title", { name: toDisplayText(entries[0].name) })
          : t("browser.delete.manyTitle", { count: entries.length }),
      message: t(`browser.delete.${getDeletionKind(entries)}Message`),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) startOperation("delete", (client) => deleteEntries(client, entries));
    return isConfirmed;
  }

  function duplicateEntry({ type, path }: BrowserEntry): void {
    if (type === "directory") {
      transfers.enqueueDuplicate(serverId, path).then(() => showToast(t("browser.duplicate.started")), showError);
    } else {
      startOperation("duplicate", (client) => duplicateFile(client, path, { serverId, localFiles, replacer }));
    }
  }

  return {
    pendingOperation,
    applyChange,
    confirmAndDelete,
    moveTo: (entries, directory) => startOperation("move", (client) => moveEntries(client, entries, directory)),
    duplicateEntry,
  };
}
