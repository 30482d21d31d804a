import * as z from "zod/mini";
import type { KeyValueStorage } from "./key-value-storage";
import { StorageError } from "./storage-error";

/** Describes one storage item, whose value is the JSON object `{ formatVersion, data }`. */
export interface DocumentFormat<T> {
  key: string;
  formatVersion: number;
  schema: z.ZodMiniType<T>;
}

const envelopeSchema = z.object({ formatVersion: z.int(), data: z.unknown() });

/** Returns null if the item is absent. Rejects with a StorageError if it exists but cannot be read. */
export async function readDocument<T>(storage: KeyValueStorage, format: DocumentFormat<T>): Promise<T | null> {
  try {
    const json = await storage.getItem(format.key);
    if (json === null) return null;
    const { formatVersion, data } = envelopeSchema.parse(JSON.parse(json));
    if (formatVersion > format.formatVersion) {
      throw new StorageError("newer-format", format.key, `formatVersion=${formatVersion}`);
    }
    return format.schema.parse(data);
  } catch (error) {
    throw error instanceof StorageError ? error : new StorageError("unreadable", format.key, error);
  }
}

/** Validates `data` first, so that no value is stored that `readDocument` would reject. */
export async function writeDocument<T>(storage: KeyValueStorage, format: DocumentFormat<T>, data: T): Promise<void> {
  try {
    format.schema.parse(data);
    await storage.setItem(format.key, JSON.stringify({ formatVersion: format.formatVersion, data }));
  } catch (error) {
    throw new StorageError("write-failed", format.key, error);
  }
}
