import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { isFuture } from 'date-fns/isFuture';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useSystems } from '@/hooks/useSystems';
import type { Entitlement } from '@/services/Billing';

function describeEntitlement({ kind, expiresAt }: Entitlement): string {
  switch (kind) {
    case 'none':
      return 'You’re on the free version. Pro saves every slide and keeps every project.';
    case 'lifetime':
      return 'One-time purchase. Yours to keep.';
    case 'yearly':
      return expiresAt !== null && isFuture(expiresAt)
        ? `Yearly subscription, paid until ${format(expiresAt, 'd MMM yyyy')}.`
        : 'Yearly subscription.';
  }
}

export function ProStatus(): ReactNode {
  const navigation = useNavigation();
  const entitlement = useValue(useSystems().entitlement.entitlement$);
  return (
    <View className="flex-row items-center gap-3 p-4">
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="heading">
          Frieze Pro
        </Text>
        <Text variant="caption" isMuted>
          {describeEntitlement(entitlement)}
        </Text>
      </View>
      {entitlement.isPro ? (
        <Icon icon={BadgeCheck} color="accent" size={28} />
      ) : (
        <Button
          label="Unlock"
          variant="accent"
          size="small"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </View>
  );
}
