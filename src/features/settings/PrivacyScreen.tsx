import CreditCard from 'lucide-react-native/icons/credit-card';
import Images from 'lucide-react-native/icons/images';
import Mail from 'lucide-react-native/icons/mail';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormScreen } from '@/components/FormScreen';
import { Icon } from '@/components/Icon';
import { LegalLinks } from '@/components/LegalLinks';
import { Text } from '@/components/Text';
import { SettingsGroup } from '@/features/settings/SettingsGroup';

const TOPICS = [
  {
    icon: Images,
    title: 'Your photos stay on this device',
    text: 'Frieze reads, arranges and saves them here and never uploads them. Photos you share to the Shelf are copied into Frieze’s own storage.',
  },
  {
    icon: ScanFace,
    title: 'Faces are found, never recognized',
    text: 'To avoid cropping anyone out, Frieze looks for faces on this device. It keeps only where they are in the photo.',
  },
  {
    icon: MapPinOff,
    title: 'Saved slides carry no location',
    text: 'They hold no place or camera details from your originals.',
  },
  {
    icon: Search,
    title: 'Search sends only your words',
    text: 'Sticker and background search ask our server for featured pictures and for what you type, with no photos or identifiers. Like any server, it sees your IP address.',
  },
  {
    icon: CreditCard,
    title: 'The store handles purchases',
    text: 'Frieze learns whether you have Pro, and never your name or payment details.',
  },
  {
    icon: Mail,
    title: 'You send reports yourself',
    text: 'A report opens in your mail app, where you can read all of it first. Device info is added only if you turn it on.',
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <FormScreen title="Privacy" subtitle="No account, no ads and no analytics.">
      <SettingsGroup>
        {TOPICS.map(({ icon, title, text }) => (
          <View key={title} className="flex-row gap-3 border-separator border-t p-4">
            <Icon icon={icon} color="accent" />
            <View className="flex-1 gap-1">
              <Text role="heading" variant="body" className="font-semibold">
                {title}
              </Text>
              <Text isMuted>{text}</Text>
            </View>
          </View>
        ))}
      </SettingsGroup>
      <LegalLinks />
    </FormScreen>
  );
}
