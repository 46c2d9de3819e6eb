import { useValue } from '@legendapp/state/react';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/features/routes';
import { useSystems } from '@/hooks/useSystems';

export function StartScreen({ navigation }: ScreenProps<'Start'>): ReactNode {
  const { projects } = useSystems();
  const projectId = useValue(() => projects.visibleProjects$.get().at(0)?.id);
  return (
    <Screen>
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
      {projectId !== undefined && (
        <Button
          label="Continue project"
          variant="secondary"
          onPress={() => navigation.navigate('Editor', { projectId })}
        />
      )}
      <Text variant="display">Frieze</Text>
      <Button label="New project" icon={Plus} onPress={() => navigation.navigate('Picker')} />
    </Screen>
  );
}
