import * as z from "zod/mini";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { loadPagedCollection } from "@/core/storage/paged-collection";
import { storedErrorSchema } from "./stored-error";
import type { JobTotals } from "./transfer-job";

/** The id of the job's own file or directory. */
export const ROOT_ITEM_ID = "";

const transferItemSchema = z.object({
  /** The remote path relative to the job's. */
  id: z.string(),
  localPath: z.string(),
  isDirectory: z.boolean(),
  /** With `modifiedAt`, the version of the source that the partial file belongs to. */
  size: z.number(),
  modifiedAt: z.optional(z.number()),
  /** Only a duplicate records the source's mode, and whether it is a link. */
  mode: z.optional(z.int()),
  isLink: z.optional(z.boolean()),
  /** A directory is done when its children are in the manifest. */
  state: z.enum(["pending", "done", "skipped", "failed"]),
  error: z.optional(storedErrorSchema),
  partialFileId: z.optional(z.uuid()),
  contiguousAckedOffset: z.number(),
});

export type TransferItem = z.infer<typeof transferItemSchema>;

/** The files and directories of one job. It exists from the job's first run until the job is finished. */
export interface JobManifest {
  /** Always current. */
  readonly totals: Readonly<Required<JobTotals>>;
  getItemCount(): number;
  getItem(itemId: string): TransferItem;
  getItems(state: TransferItem["state"]): TransferItem[];
  setItem(item: TransferItem): void;
  updateItem(itemId: string, changes: Partial<TransferItem>): void;
  clear(): void;
  flush(): Promise<void>;
}

export async function loadJobManifest(storage: KeyValueStorage, jobId: string): Promise<JobManifest> {
  const format = { key: `transfer-manifest.${jobId}`, formatVersion: 1, schema: transferItemSchema };
  const items = await loadPagedCollection(storage, format);
  const totals = {
    totalBytes: 0,
    doneBytes: 0,
    fileCount: 0,
    doneFileCount: 0,
    skippedFileCount: 0,
    failedFileCount: 0,
  };
  let itemCount = 0;

  function countItem({ state, isDirectory, size, contiguousAckedOffset }: TransferItem, sign: 1 | -1): void {
    itemCount += sign;
    // A directory that cannot be read counts as one failed file.
    if (isDirectory && state !== "failed") return;
    totals.fileCount += sign;
    if (state !== "pending") totals[`${state}FileCount`] += sign;
    if (state === "skipped") return;
    totals.totalBytes += sign * size;
    totals.doneBytes += sign * (state === "done" ? size : contiguousAckedOffset);
  }

  function getItem(itemId: string): TransferItem {
    const item = items.get(itemId);
    if (!item) throw new Error(`No item with itemId=${itemId} in the manifest of jobId=${jobId}`);
    return item;
  }

  function setItem(item: TransferItem): void {
    const previousItem = items.get(item.id);
    if (previousItem) countItem(previousItem, -1);
    countItem(item, 1);
    items.set(item);
  }

  for (const item of items.getAll()) countItem(item, 1);
  return {
    totals,
    getItemCount: () => itemCount,
    getItem,
    getItems: (state) => items.getAll().filter((item) => item.state === state),
    setItem,
    updateItem: (itemId, changes) => setItem({ ...getItem(itemId), ...changes }),
    clear() {
      for (const item of items.getAll()) {
        countItem(item, -1);
        items.delete(item.id);
      }
    },
    flush: items.flush,
  };
}
