import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { FormatId } from '@/document/formats';
import type { PhotoSource, Project } from '@/document/schema';
import { confirmReplacement } from '@/features/picker/confirmReplacement';
import { getDefaultProjectName } from '@/features/picker/getDefaultProjectName';
import type { ScreenProps } from '@/features/routes';
import { useSystems } from '@/hooks/useSystems';
import { buildProject } from '@/layout/buildProject';
import { describePhotoFailures } from '@/systems/photoFailures';
import type { PhotoAnalysis } from '@/systems/photos';
import { showFailureToast } from '@/systems/showFailureToast';
import { createId } from '@/utils/createId';

interface BuildOptions {
  assetRefs: string[];
  format: FormatId;
  isReplacementConfirmed: boolean;
}

export interface ProjectBuild {
  /** From 0 to 1 during a build, otherwise null. */
  progress$: ObservablePrimitive<number | null>;
  /** Lays out and stores a project, then opens it. It does nothing during a build. */
  startBuild(assetRefs: string[], format: FormatId): Promise<void>;
}

export function useProjectBuild(): ProjectBuild {
  const navigation = useNavigation<ScreenProps<'Picker'>['navigation']>();
  const systems = useSystems();
  const { feedback, photos, projects, projectThumbnails } = systems;
  const [progress$] = useState(() => observablePrimitive<number | null>(null));

  function analyzePhotos(assetRefs: string[]): Promise<PhotoAnalysis[]> {
    let completedCount = 0;
    return Promise.all(
      assetRefs.map(async (assetRef) => {
        const analysis = await photos.analyzePhoto(assetRef);
        completedCount += 1;
        progress$.set(completedCount / assetRefs.length);
        return analysis;
      })
    );
  }

  function createProject(sources: PhotoSource[], format: FormatId): Project {
    const now = new Date();
    const existingNames = projects.willReplaceProject()
      ? []
      : projects.visibleProjects$.peek().map((project) => project.name);
    return buildProject({
      id: createId(),
      name: getDefaultProjectName(now, existingNames),
      createdAt: now.toISOString(),
      format,
      photos: sources.map((source) => ({ frameId: createId(), source })),
    });
  }

  async function buildAndOpenProject(options: BuildOptions): Promise<void> {
    const analyses = await analyzePhotos(options.assetRefs);
    // Closing the Picker cancels the build.
    if (!navigation.isFocused()) {
      return;
    }
    const failures = analyses.filter((analysis) => analysis.status === 'failed');
    const sources = analyses.flatMap((analysis) =>
      analysis.status === 'ready' ? analysis.source : []
    );
    if (sources.length === 0) {
      feedback.showToast({ message: describePhotoFailures(failures), tone: 'error' });
      return;
    }
    const project = createProject(sources, options.format);
    await projects.addProject(project, options);
    navigation.replace('Editor', { projectId: project.id });
    void projectThumbnails.updateThumbnail(project.id);
    if (failures.length > 0) {
      const message = `${describePhotoFailures(failures)} Frieze laid out the rest.`;
      feedback.showToast({ message, tone: 'error' });
    }
  }

  async function runBuild(options: BuildOptions): Promise<void> {
    // The reason why a photo was just refused stays readable.
    if (feedback.toast$.peek()?.tone !== 'error') {
      feedback.dismissToast();
    }
    progress$.set(0);
    try {
      await buildAndOpenProject(options);
    } catch (error) {
      showFailureToast(feedback, 'build this project', error);
    }
    progress$.set(null);
  }

  async function startBuild(assetRefs: string[], format: FormatId): Promise<void> {
    if (progress$.peek() !== null || !navigation.isFocused()) {
      return;
    }
    if (!projects.willReplaceProject()) {
      await runBuild({ assetRefs, format, isReplacementConfirmed: false });
      return;
    }
    const actionId = await confirmReplacement(systems);
    if (actionId === 'replace') {
      await runBuild({ assetRefs, format, isReplacementConfirmed: true });
    } else if (actionId === 'unlock') {
      navigation.navigate('Paywall');
    }
  }

  return { progress$, startBuild };
}
