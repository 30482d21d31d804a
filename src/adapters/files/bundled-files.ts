import { File } from "expo-file-system";
import type { BundledFileName } from "@/services/bundled-files";
import { getBundledAsset } from "../bundled-assets";

export async function readBundledFile(fileName: BundledFileName): Promise<string> {
  // A release build downloads nothing: iOS returns the file in the app, and Android copies the resource to the cache.
  const { localUri } = await getBundledAsset(fileName).downloadAsync();
  if (!localUri) throw new Error(`The asset for fileName=${fileName} has no localUri`);
  return new File(localUri).text();
}
