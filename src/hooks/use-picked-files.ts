import type { LocalEntry } from "@/core/files/local-files";
import { useServices } from "./use-services";

type WithPickedFiles = (
  options: { allowsMultiple: boolean },
  readFiles: (files: LocalEntry[]) => Promise<void>,
) => Promise<void>;

/** For files that hold secrets. The picker's copies are deleted once `readFiles` settles; cancelling skips it. */
export function usePickedFiles(): WithPickedFiles {
  const { filePicker, localFiles } = useServices();
  return async (options, readFiles) => {
    const files = await filePicker.pickFiles(options);
    if (files.length === 0) return;
    const copies = files.filter((file) => file.isTemporaryCopy);
    await readFiles(files).finally(() => Promise.all(copies.map((copy) => localFiles.delete(copy.path))));
  };
}
