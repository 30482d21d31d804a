import type { FileSharing } from "@/core/files/file-sharing";
import { getParentPath } from "@/core/remote/remote-path";
import { browserLocalFiles, getFileHandle } from "./local-files";
import { createElement, showStandInDialog } from "./stand-in-dialog";

/** Returns a link that saves the file as a browser download. */
async function createFileLink(path: string): Promise<HTMLAnchorElement> {
  const file = await (await getFileHandle(path)).getFile();
  const link = createElement("a", "text-decoration: underline", `${file.name} (${file.size} bytes)`);
  return Object.assign(link, { href: URL.createObjectURL(file), download: file.name });
}

async function createFileTree(directory: string): Promise<HTMLUListElement> {
  const list = createElement("ul", "padding-left: 16px; list-style: disc");
  for (const { path, name, isDirectory } of await browserLocalFiles.list(directory)) {
    const content = isDirectory ? [`${name}/`, await createFileTree(path)] : [await createFileLink(path)];
    list.append(createElement("li", "", ...content));
  }
  return list;
}

export const browserFileSharing: FileSharing = {
  copiesBeforeOpening: false,
  async shareFile(path) {
    await showStandInDialog("Share sheet", [await createFileLink(path)]);
  },
  async openInFiles(path) {
    await showStandInDialog("Files app", [await createFileTree(getParentPath(path))]);
  },
};
