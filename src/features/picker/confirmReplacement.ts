import type { Systems } from '@/systems/createSystems';

/** Asks a free user about their stored project. Resolves with "replace", "unlock" or null. */
export function confirmReplacement({ feedback, projects }: Systems): Promise<string | null> {
  const [{ name }] = projects.visibleProjects$.peek();
  // While a lapse hides other projects, the replaced one is hidden with them.
  const consequence =
    projects.hiddenProjectCount$.peek() > 0 ? 'hidden until you renew Pro' : 'deleted';
  return feedback.showDialog({
    title: 'Your last project will be replaced',
    message: `The free version keeps one project, so “${name}” will be ${consequence}. Pro keeps them all.`,
    actions: [
      { id: 'replace', label: 'Replace', variant: 'danger' },
      { id: 'unlock', label: 'Unlock', variant: 'accent' },
    ],
  });
}
