import type { FilePicker } from "@/core/files/file-picker";
import type { LocalEntry } from "@/core/files/local-files";
import { getParentPath, joinPath } from "@/core/remote/remote-path";
import { browserLocalFiles, getFileHandle } from "./local-files";

/** Opens a file input and copies the selection into the preview's cache directory. */
async function pickEntries(inputProperties: {
  multiple?: boolean;
  accept?: string;
  webkitdirectory?: boolean;
}): Promise<LocalEntry[]> {
  const input: HTMLInputElement = Object.assign(document.createElement("input"), { type: "file" }, inputProperties);
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });

  const directory = joinPath(browserLocalFiles.cacheDirectory, crypto.randomUUID());
  await browserLocalFiles.createDirectory(directory);
  for (const file of input.files ?? []) {
    const path = joinPath(directory, file.webkitRelativePath || file.name);
    await browserLocalFiles.createDirectory(getParentPath(path));
    await file.stream().pipeTo(await (await getFileHandle(path, true)).createWritable());
  }
  return browserLocalFiles.list(directory);
}

export const browserFilePicker: FilePicker = {
  pickFiles: ({ allowsMultiple }) => pickEntries({ multiple: allowsMultiple }),
  pickPhotos: () => pickEntries({ multiple: true, accept: "image/*,video/*" }),
  pickDirectory: () => pickEntries({ webkitdirectory: true }),
};
