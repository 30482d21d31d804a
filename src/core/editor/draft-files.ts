import * as z from "zod/mini";
import { type Cipher, KEY_BYTES } from "@/core/crypto/cipher";
import { toBuffer } from "@/core/encoding/buffer";
import { readLocalFile, writeLocalFile } from "@/core/files/local-file-content";
import type { LocalFiles } from "@/core/files/local-files";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { type DocumentFormat, readDocument, writeDocument } from "@/core/storage/stored-document";

const DRAFT_KEY_FORMAT: DocumentFormat<string> = { key: "editor.draftKey", formatVersion: 1, schema: z.base64() };

export interface DraftFileDependencies {
  cipher: Cipher;
  secureStorage: KeyValueStorage;
  localFiles: LocalFiles;
}

/** Each item is one encrypted file in the app's private directory, and its key is the file's name. */
export interface DraftFiles extends KeyValueStorage {
  listFileNames(): Promise<string[]>;
}

/** Calls must not overlap, or two of them could each generate a key. */
export function createDraftFiles({ cipher, secureStorage, localFiles }: DraftFileDependencies): DraftFiles {
  const directory = localFiles.joinPath(localFiles.privateDirectory, "drafts");
  let encodedKey: string | null = null;

  async function generateKey(): Promise<string> {
    const newKey = toBuffer(cipher.generateRandomBytes(KEY_BYTES)).toString("base64");
    await writeDocument(secureStorage, DRAFT_KEY_FORMAT, newKey);
    return newKey;
  }

  async function getKey(): Promise<Uint8Array> {
    encodedKey ??= (await readDocument(secureStorage, DRAFT_KEY_FORMAT)) ?? (await generateKey());
    return Buffer.from(encodedKey, "base64");
  }

  return {
    async getItem(fileName) {
      const file = await localFiles.stat(localFiles.joinPath(directory, fileName));
      if (!file) return null;
      return toBuffer(cipher.decrypt(await readLocalFile(localFiles, file), await getKey(), fileName)).toString();
    },
    async setItem(fileName, value) {
      const encrypted = cipher.encrypt(new TextEncoder().encode(value), await getKey(), fileName);
      await localFiles.createDirectory(directory);
      await writeLocalFile(localFiles, localFiles.joinPath(directory, fileName), encrypted);
    },
    removeItem: (fileName) => localFiles.delete(localFiles.joinPath(directory, fileName)),
    async listFileNames() {
      return (await localFiles.stat(directory)) ? (await localFiles.list(directory)).map((file) => file.name) : [];
    },
  };
}
