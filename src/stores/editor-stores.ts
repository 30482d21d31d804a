import type { Services } from "@/services/services";
import type { BaseStores } from "./base-stores";

export type EditorStores = Record<never, never>;

export async function loadEditorStores(_services: Services, _stores: BaseStores): Promise<EditorStores> {
  return {};
}
