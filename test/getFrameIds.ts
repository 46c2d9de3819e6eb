import type { Project } from '@/document/schema';

export function getFrameIds({ frames }: Project): string[] {
  return frames.map(({ id }) => id);
}
