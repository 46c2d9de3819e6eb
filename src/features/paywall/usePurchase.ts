import { useState } from 'react';
import { getPurchaseProblem, type PurchaseProblem } from '@/features/paywall/purchaseMessages';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useSystems } from '@/hooks/useSystems';

type RequestKind = 'purchase' | 'restore';

export interface Purchase {
  activeRequest: RequestKind | null;
  problem: PurchaseProblem | null;
  purchaseProduct(productId: string): void;
  restorePurchases(): void;
  clearProblem(): void;
}

/** Runs one store request at a time. Success shows as a change of the entitlement. */
export function usePurchase(): Purchase {
  const { entitlement } = useSystems();
  const { isRunning, runTask } = useExclusiveTask();
  const [lastRequest, setLastRequest] = useState<RequestKind | null>(null);
  const [problem, setProblem] = useState<PurchaseProblem | null>(null);

  function runRequest(kind: RequestKind, sendRequest: () => Promise<PurchaseProblem | null>): void {
    void runTask(async () => {
      setLastRequest(kind);
      setProblem(null);
      try {
        setProblem(await sendRequest());
      } catch (error) {
        const cause = getPurchaseProblem(error);
        setProblem(cause === 'failed' && kind === 'purchase' ? 'purchaseFailed' : cause);
      }
    });
  }

  return {
    activeRequest: isRunning ? lastRequest : null,
    problem,
    purchaseProduct: (productId) =>
      runRequest('purchase', async () => {
        const status = await entitlement.purchaseProduct(productId);
        return status === 'pending' ? 'pending' : null;
      }),
    restorePurchases: () =>
      runRequest('restore', async () => {
        const { isPro } = await entitlement.restorePurchases();
        return isPro ? null : 'nothingToRestore';
      }),
    clearProblem: () => setProblem(null),
  };
}
