import type { AccountServices } from "@/services/account-services";

export function createNativeAccountServices(): AccountServices {
  return {};
}
