import type { DetectedSubjects, SubjectDetector } from '@/services/SubjectDetector';

export interface FakeSubjectDetector extends SubjectDetector {
  setSubjects(fileName: string, subjects: DetectedSubjects): void;
}

export function createFakeSubjectDetector(): FakeSubjectDetector {
  const subjectsByFileName = new Map<string, DetectedSubjects>();
  return {
    async detectSubjects(uri) {
      const fileName = uri.slice(uri.lastIndexOf('/') + 1);
      return subjectsByFileName.get(fileName) ?? { faceBoxes: [], salientBox: null };
    },
    setSubjects(fileName, subjects) {
      subjectsByFileName.set(fileName, subjects);
    },
  };
}
