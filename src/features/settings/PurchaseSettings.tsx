import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { getPurchaseProblem, PURCHASE_MESSAGES } from '@/features/paywall/purchaseMessages';
import { ProStatus } from '@/features/settings/ProStatus';
import { SettingsGroup } from '@/features/settings/SettingsGroup';
import { SettingsRow } from '@/features/settings/SettingsRow';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useSystems } from '@/hooks/useSystems';

export function PurchaseSettings(): ReactNode {
  const { entitlement, feedback, services } = useSystems();
  const { isRunning: isRestoring, runTask } = useExclusiveTask();

  function showStoreError(error: unknown): void {
    feedback.showToast({ message: PURCHASE_MESSAGES[getPurchaseProblem(error)], tone: 'error' });
  }

  async function restorePurchases(): Promise<void> {
    const { isPro } = await entitlement.restorePurchases();
    feedback.showToast(
      isPro
        ? { message: 'Frieze Pro is restored', tone: 'success' }
        : { message: PURCHASE_MESSAGES.nothingToRestore }
    );
  }

  return (
    <SettingsGroup>
      <ProStatus />
      <SettingsRow
        label="Restore purchases"
        icon={RotateCcw}
        trailingIcon={null}
        isBusy={isRestoring}
        onPress={() => runTask(restorePurchases).catch(showStoreError)}
      />
      {/* Shown to everyone, because a subscription outlasts a one-time purchase and a failed payment. */}
      <SettingsRow
        label="Manage subscription"
        icon={CreditCard}
        trailingIcon={ArrowUpRight}
        onPress={() => services.billing.openSubscriptionManagement().catch(showStoreError)}
      />
    </SettingsGroup>
  );
}
