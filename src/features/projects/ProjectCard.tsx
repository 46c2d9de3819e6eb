import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { ProjectThumbnail } from '@/components/ProjectThumbnail';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ProjectSummary } from '@/document/serialization';
import { formatModifiedDate } from '@/features/projects/formatModifiedDate';
import { useProjectMenuItems } from '@/features/projects/useProjectMenuItems';
import { useMenu } from '@/hooks/useMenu';
import { useSystems } from '@/hooks/useSystems';
import { formatCount } from '@/utils/formatCount';

export const ProjectCard = memo(function ProjectCard({
  project,
}: {
  project: ProjectSummary;
}): ReactNode {
  const navigation = useNavigation();
  const { projectThumbnails } = useSystems();
  const { anchorRef, openMenu } = useMenu();
  const menuItems = useProjectMenuItems(project);
  const modifiedDate = formatModifiedDate(new Date(project.updatedAt), new Date());
  const details = `${formatCount(project.slideCount, 'slide')} · ${modifiedDate}`;

  // Repairs a thumbnail that a crash or a full disk left outdated.
  useFocusEffect(
    useCallback(
      () => void projectThumbnails.updateThumbnail(project.id),
      [projectThumbnails, project.id]
    )
  );

  return (
    <View>
      <Touchable
        aria-label={`${project.name}, ${details}`}
        onPress={() => navigation.navigate('Editor', { projectId: project.id })}
        onLongPress={() => openMenu(menuItems)}
      >
        <View>
          <ProjectThumbnail project={project} className="aspect-[4/5] w-full rounded-xl" />
          <View className="absolute inset-0 rounded-xl border border-separator" />
        </View>
        <Text numberOfLines={1} className="mt-2 mr-8 font-semibold">
          {project.name}
        </Text>
        <Text variant="caption" isMuted className="mb-1">
          {details}
        </Text>
      </Touchable>
      <IconButton
        ref={anchorRef}
        icon={Ellipsis}
        iconSize={20}
        color="content-muted"
        label={`Options for ${project.name}`}
        className="absolute -right-2.5 bottom-2.5"
        onPress={() => openMenu(menuItems)}
      />
    </View>
  );
});
