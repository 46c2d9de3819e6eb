import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useCallback } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { Project } from '@/document/schema';
import { ViewportProvider } from '@/features/editor/canvas/ViewportProvider';
import { EditorWorkspace } from '@/features/editor/EditorWorkspace';
import { PhotoDragProvider } from '@/features/editor/panels/photo/PhotoDragProvider';
import { EditorContext } from '@/features/editor/useEditor';
import { useEditorLifecycle } from '@/features/editor/useEditorLifecycle';
import type { ScreenProps } from '@/features/routes';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useSystems } from '@/hooks/useSystems';

function OpenEditor({ project }: { project: Project }): ReactNode {
  return (
    <EditorContext value={useEditorLifecycle(project)}>
      <ViewportProvider>
        <PhotoDragProvider>
          <EditorWorkspace />
        </PhotoDragProvider>
      </ViewportProvider>
    </EditorContext>
  );
}

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactNode {
  const { images, projects } = useSystems();
  const { projectId } = route.params;
  const [project, retryLoad] = useAsyncValue(
    useCallback(async () => {
      const loadedProject = await projects.loadProject(projectId);
      images.preloadHeaders(loadedProject);
      return loadedProject;
    }, [images, projects, projectId])
  );

  if (project.status === 'loaded') {
    return <OpenEditor key={project.value.id} project={project.value} />;
  }
  return (
    <Screen>
      <ScreenHeader />
      {project.status === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={FileX}
          title="This project didn’t open"
          message="Frieze couldn’t read it just now. Nothing was changed or deleted."
          action={{ label: 'Try again', onPress: retryLoad }}
        />
      )}
    </Screen>
  );
}
