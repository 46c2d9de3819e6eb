import { getErrorCode } from '@/services/ServiceError';
import type { FeedbackStore } from '@/systems/feedback';

/** `description` completes "Frieze couldn’t …", as in "rename this project". */
export function showFailureToast(
  feedback: FeedbackStore,
  description: string,
  error: unknown
): void {
  const message =
    getErrorCode(error) === 'storage-full'
      ? `There isn’t enough space to ${description}.`
      : `Frieze couldn’t ${description}. Try again.`;
  feedback.showToast({ message, tone: 'error' });
}
