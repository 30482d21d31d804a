import { getBundledAsset } from "@/adapters/bundled-assets";
import type { BundledFileName } from "@/services/bundled-files";

export async function readBundledFile(fileName: BundledFileName): Promise<string> {
  const response = await fetch(getBundledAsset(fileName).uri);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  return response.text();
}
