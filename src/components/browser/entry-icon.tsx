import { __iconNode as fileArchive } from "lucide-react-native/icons/file-archive";
import { __iconNode as fileBraces } from "lucide-react-native/icons/file-braces";
import { __iconNode as fileCode } from "lucide-react-native/icons/file-code";
import { __iconNode as fileCog } from "lucide-react-native/icons/file-cog";
import { __iconNode as filePlay } from "lucide-react-native/icons/file-play";
import { __iconNode as fileSymlink } from "lucide-react-native/icons/file-symlink";
import { __iconNode as fileText } from "lucide-react-native/icons/file-text";
import { __iconNode as folder } from "lucide-react-native/icons/folder";
import { __iconNode as folderSymlink } from "lucide-react-native/icons/folder-symlink";
import { __iconNode as image } from "lucide-react-native/icons/image";
import type { ReactNode } from "react";
import { PathIconTile } from "@/components/ui/icon";
import { type BrowserEntry, opensAsDirectory } from "@/core/browser/browser-entry";
import { type FileKind, getFileKind } from "@/core/browser/file-kind";
import { getIconPath } from "@/lib/icon-path";

type IconName = FileKind | "directory" | "directoryLink" | "fileLink";

const ICON_PATHS: Record<IconName, string> = {
  directory: getIconPath(folder),
  directoryLink: getIconPath(folderSymlink),
  fileLink: getIconPath(fileSymlink),
  image: getIconPath(image),
  archive: getIconPath(fileArchive),
  media: getIconPath(filePlay),
  document: getIconPath(fileText),
  config: getIconPath(fileCog),
  data: getIconPath(fileBraces),
  code: getIconPath(fileCode),
  text: getIconPath(fileText),
};

function getIconName(entry: BrowserEntry): IconName {
  if (entry.type === "symlink") return opensAsDirectory(entry) ? "directoryLink" : "fileLink";
  return entry.type === "directory" ? "directory" : getFileKind(entry.name);
}

export function EntryIcon({ entry }: { entry: BrowserEntry }): ReactNode {
  return <PathIconTile path={ICON_PATHS[getIconName(entry)]} tone={opensAsDirectory(entry) ? "primary" : "neutral"} />;
}
