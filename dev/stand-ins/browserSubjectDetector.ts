import { createFakeSubjectDetector } from '@test/fakes/FakeSubjectDetector';
import type { PhotoDecoder } from '@/services/PhotoDecoder';
import type { SubjectDetector } from '@/services/SubjectDetector';

export async function loadBrowserSubjectDetector(
  _photoDecoder: PhotoDecoder
): Promise<SubjectDetector> {
  return createFakeSubjectDetector();
}
