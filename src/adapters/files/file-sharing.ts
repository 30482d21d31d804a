import { Directory, File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";
import type { FileSharing } from "@/core/files/file-sharing";
import { splitExtension } from "@/core/remote/remote-path";
import { trackSystemUi } from "../system-ui";
import { getNativeErrorCode, runFileOperation } from "./file-errors";
import { pickNativeDirectory } from "./file-picker";
import { getEntry } from "./local-files";
import { toUri } from "./local-paths";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function getItem(path: string): Promise<File | Directory> {
  const { isDirectory } = await getEntry(path);
  return isDirectory ? new Directory(toUri(path)) : new File(toUri(path));
}

/** The Files app would hand a file's own URL to whichever app claims its type, so this opens its directory. */
async function openInIosFiles(path: string): Promise<void> {
  const { uri } = await getItem(path);
  const directoryUri = uri.slice(0, uri.lastIndexOf("/"));
  await Linking.openURL(directoryUri.replace("file://", "shareddocuments://"));
}

/** Returns the directory that holds the copy: `destination`, or a new subdirectory if the name is taken there. */
async function copyWithoutOverwriting(item: File | Directory, destination: Directory): Promise<Directory> {
  try {
    await item.copy(destination);
    return destination;
  } catch (error) {
    if (getNativeErrorCode(error) !== "ERR_DESTINATION_ALREADY_EXISTS") throw error;
    // The document provider appends a number if this name is taken too.
    const subdirectory = destination.createDirectory(splitExtension(item.name).stem);
    await item.copy(subdirectory);
    return subdirectory;
  }
}

async function openInAndroidFiles(path: string): Promise<void> {
  const item = await getItem(path);
  const destination = await pickNativeDirectory();
  if (!destination) return;
  const directory = await copyWithoutOverwriting(item, destination);
  // The entry has the document URI, whereas the picker returns a tree URI, which the file manager does not open.
  const { path: documentUri } = await getEntry(directory.uri);
  await startActivityAsync("android.intent.action.VIEW", {
    data: documentUri,
    type: "vnd.android.document/directory",
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export function createNativeFileSharing(): FileSharing {
  const isAndroid = Platform.OS === "android";
  return {
    copiesBeforeOpening: isAndroid,
    shareFile: (path) => runFileOperation(() => trackSystemUi(shareAsync(toUri(path)))),
    openInFiles: (path) => runFileOperation(() => (isAndroid ? openInAndroidFiles(path) : openInIosFiles(path))),
  };
}
