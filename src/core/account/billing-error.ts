import { getErrorMessage } from "@/core/remote/remote-error";

/** The app store is unreachable or has refused. */
export class BillingError extends Error {
  constructor(cause: unknown) {
    super(getErrorMessage(cause));
    this.name = "BillingError";
  }
}
