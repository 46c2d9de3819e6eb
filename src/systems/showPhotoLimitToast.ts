import { MAX_PHOTO_COUNT } from '@/document/limits';
import type { FeedbackStore } from '@/systems/feedback';

export function showPhotoLimitToast(feedback: FeedbackStore): void {
  feedback.showToast({
    message: `That’s ${MAX_PHOTO_COUNT} photos, the most a project holds. Remove one to choose another.`,
  });
}
