import type { BrowserEntry } from "@/core/browser/browser-entry";
import type { LocalEntry } from "@/core/files/local-files";

interface TransferActions {
  downloadEntries(entries: BrowserEntry[]): void;
  shareEntry(entry: BrowserEntry): void;
  /** Opens a picker by calling `pickEntries`, and queues what it returns. */
  uploadEntries(pickEntries: () => Promise<LocalEntry[]>, remoteDirectory: string): void;
}

export function useTransferActions(_serverId: string): TransferActions {
  return { downloadEntries: () => undefined, shareEntry: () => undefined, uploadEntries: () => undefined };
}
