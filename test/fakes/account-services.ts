import type { AccountServices } from "@/services/account-services";

export function createFakeAccountServices(): AccountServices {
  return {};
}
