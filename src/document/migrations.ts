import { z } from 'zod';
import { SCHEMA_VERSION } from '@/document/schema';

const LEGACY_HEADLINE_FACE = 'headline';

/** The structure that every supported version shares. A value without a version is version 0. */
const migratableProjectSchema = z.looseObject({
  schemaVersion: z.int().min(0).max(SCHEMA_VERSION).default(0),
  frames: z.array(z.looseObject({})),
});

type MigratableProject = z.infer<typeof migratableProjectSchema>;

function replaceHeadlineFace(project: MigratableProject): MigratableProject {
  const frames = project.frames.map((frame) =>
    frame.face === LEGACY_HEADLINE_FACE ? { ...frame, face: 'bundledSerif' } : frame
  );
  return { ...project, frames };
}

/** Upgrades a stored value to `SCHEMA_VERSION`. The caller validates the result. */
export function migrateProject(value: unknown): unknown {
  const project = migratableProjectSchema.parse(value);
  return { ...replaceHeadlineFace(project), schemaVersion: SCHEMA_VERSION };
}
