import { Asset } from "expo-asset";
import type { BundledFileName } from "@/services/bundled-files";

/** For an asset, `require` yields a reference and not the content. */
const ASSET_MODULES: Record<BundledFileName, number> = {
  "editor.html": require("../../assets/generated/editor.html"),
  "terminal.html": require("../../assets/generated/terminal.html"),
  "password-dictionary.db": require("../../assets/generated/password-dictionary.db"),
};

export function getBundledAsset(fileName: BundledFileName): Asset {
  return Asset.fromModule(ASSET_MODULES[fileName]);
}
