import pLimit from "p-limit";
import * as z from "zod/mini";
import type { KeyValueStorage } from "./key-value-storage";
import { type DocumentFormat, readDocument, writeDocument } from "./stored-document";

const RECORDS_PER_PAGE = 100;

/**
 * Records in insertion order, stored as the documents "<key>.0", "<key>.1" and so on. A change rewrites only its page,
 * and no page nears the 2 MB that Android can read from one row. Changes stay in memory until `flush`.
 */
export interface PagedCollection<T> {
  get(id: string): T | undefined;
  getAll(): T[];
  find(isMatch: (record: T) => boolean): T | undefined;
  set(record: T): void;
  delete(id: string): void;
  /** Resolves when all earlier changes are stored. After a failure, the next call stores them. */
  flush(): Promise<void>;
}

interface Page<T> {
  records: Map<string, T>;
  isDirty: boolean;
}

/** `format.schema` describes one record. */
export async function loadPagedCollection<T extends { id: string }>(
  storage: KeyValueStorage,
  format: DocumentFormat<T>,
): Promise<PagedCollection<T>> {
  const pageSchema = z.array(format.schema);
  const pages: Page<T>[] = [];
  const pagesByRecordId = new Map<string, Page<T>>();
  const runExclusively = pLimit(1);
  let queuedFlush: Promise<void> | undefined;

  function getPageFormat(pageIndex: number): DocumentFormat<T[]> {
    return { key: `${format.key}.${pageIndex}`, formatVersion: format.formatVersion, schema: pageSchema };
  }

  function appendPage(records: T[]): Page<T> {
    const page = { records: new Map(records.map((record) => [record.id, record])), isDirty: false };
    for (const { id } of records) pagesByRecordId.set(id, page);
    pages.push(page);
    return page;
  }

  function getOpenPage(): Page<T> {
    const lastPage = pages.at(-1);
    return lastPage && lastPage.records.size < RECORDS_PER_PAGE ? lastPage : appendPage([]);
  }

  // Loading stops at the first absent page, so pages are written in ascending and removed in descending order.
  async function writePages(): Promise<void> {
    queuedFlush = undefined;
    while (pages.at(-1)?.records.size === 0) pages.pop();
    for (const [pageIndex, page] of pages.entries()) {
      if (!page.isDirty) continue;
      page.isDirty = false;
      try {
        await writeDocument(storage, getPageFormat(pageIndex), [...page.records.values()]);
      } catch (error) {
        page.isDirty = true;
        throw error;
      }
      storedPageCount = Math.max(storedPageCount, pageIndex + 1);
    }
    while (storedPageCount > pages.length) {
      await storage.removeItem(getPageFormat(storedPageCount - 1).key);
      storedPageCount -= 1;
    }
  }

  let storedRecords = await readDocument(storage, getPageFormat(0));
  while (storedRecords) {
    appendPage(storedRecords);
    storedRecords = await readDocument(storage, getPageFormat(pages.length));
  }
  let storedPageCount = pages.length;

  return {
    get: (id) => pagesByRecordId.get(id)?.records.get(id),
    getAll: () => pages.flatMap((page) => [...page.records.values()]),
    find(isMatch) {
      for (const page of pages) {
        for (const record of page.records.values()) if (isMatch(record)) return record;
      }
      return undefined;
    },
    set(record) {
      const page = pagesByRecordId.get(record.id) ?? getOpenPage();
      pagesByRecordId.set(record.id, page);
      page.records.set(record.id, record);
      page.isDirty = true;
    },
    delete(id) {
      const page = pagesByRecordId.get(id);
      if (!page) return;
      pagesByRecordId.delete(id);
      page.records.delete(id);
      page.isDirty = true;
    },
    flush() {
      queuedFlush ??= runExclusively(writePages);
      return queuedFlush;
    },
  };
}
