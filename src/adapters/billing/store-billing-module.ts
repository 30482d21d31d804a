import { requireNativeModule } from "expo";
import type { Receipt } from "@/core/account/billing";

export interface StoreTransaction {
  /** StoreKit's transaction id, or Google Play's purchase token. */
  id: string;
  productId: string;
  /** "unverified" means that StoreKit's signature check failed, or that Google Play reports an unspecified state. */
  state: "purchased" | "pending" | "revoked" | "unverified";
  /** Finished in StoreKit, or acknowledged in Google Play. */
  isFinished: boolean;
  receipt: Receipt;
}

/** A deferred payment is the status "pending" in StoreKit, and an accepted transaction in that state in Google Play. */
type PurchaseFlowResult =
  { status: "accepted"; transactions: StoreTransaction[] } | { status: "alreadyOwned" | "cancelled" | "pending" };

/** The local module in modules/store-billing. Each function rejects if the store reports an error. */
export interface StoreBillingModule {
  /** Omits the ids that the store does not sell to this user. */
  getProducts(productIds: string[]): Promise<{ id: string; displayPrice: string }[]>;
  /** Shows the store's payment sheet, and resolves when it closes. */
  purchaseProduct(productId: string): Promise<PurchaseFlowResult>;
  /** Returns the owned transactions and any other unfinished ones. Shows no UI. */
  getTransactions(): Promise<StoreTransaction[]>;
  /** iOS only. Refreshes the transactions after an App Store sign-in prompt; cancelling the prompt is not an error. */
  syncTransactions?(): Promise<void>;
  finishTransaction(transactionId: string): Promise<void>;
  /** The event reports a change outside `purchaseProduct`, such as an approved deferred payment. */
  addListener(eventName: "onTransactionsChanged", listener: () => void): void;
}

export function loadStoreBillingModule(): StoreBillingModule {
  return requireNativeModule<StoreBillingModule>("StoreBilling");
}
