import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { TitledScreen } from '@/components/TitledScreen';
import { ProjectGrid } from '@/features/projects/ProjectGrid';
import type { ScreenProps } from '@/features/routes';

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>): ReactNode {
  const openPicker = (): void => navigation.navigate('Picker');
  return (
    <TitledScreen
      title="Projects"
      headerAction={
        <IconButton icon={Plus} iconSize={26} label="New project" onPress={openPicker} />
      }
    >
      <ProjectGrid onCreateProject={openPicker} />
    </TitledScreen>
  );
}
