import { Image } from 'expo-image';
import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import type { ProjectSummary } from '@/document/serialization';
import { useSystems } from '@/hooks/useSystems';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface ProjectThumbnailProps {
  project: ProjectSummary;
  /** Sets the size and the corner radius. */
  className?: string;
}

/** A project's stored first slide, cropped to fill the view. */
export function ProjectThumbnail({ project, className }: ProjectThumbnailProps): ReactNode {
  const { fileStorage } = useSystems().services;
  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'items-center justify-center overflow-hidden bg-control',
        className
      )}
    >
      {project.thumbnailPath === null ? (
        <Icon icon={GalleryHorizontal} color="content-muted" size={20} />
      ) : (
        <Image
          alt=""
          source={{ uri: fileStorage.getUri(project.thumbnailPath) }}
          recyclingKey={project.id}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
