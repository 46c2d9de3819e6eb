import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ProjectGrid } from '@/features/projects/ProjectGrid';
import type { ScreenProps } from '@/features/routes';

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>): ReactNode {
  const openPicker = (): void => navigation.navigate('Picker');
  return (
    <Screen>
      <ScreenHeader
        trailing={<IconButton icon={Plus} iconSize={26} label="New project" onPress={openPicker} />}
      />
      <ProjectGrid onCreateProject={openPicker} />
    </Screen>
  );
}
