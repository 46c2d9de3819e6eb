import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useSystems } from '@/hooks/useSystems';

export function StartActions(): ReactNode {
  const navigation = useNavigation();
  const { entitlement } = useSystems();
  const isPro = useValue(() => entitlement.entitlement$.get().isPro);
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label="New project"
          icon={Plus}
          className="grow-[4] px-4"
          onPress={() => navigation.navigate('Picker')}
        />
        {isPro && (
          <Button
            label="Projects"
            variant="secondary"
            className="grow px-4"
            onPress={() => navigation.navigate('Projects')}
          />
        )}
      </View>
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon icon={Lock} size={13} color="content-muted" />
        <Text variant="caption" isMuted className="shrink">
          Your photos stay on this device
        </Text>
      </View>
    </View>
  );
}
