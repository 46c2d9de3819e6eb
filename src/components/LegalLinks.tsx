import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSystems } from '@/hooks/useSystems';
import { showFailureToast } from '@/systems/showFailureToast';

export function LegalLinks(): ReactNode {
  const { feedback, services } = useSystems();
  const links = [
    { label: 'Terms of use', url: services.configuration.termsUrl },
    { label: 'Privacy policy', url: services.configuration.privacyUrl },
  ];

  function openLink(url: string): void {
    Linking.openURL(url).catch((error) => showFailureToast(feedback, 'open that page', error));
  }

  return (
    <View className="flex-row flex-wrap justify-center">
      {links.map(({ label, url }) => (
        <Touchable
          key={label}
          role="link"
          aria-label={label}
          className="min-h-11 justify-center px-2.5"
          onPress={() => openLink(url)}
        >
          <Text variant="caption" isMuted className="underline">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
