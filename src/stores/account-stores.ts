import { applySourceTier } from "@/core/account/entitlement";
import { startLiveUpdates } from "@/core/account/live-updates";
import { createPurchases, type Purchases } from "@/core/account/purchases";
import { loadSession, type Session } from "@/core/account/session";
import { createLocalReplica } from "@/core/sync/local-replica";
import { createSyncScheduler, type SyncScheduler } from "@/core/sync/sync-scheduler";
import { loadVaultSync, type VaultSync } from "@/core/sync/vault-sync";
import type { Services } from "@/services/services";
import type { BaseStores } from "./base-stores";

export interface AccountStores {
  session: Session;
  purchases: Purchases;
  vault: VaultSync;
  sync: SyncScheduler;
}

export async function loadAccountStores(services: Services, stores: BaseStores): Promise<AccountStores> {
  const { billing, cipher, storage, secureStorage, deviceStatus } = services;
  const { entitlement } = stores;
  const session = await loadSession(services);
  const replica = createLocalReplica(stores);
  const vault = await loadVaultSync({ session, replica, cipher, storage, secureStorage });
  const purchases = createPurchases({ billing, session, entitlement });
  const sync = createSyncScheduler({ vault, session, replica, deviceStatus });

  /** Also runs at start-up, which repeats a failed write and removes a data key that outlived an uninstall. */
  async function applySession(): Promise<void> {
    const { account } = session.getState();
    await Promise.allSettled([
      entitlement.update((current) => applySourceTier(current, "accountTier", account?.tier ?? "free")),
      account ? undefined : vault.lockVault(),
    ]);
  }

  /** Picks up a refund or a late purchase. With an account, the live updates do this. */
  function refreshSignedOutTier(): void {
    if (!session.getState().account) void purchases.refreshTier();
  }

  void applySession();
  session.subscribe(applySession);
  refreshSignedOutTier();
  deviceStatus.subscribe((status, previousStatus) => {
    if (status.isForeground && !previousStatus.isForeground) refreshSignedOutTier();
  });
  startLiveUpdates({ session, purchases, sync, deviceStatus });

  return { session, purchases, vault, sync };
}
