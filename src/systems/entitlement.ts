import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import type { Entitlement } from '@/services/Billing';
import type { Services } from '@/services/Services';

export interface EntitlementStore {
  entitlement$: ObservablePrimitive<Entitlement>;
  refreshEntitlement(): Promise<void>;
}

export function createEntitlementStore({ billing }: Services): EntitlementStore {
  const entitlement$ = observablePrimitive<Entitlement>({
    isPro: false,
    kind: 'none',
    expiresAt: null,
  });
  return {
    entitlement$,
    async refreshEntitlement() {
      entitlement$.set(await billing.getEntitlement());
    },
  };
}
