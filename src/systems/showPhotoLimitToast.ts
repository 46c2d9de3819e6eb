import { MAX_PHOTO_COUNT } from '@/document/limits';
import type { FeedbackStore } from '@/systems/feedback';

export function showPhotoLimitToast(feedback: FeedbackStore): void {
  feedback.showToast({
    message: `A project holds up to ${MAX_PHOTO_COUNT} photos. Remove one to add another.`,
  });
}
