import { useValue } from '@legendapp/state/react';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormScreen } from '@/components/FormScreen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/features/routes';
import { PurchaseSettings } from '@/features/settings/PurchaseSettings';
import { SettingsGroup } from '@/features/settings/SettingsGroup';
import { SettingsRow } from '@/features/settings/SettingsRow';
import { useSystems } from '@/hooks/useSystems';
import type { Appearance } from '@/systems/settings';
import { showFailureToast } from '@/systems/showFailureToast';

const APPEARANCE_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const;

export function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>): ReactNode {
  const { feedback, projects, services, settings, shelf } = useSystems();
  const appearance = useValue(settings.appearance$);
  const projectCount = useValue(() => projects.visibleProjects$.get().length);
  const shelfCount = useValue(() => shelf.items$.get().length);

  function changeAppearance(nextAppearance: Appearance): void {
    settings
      .setAppearance(nextAppearance)
      .catch((error) => showFailureToast(feedback, 'remember this setting', error));
  }

  return (
    <FormScreen title="Settings">
      <PurchaseSettings />
      <View className="gap-2">
        <SettingsGroup title="Your work">
          <SettingsRow
            label="Projects"
            icon={LayoutGrid}
            detail={String(projectCount)}
            onPress={() => navigate('Projects')}
          />
          <SettingsRow
            label="Shelf"
            icon={Inbox}
            detail={String(shelfCount)}
            onPress={() => navigate('Shelf')}
          />
        </SettingsGroup>
        <Text variant="caption" isMuted className="px-4">
          Projects stay on this device and aren’t backed up. Deleting Frieze deletes them.
        </Text>
      </View>
      <SettingsGroup title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          className="m-3"
          onChange={changeAppearance}
        />
      </SettingsGroup>
      <SettingsGroup title="About">
        <SettingsRow
          label="Report a problem"
          icon={MessageSquare}
          onPress={() => navigate('Report')}
        />
        <SettingsRow label="Privacy" icon={ShieldCheck} onPress={() => navigate('Privacy')} />
        <SettingsRow label="Licenses" icon={ScrollText} onPress={() => navigate('Licenses')} />
      </SettingsGroup>
      <Text variant="caption" isMuted className="text-center">
        Frieze {services.configuration.appVersion}
      </Text>
    </FormScreen>
  );
}
