import { useEffect, useState } from 'react';
import type { Project } from '@/document/schema';
import { applyChoice } from '@/features/editor/panels/layout/applyChoice';
import { useEditor } from '@/features/editor/useEditor';
import { getLayoutFrames } from '@/layout/repeatedFrame';
import { listTemplateChoices, type TemplateChoice } from '@/layout/templateChoices';

/** The panel draws before the first layout runs, and a slider drag recomputes only at a pause. */
const UPDATE_DEBOUNCE_MS = 120;

export interface TemplatePreview {
  project: Project;
  /** The slides that `applyChoice` dropped because they would be empty. */
  droppedSlideCount: number;
}

/**
 * Returns the project as each template lays it out, by template id. It computes one layout a task,
 * so that neither opening the panel nor a touch waits for all of them.
 */
export function useTemplatePreviews(): Partial<Record<string, TemplatePreview>> {
  const { project$ } = useEditor();
  const [previews, setPreviews] = useState<Record<string, TemplatePreview>>({});

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function computePreviews(project: Project, choices: TemplateChoice[]): void {
      if (choices.length === 0) {
        return;
      }
      const { template, slideCount } = choices[0];
      const isCurrent = template.id === project.templateId;
      const result = isCurrent ? project : applyChoice(project, choices[0]);
      const preview = { project: result, droppedSlideCount: slideCount - result.slideCount };
      setPreviews((previous) => ({ ...previous, [template.id]: preview }));
      timer = setTimeout(() => computePreviews(project, choices.slice(1)), 0);
    }

    function schedulePreviews(project: Project): void {
      const choices = listTemplateChoices(getLayoutFrames(project).length, project.slideCount);
      clearTimeout(timer);
      timer = setTimeout(() => computePreviews(project, choices), UPDATE_DEBOUNCE_MS);
    }

    schedulePreviews(project$.peek());
    const unsubscribe = project$.onChange(({ value }) => schedulePreviews(value));
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [project$]);

  return previews;
}
