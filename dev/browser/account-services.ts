import type { AccountServices } from "@/services/account-services";
import type { PreviewConfig } from "../preview-config";

export function createBrowserAccountServices(_config: PreviewConfig): AccountServices {
  return {};
}
