import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ProjectThumbnail } from '@/components/ProjectThumbnail';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSystems } from '@/hooks/useSystems';
import { formatCount } from '@/utils/formatCount';

export function StartHeader(): ReactNode {
  const navigation = useNavigation();
  const { projects, shelf } = useSystems();
  const latestProject = useValue(() => projects.visibleProjects$.get().at(0));
  const shelfCount = useValue(() => shelf.items$.get().length);

  return (
    <View className="min-h-14 flex-row items-center pr-4 pl-3">
      <IconButton
        icon={Settings}
        label="Settings"
        color="content-muted"
        onPress={() => navigation.navigate('Settings')}
      />
      {shelfCount > 0 && (
        <Touchable
          aria-label={`Shelf, ${formatCount(shelfCount, 'photo')}`}
          className="min-h-11 min-w-11 flex-row items-center gap-1.5 px-2"
          onPress={() => navigation.navigate('Shelf')}
        >
          <Icon icon={Inbox} color="content-muted" />
          <Text isMuted className="font-semibold">
            {shelfCount}
          </Text>
        </Touchable>
      )}
      <View className="grow" />
      {latestProject && (
        <Touchable
          aria-label="Continue project"
          className="min-h-11 shrink flex-row items-center gap-2 rounded-full bg-control py-1 pr-4 pl-1.5"
          onPress={() => navigation.navigate('Editor', { projectId: latestProject.id })}
        >
          <ProjectThumbnail project={latestProject} className="h-8 w-8 rounded-full" />
          <Text className="shrink font-semibold">Continue project</Text>
        </Touchable>
      )}
    </View>
  );
}
