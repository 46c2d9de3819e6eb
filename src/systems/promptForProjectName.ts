import { MAX_NAME_LENGTH } from '@/document/limits';
import type { FeedbackStore } from '@/systems/feedback';

/** Resolves with the new name, or null when cancelled. */
export function promptForProjectName(
  feedback: FeedbackStore,
  currentName: string
): Promise<string | null> {
  return feedback.showPrompt({
    title: 'Rename project',
    label: 'Project name',
    initialValue: currentName,
    maxLength: MAX_NAME_LENGTH,
    confirmLabel: 'Rename',
  });
}
