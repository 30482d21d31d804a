import pLimit from "p-limit";
import * as z from "zod/mini";
import { toBuffer } from "@/core/encoding/buffer";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { loadPersistedStore, type ReadonlyStore } from "@/core/storage/persisted-store";
import { StorageError } from "@/core/storage/storage-error";
import { type DocumentFormat, readDocument, writeDocument } from "@/core/storage/stored-document";
import { createDraftFiles, type DraftFileDependencies } from "./draft-files";
import { type FileLocation, isSameLocation } from "./file-access";

const FILE_NAME_BYTES = 16;

export interface Draft {
  text: string;
  /** The server's content when the edits began, so that a save after a restart still detects a conflict. */
  savedText: string;
}

export interface DraftEntry extends FileLocation {
  fileName: string;
  /** Milliseconds since the epoch. */
  updatedAt: number;
}

/** Unsaved text, at most one draft for each file. The state lists the drafts, oldest first. Calls run in order. */
export interface DraftStore extends ReadonlyStore<DraftEntry[]> {
  /** Rejects with a StorageError if there is no draft, or if its file or key is lost. */
  readDraft(location: FileLocation): Promise<Draft>;
  /** If it fails or the app is killed meanwhile, the earlier draft stays. */
  writeDraft(location: FileLocation, draft: Draft): Promise<void>;
  deleteDraft(location: FileLocation): Promise<void>;
}

const INDEX_FORMAT: DocumentFormat<DraftEntry[]> = {
  key: "editor.drafts",
  formatVersion: 1,
  schema: z.array(z.object({ serverId: z.string(), path: z.string(), fileName: z.string(), updatedAt: z.number() })),
};

const draftSchema = z.object({ text: z.string(), savedText: z.string() });

function getDraftFormat(fileName: string): DocumentFormat<Draft> {
  return { key: fileName, formatVersion: 1, schema: draftSchema };
}

export function findDraftEntry(entries: DraftEntry[], location: FileLocation): DraftEntry | undefined {
  return entries.find((entry) => isSameLocation(entry, location));
}

function omitDraftEntry(entries: DraftEntry[], location: FileLocation): DraftEntry[] {
  return entries.filter((entry) => !isSameLocation(entry, location));
}

export async function loadDraftStore(
  dependencies: DraftFileDependencies & { storage: KeyValueStorage },
): Promise<DraftStore> {
  const { update: updateIndex, ...index } = await loadPersistedStore(dependencies.storage, INDEX_FORMAT, []);
  const files = createDraftFiles(dependencies);
  const runExclusively = pLimit(1);

  async function deleteUnlistedFiles(): Promise<void> {
    const listedNames = new Set(index.getState().map((entry) => entry.fileName));
    const unlistedNames = (await files.listFileNames()).filter((fileName) => !listedNames.has(fileName));
    await Promise.all(unlistedNames.map(files.removeItem));
  }

  async function readDraft(location: FileLocation): Promise<Draft> {
    const entry = findDraftEntry(index.getState(), location);
    const draft = entry && (await readDocument(files, getDraftFormat(entry.fileName)));
    if (!draft) throw new StorageError("unreadable", INDEX_FORMAT.key, `No draft file for path=${location.path}`);
    return draft;
  }

  // Each version gets a new file, and the atomic write of the index commits it.
  async function writeDraft(location: FileLocation, draft: Draft): Promise<void> {
    const fileName = toBuffer(dependencies.cipher.generateRandomBytes(FILE_NAME_BYTES)).toString("hex");
    await writeDocument(files, getDraftFormat(fileName), draft);
    const entry = { serverId: location.serverId, path: location.path, fileName, updatedAt: Date.now() };
    await updateIndex((entries) => [...omitDraftEntry(entries, location), entry]);
  }

  async function deleteDraft(location: FileLocation): Promise<void> {
    if (!findDraftEntry(index.getState(), location)) return;
    await updateIndex((entries) => omitDraftEntry(entries, location));
    await deleteUnlistedFiles();
  }

  return {
    ...index,
    readDraft: (location) => runExclusively(readDraft, location),
    writeDraft: (location, draft) => runExclusively(() => writeDraft(location, draft).finally(deleteUnlistedFiles)),
    deleteDraft: (location) => runExclusively(deleteDraft, location),
  };
}
