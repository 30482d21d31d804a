// Reads content:// URIs through the local module. expo-file-system takes a document's name from its URI, which can be
// an opaque id, and garbage collection can close its handles (expo/expo#47176).
import { type LocalEntry, LocalFileError, type LocalFileReader } from "@/core/files/local-files";
import { getNativeErrorCode, runFileOperation } from "./file-errors";
import { type NativeDocument, nativeFilesModule } from "./native-files-module";

function toLocalEntry({ uri, name, isDirectory, size, modifiedAt }: NativeDocument): LocalEntry {
  if (isDirectory) return { path: uri, name, isDirectory, size: 0 };
  // Taking an unknown size as 0 would upload an empty file.
  if (size === null) throw new LocalFileError("io-failed", `The document provider reports no size for ${name}`);
  return { path: uri, name, isDirectory, size, modifiedAt: modifiedAt ?? undefined };
}

export async function statDocument(uri: string): Promise<LocalEntry | null> {
  try {
    const document = await nativeFilesModule.statDocument(uri);
    return document && toLocalEntry(document);
  } catch (error) {
    if (getNativeErrorCode(error) === "ERR_DOCUMENT_NOT_FOUND") return null;
    throw error;
  }
}

export async function listDocuments(uri: string): Promise<LocalEntry[]> {
  return (await nativeFilesModule.listDocuments(uri)).map(toLocalEntry);
}

export async function openDocumentReader(uri: string): Promise<LocalFileReader> {
  const descriptor = await nativeFilesModule.openDocument(uri);
  let closing: Promise<void> | undefined;
  // The system reuses the number of a closed descriptor, so a late call would reach another file.
  return {
    read: (offset, length) =>
      closing
        ? Promise.reject(new LocalFileError("io-failed", `The reader of ${uri} is closed`))
        : runFileOperation(() => nativeFilesModule.readDocument(descriptor, offset, length)),
    close() {
      closing ??= runFileOperation(() => nativeFilesModule.closeDocument(descriptor));
      return closing;
    },
  };
}
