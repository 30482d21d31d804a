import type { Billing } from "@/core/account/billing";
import type { Backend } from "@/core/api/backend";

export interface AccountServices {
  /** Null in a build without an API address, which offers neither sign-in nor sync. */
  backend: Backend | null;
  billing: Billing;
}
