import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { ProductOption } from '@/features/paywall/ProductOption';
import { PURCHASE_MESSAGES } from '@/features/paywall/purchaseMessages';
import type { Purchase } from '@/features/paywall/usePurchase';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useSystems } from '@/hooks/useSystems';
import type { Product, ProductKind } from '@/services/Billing';

const PRODUCT_KINDS: ProductKind[] = ['yearly', 'lifetime'];

const PROBLEM_STYLES = {
  pending: { icon: Clock, isError: false },
  purchaseFailed: { icon: CircleAlert, isError: true },
  failed: { icon: CircleAlert, isError: true },
  nothingToRestore: { icon: Info, isError: false },
  unreachable: { icon: WifiOff, isError: true },
};

function describeTerms({ kind, localizedPrice }: Product): string {
  return kind === 'yearly'
    ? `Renews at ${localizedPrice} a year until you cancel.`
    : `One payment of ${localizedPrice}. Nothing renews.`;
}

export function PurchaseForm({ purchase }: { purchase: Purchase }): ReactNode {
  const { billing } = useSystems().services;
  const [result, retryLoad] = useAsyncValue(useCallback(() => billing.getProducts(), [billing]));
  const [selectedKind, setSelectedKind] = useState<ProductKind>('yearly');
  const { activeRequest, problem } = purchase;
  const products = result.status === 'loaded' ? result.value : [];
  const findProduct = (kind: ProductKind): Product | undefined =>
    products.find((product) => product.kind === kind);
  const offeredKinds =
    result.status === 'loading' ? PRODUCT_KINDS : PRODUCT_KINDS.filter(findProduct);
  const selectedProduct = findProduct(selectedKind) ?? products.at(0);
  const notice = problem && (
    <Notice {...PROBLEM_STYLES[problem]} message={PURCHASE_MESSAGES[problem]} />
  );

  function reloadProducts(): void {
    purchase.clearProblem();
    retryLoad();
  }

  if (offeredKinds.length === 0) {
    return (
      <View className="gap-2.5">
        {notice}
        <View className="rounded-card bg-surface-raised py-3">
          <EmptyState
            isCompact
            icon={WifiOff}
            title="The store isn’t answering"
            message="Check your connection. If you already have Pro, tap Restore."
            action={{ label: 'Try again', onPress: reloadProducts }}
          />
        </View>
      </View>
    );
  }
  return (
    <View className="gap-2.5">
      {notice}
      <View role="radiogroup" aria-label="Frieze Pro" className="gap-2.5">
        {offeredKinds.map((kind) => (
          <ProductOption
            key={kind}
            kind={kind}
            localizedPrice={findProduct(kind)?.localizedPrice}
            isSelected={kind === selectedProduct?.kind}
            disabled={activeRequest !== null}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </View>
      <Button
        label="Continue"
        isBusy={activeRequest === 'purchase'}
        disabled={!selectedProduct || activeRequest === 'restore'}
        className="mt-1.5"
        onPress={selectedProduct && (() => purchase.purchaseProduct(selectedProduct.id))}
      />
      <Text variant="caption" isMuted className="text-center">
        {selectedProduct ? describeTerms(selectedProduct) : 'Getting prices from the store…'}
      </Text>
    </View>
  );
}
