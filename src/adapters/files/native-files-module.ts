import { requireNativeModule } from "expo";

/** A file or directory of an Android document provider. */
export interface NativeDocument {
  uri: string;
  name: string;
  isDirectory: boolean;
  size: number | null;
  modifiedAt: number | null;
}

/** The local module in modules/native-files. Times are milliseconds since the epoch. */
interface NativeFilesModule {
  setModifiedAt(fileUri: string, modifiedAt: number): Promise<void>;
  /** Keeps a picked `uri` readable after a restart. The oldest grants lapse, on iOS after 32 and on Android after 128. */
  persistAccess(uri: string): Promise<void>;

  /** iOS only. Opens the security scopes that `persistAccess` stored. */
  restoreAccess(): Promise<void>;

  /** Android only, as are the rest. Rejects with ERR_DOCUMENT_NOT_FOUND or ERR_DOCUMENT_ACCESS_DENIED. */
  statDocument(contentUri: string): Promise<NativeDocument | null>;
  listDocuments(contentUri: string): Promise<NativeDocument[]>;
  /** Resolves with a descriptor. */
  openDocument(contentUri: string): Promise<number>;
  /** Rejects if the provider cannot seek. */
  readDocument(descriptor: number, offset: number, length: number): Promise<Uint8Array>;
  closeDocument(descriptor: number): Promise<void>;
  /** Keeps the processor running with the screen off, until `timeoutMs` after the last call. */
  acquireWakeLock(timeoutMs: number): Promise<void>;
}

export const nativeFilesModule = requireNativeModule<NativeFilesModule>("NativeFiles");
