import { useState } from "react";
import type { PaidTier } from "@/core/account/billing";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useDialogs } from "@/hooks/use-dialogs";
import { useStores } from "@/hooks/use-stores";
import { playHaptic } from "@/lib/feedback";

/** The tier to buy, or "restore". */
type StoreRequest = PaidTier | "restore";

export type StoreResult =
  { status: "purchased" | "restored" | "pending"; tier: PaidTier } | { status: "nothingToRestore" };

interface StoreRequests {
  /** The outcome of the last request, unless it failed or was cancelled. */
  result?: StoreResult;
  getButtonProps(request: StoreRequest): { isBusy: boolean; isDisabled: boolean; onPress(): void };
}

/** Sends one request at a time to the app store, and reports a failure. */
export function useStoreRequests(): StoreRequests {
  const { purchases } = useStores();
  const { showError } = useDialogs();
  const [lastRequest, setLastRequest] = useState<StoreRequest>();
  const [result, setResult] = useState<StoreResult>();

  async function sendRequest(request: StoreRequest): Promise<StoreResult | undefined> {
    if (request === "restore") {
      const tier = await purchases.restorePurchase();
      return tier ? { status: "restored", tier } : { status: "nothingToRestore" };
    }
    const status = await purchases.buyTier(request);
    if (status === "purchased") playHaptic("success");
    return status === "cancelled" ? undefined : { status, tier: request };
  }

  const storeAction = useAsyncAction((request: StoreRequest) => {
    setLastRequest(request);
    setResult(undefined);
    return sendRequest(request).then(setResult, showError);
  });

  return {
    result,
    getButtonProps: (request) => ({
      isBusy: storeAction.isPending && request === lastRequest,
      isDisabled: storeAction.isPending && request !== lastRequest,
      onPress: () => storeAction.run(request),
    }),
  };
}
