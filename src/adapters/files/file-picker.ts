import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { FilePicker } from "@/core/files/file-picker";
import { toLocalEntry } from "./local-files";

export const nativeFilePicker: FilePicker = {
  async pickFiles({ allowsMultiple }) {
    // copyToCacheDirectory would copy each whole file before the picker returns.
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: false });
    return (assets ?? []).map((asset) => ({ ...toLocalEntry(new File(asset.uri)), name: asset.name }));
  },
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images", "videos"],
      allowsMultipleSelection: true,
    });
    return (assets ?? []).map((asset) => {
      const entry = toLocalEntry(new File(asset.uri));
      return { ...entry, name: asset.fileName ?? entry.name };
    });
  },
  pickDirectory: async () => [toLocalEntry(await Directory.pickDirectoryAsync())],
};
