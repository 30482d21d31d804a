import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { Platform } from "react-native";
import type { FilePicker, PickedEntry } from "@/core/files/file-picker";
import { trackSystemUi } from "../system-ui";
import { getNativeErrorCode, runFileOperation } from "./file-errors";
import { getEntry } from "./local-files";
import { isContentUri, toLocalPath } from "./local-paths";
import { nativeFilesModule } from "./native-files-module";

/** Android's own providers serve regular files. Others can serve a pipe of unknown length, which cannot seek. */
const SYSTEM_PROVIDER_PREFIX = "content://com.android.";
const CANCELLATION_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

let nextCopyId = Date.now();

async function toTemporaryEntry(uri: string, name?: string | null): Promise<PickedEntry> {
  const entry = await getEntry(toLocalPath(uri));
  return { ...entry, name: name ?? entry.name, isTemporaryCopy: true };
}

async function toDocumentEntry({ uri, name }: DocumentPickerAsset): Promise<PickedEntry> {
  // iOS always hands over a copy.
  if (!isContentUri(uri)) return toTemporaryEntry(uri, name);
  if (uri.startsWith(SYSTEM_PROVIDER_PREFIX)) {
    await nativeFilesModule.persistAccess(uri);
    return getEntry(uri);
  }
  const copy = new File(Paths.cache, `picked-${nextCopyId++}`);
  await new File(uri).copy(copy);
  return toTemporaryEntry(copy.uri, name);
}

function toPhotoEntry({ uri, fileName }: ImagePickerAsset): Promise<PickedEntry> {
  // Android does not copy an item whose media type it does not recognize.
  return isContentUri(uri) ? getEntry(uri) : toTemporaryEntry(uri, fileName);
}

/** Resolves with null if the user cancels, which expo-file-system reports as an error. */
export async function pickNativeDirectory(): Promise<Directory | null> {
  try {
    return await trackSystemUi(Directory.pickDirectoryAsync());
  } catch (error) {
    if (CANCELLATION_CODES.includes(getNativeErrorCode(error))) return null;
    throw error;
  }
}

async function pickFiles(allowsMultiple: boolean): Promise<PickedEntry[]> {
  // copyToCacheDirectory would copy each whole file before the picker returns.
  const { assets } = await trackSystemUi(getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: false }));
  return Promise.all((assets ?? []).map(toDocumentEntry));
}

/** The system's photo picker needs no permission. */
async function pickPhotos(): Promise<PickedEntry[]> {
  const { assets } = await trackSystemUi(
    launchImageLibraryAsync({
      mediaTypes: ["images", "videos"],
      allowsMultipleSelection: true,
      // Most browsers cannot show HEIC. iOS converts it to JPEG, and `fileName` has the extension of the result.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }),
  );
  return Promise.all((assets ?? []).map(toPhotoEntry));
}

async function pickDirectory(): Promise<PickedEntry[]> {
  const directory = await pickNativeDirectory();
  if (!directory) return [];
  // On Android, expo-file-system has already persisted the grant.
  if (Platform.OS === "ios") await nativeFilesModule.persistAccess(directory.uri);
  return [await getEntry(toLocalPath(directory.uri))];
}

export const nativeFilePicker: FilePicker = {
  pickFiles: ({ allowsMultiple }) => runFileOperation(() => pickFiles(allowsMultiple)),
  pickPhotos: () => runFileOperation(pickPhotos),
  pickDirectory: () => runFileOperation(pickDirectory),
};
