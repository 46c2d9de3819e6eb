import { z } from 'zod';
import { migrateProject } from '@/document/migrations';
import { type Project, projectSchema, SCHEMA_VERSION } from '@/document/schema';

const versionSchema = z.object({ schemaVersion: z.int().default(0) });

const summarySchema = projectSchema.pick({
  id: true,
  name: true,
  format: true,
  slideCount: true,
  updatedAt: true,
  thumbnailPath: true,
});

export type ProjectSummary = z.infer<typeof summarySchema>;

export type UnreadableReason = 'corrupt' | 'newer-version';

export type ParseResult<T> = { status: 'parsed'; value: T } | { status: UnreadableReason };

function parseJson<T extends { id: string }>(
  projectId: string,
  json: string,
  validateValue: (value: unknown) => T
): ParseResult<T> {
  try {
    const storedValue: unknown = JSON.parse(json);
    if (versionSchema.parse(storedValue).schemaVersion > SCHEMA_VERSION) {
      return { status: 'newer-version' };
    }
    const value = validateValue(storedValue);
    // Saving a value with a different id would overwrite the project that has that id.
    return value.id === projectId ? { status: 'parsed', value } : { status: 'corrupt' };
  } catch {
    return { status: 'corrupt' };
  }
}

/** Migrates and validates the value that is stored for `projectId`. */
export function parseProject(projectId: string, json: string): ParseResult<Project> {
  return parseJson(projectId, json, (value) => projectSchema.parse(migrateProject(value)));
}

/** Validates only the listed fields, because validating every frame would slow the launch. */
export function parseProjectSummary(projectId: string, json: string): ParseResult<ProjectSummary> {
  return parseJson(projectId, json, summarySchema.parse);
}

export function summarizeProject(project: Project): ProjectSummary {
  return summarySchema.parse(project);
}

/** Throws for an invalid project, so that it never replaces a valid stored one. */
export function serializeProject(project: Project): string {
  return JSON.stringify(projectSchema.parse(project));
}
