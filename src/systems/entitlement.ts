import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Entitlement, PurchaseResult } from '@/services/Billing';
import type { Services } from '@/services/Services';
import { readStoredValue } from '@/systems/storedValues';
import { runBestEffort } from '@/utils/runBestEffort';

const ENTITLEMENT_KEY = 'entitlement';
const FREE_ENTITLEMENT: Entitlement = { isPro: false, kind: 'none', expiresAt: null };

const entitlementSchema = z.object({
  isPro: z.boolean(),
  kind: z.enum(['none', 'yearly', 'lifetime']),
  expiresAt: z.string().nullable(),
});

export interface EntitlementStore {
  /** The store's last answer. Neither `expiresAt` nor an error changes it. */
  entitlement$: ObservablePrimitive<Entitlement>;
  /** Reads the stored answer without contacting the store. */
  loadEntitlement(): Promise<void>;
  /** Asks the store. Never rejects: without an answer, the last one stays in effect. */
  refreshEntitlement(): Promise<void>;
  purchaseProduct(productId: string): Promise<PurchaseResult['status']>;
  restorePurchases(): Promise<Entitlement>;
}

export function createEntitlementStore({ billing, keyValueStorage }: Services): EntitlementStore {
  const entitlement$ = observablePrimitive(FREE_ENTITLEMENT);
  const runSerially = pLimit(1);
  /** Incremented by each refresh and each answer, so that a late, outdated answer is dropped. */
  let revision = 0;

  async function storeEntitlement(entitlement: Entitlement): Promise<void> {
    revision += 1;
    entitlement$.set(entitlement);
    const json = JSON.stringify({ ...entitlement, lastCheckedAt: new Date().toISOString() });
    await runBestEffort('store the entitlement', () =>
      runSerially(() => keyValueStorage.setItem(ENTITLEMENT_KEY, json))
    );
  }

  async function refreshEntitlement(): Promise<void> {
    revision += 1;
    const requestRevision = revision;
    const entitlement = await billing.getEntitlement();
    if (revision === requestRevision) {
      await storeEntitlement(entitlement);
    }
  }

  return {
    entitlement$,
    async loadEntitlement() {
      const stored = await readStoredValue(keyValueStorage, ENTITLEMENT_KEY, entitlementSchema);
      entitlement$.set(stored ?? FREE_ENTITLEMENT);
    },
    refreshEntitlement: () => runBestEffort('refresh the entitlement', refreshEntitlement),
    async purchaseProduct(productId) {
      const result = await billing.purchase(productId);
      if (result.status === 'purchased') {
        await storeEntitlement(result.entitlement);
      }
      return result.status;
    },
    async restorePurchases() {
      const entitlement = await billing.restore();
      await storeEntitlement(entitlement);
      return entitlement;
    },
  };
}
