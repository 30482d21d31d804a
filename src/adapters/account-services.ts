import { createHttpBackend } from "@/core/api/http-backend";
import type { AccountServices } from "@/services/account-services";
import { createStoreBilling } from "./billing/store-billing";

export function createNativeAccountServices(): AccountServices {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  return { backend: apiUrl ? createHttpBackend(apiUrl) : null, billing: createStoreBilling() };
}
