import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ProductKind } from '@/services/Billing';
import { mergeClassNames } from '@/utils/mergeClassNames';

const PRODUCT_TEXTS = {
  yearly: { title: 'Yearly', description: 'Renews each year' },
  lifetime: { title: 'One-time', description: 'Pay once, keep forever' },
};

interface ProductOptionProps {
  kind: ProductKind;
  /** Undefined until the store has answered. */
  localizedPrice: string | undefined;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

export function ProductOption({
  kind,
  localizedPrice,
  isSelected,
  disabled,
  onPress,
}: ProductOptionProps): ReactNode {
  const { title, description } = PRODUCT_TEXTS[kind];
  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${localizedPrice ?? 'loading the price'}, ${description}`}
      aria-checked={isSelected}
      disabled={disabled}
      className={mergeClassNames(
        'flex-row items-center gap-3 rounded-card border-2 bg-surface-raised px-4 py-3',
        isSelected ? 'border-accent' : 'border-surface-raised'
      )}
      onPress={onPress}
    >
      <View className="flex-1">
        <Text variant="body" className="font-semibold">
          {title}
        </Text>
        <Text variant="caption" isMuted>
          {description}
        </Text>
      </View>
      {localizedPrice === undefined ? (
        <Spinner />
      ) : (
        <Text variant="body" className="font-semibold">
          {localizedPrice}
        </Text>
      )}
    </Touchable>
  );
}
