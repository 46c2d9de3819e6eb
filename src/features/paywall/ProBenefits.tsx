import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

const BENEFITS = [
  'Every slide at full resolution',
  'Keep all your projects',
  'No account, nothing uploaded',
];

export function ProBenefits({ isCompact }: { isCompact: boolean }): ReactNode {
  return (
    <View className={isCompact ? 'gap-1 px-6 pt-3' : 'gap-2.5 px-6 pt-5'}>
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} className="mb-1">
        {isCompact ? 'Save the whole story' : 'Save the\nwhole story'}
      </Text>
      {BENEFITS.map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-2.5">
          <Icon icon={Check} color="accent" size={18} strokeWidth={2.25} />
          <Text className="shrink">{benefit}</Text>
        </View>
      ))}
    </View>
  );
}
