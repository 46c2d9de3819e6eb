import { useValue } from '@legendapp/state/react';
import FolderX from 'lucide-react-native/icons/folder-x';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ScreenGrid } from '@/components/ScreenGrid';
import { ScreenTitle } from '@/components/ScreenTitle';
import type { ProjectSummary } from '@/document/serialization';
import { ProjectCard } from '@/features/projects/ProjectCard';
import { ProjectNotices } from '@/features/projects/ProjectNotices';
import { useSystems } from '@/hooks/useSystems';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { showFailureToast } from '@/systems/showFailureToast';
import { formatCount } from '@/utils/formatCount';

function renderProjectCard(project: ProjectSummary): ReactNode {
  return <ProjectCard project={project} />;
}

export function ProjectGrid({ onCreateProject }: { onCreateProject(): void }): ReactNode {
  const { feedback, projects } = useSystems();
  const { isShort } = useWindowLayout();
  const isLoaded = useValue(() => projects.index$.get().isLoaded);
  const visibleProjects = useValue(projects.visibleProjects$);

  // The failed state below replaces the launch's toast.
  useEffect(() => {
    if (!isLoaded) {
      feedback.dismissToast();
    }
  }, [feedback, isLoaded]);

  function retryLoad(): void {
    projects
      .loadProjectList()
      .catch((error) => showFailureToast(feedback, 'load your projects', error));
  }

  if (!isLoaded) {
    return (
      <>
        <View className="px-4">
          <ScreenTitle title="Projects" />
        </View>
        <EmptyState
          icon={FolderX}
          title="Your projects didn’t load"
          message="Frieze couldn’t read its storage just now. Nothing was changed or deleted."
          action={{ label: 'Try again', onPress: retryLoad }}
        />
      </>
    );
  }
  if (visibleProjects.length === 0) {
    return (
      <>
        <View className="px-4">
          <ScreenTitle title="Projects" />
          <ProjectNotices />
        </View>
        <EmptyState
          icon={LayoutGrid}
          title="No projects yet"
          message="Choose a few photos and Frieze lays them out for you."
          action={{ label: 'Choose photos', onPress: onCreateProject }}
        />
      </>
    );
  }
  return (
    <ScreenGrid
      items={visibleProjects}
      preferredCellWidth={isShort ? 136 : 208}
      estimatedHeightRatio={1.5}
      gap={12}
      header={
        <>
          <ScreenTitle title="Projects" subtitle={formatCount(visibleProjects.length, 'project')} />
          <ProjectNotices />
        </>
      }
      renderCell={renderProjectCard}
    />
  );
}
