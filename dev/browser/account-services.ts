import AsyncStorage from "@react-native-async-storage/async-storage";
import { createHttpBackend } from "@/core/api/http-backend";
import type { AccountServices } from "@/services/account-services";
import { createFakeBilling } from "../fakeBilling";
import type { PreviewConfig } from "../preview-config";

export function createBrowserAccountServices({ apiUrl }: PreviewConfig): AccountServices {
  globalThis.fakeBilling = createFakeBilling(AsyncStorage);
  return { backend: createHttpBackend(apiUrl), billing: globalThis.fakeBilling };
}
