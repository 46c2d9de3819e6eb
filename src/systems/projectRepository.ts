import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import type { Project } from '@/document/schema';
import {
  type ParseResult,
  type ProjectSummary,
  parseProject,
  parseProjectSummary,
  serializeProject,
  summarizeProject,
  type UnreadableReason,
} from '@/document/serialization';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { getKeysWithPrefix, PROJECT_KEY_PREFIX, readRequiredItem } from '@/systems/storedValues';

export interface ProjectIndex {
  /** Most recently modified first. */
  summaries: ProjectSummary[];
  /** One entry for each stored project that this version cannot open. */
  unreadableReasons: UnreadableReason[];
  /** False until the keys have been listed, and after a failure to list them. */
  isLoaded: boolean;
}

interface ProjectRepository {
  index$: ObservablePrimitive<ProjectIndex>;
  loadIndex(): Promise<void>;
  readProject(projectId: string): Promise<Project>;
  writeProject(project: Project): Promise<void>;
  removeProject(projectId: string): Promise<void>;
}

function sortByRecency(summaries: ProjectSummary[]): ProjectSummary[] {
  return summaries
    .map((summary) => ({ summary, timestamp: Date.parse(summary.updatedAt) }))
    .sort((first, second) => second.timestamp - first.timestamp)
    .map(({ summary }) => summary);
}

/** Stores one value a project. The index is derived from the keys and is never stored. */
export function createProjectRepository(keyValueStorage: KeyValueStorage): ProjectRepository {
  const resultsById = new Map<string, ParseResult<ProjectSummary>>();
  let isLoaded = false;
  const index$ = observablePrimitive(buildIndex());

  function buildIndex(): ProjectIndex {
    const summaries: ProjectSummary[] = [];
    const unreadableReasons: UnreadableReason[] = [];
    for (const result of resultsById.values()) {
      if (result.status === 'parsed') {
        summaries.push(result.value);
      } else {
        unreadableReasons.push(result.status);
      }
    }
    return { summaries: sortByRecency(summaries), unreadableReasons, isLoaded };
  }

  function readJson(projectId: string): Promise<string> {
    return readRequiredItem(keyValueStorage, PROJECT_KEY_PREFIX + projectId);
  }

  async function loadSummary(projectId: string): Promise<void> {
    try {
      resultsById.set(projectId, parseProjectSummary(projectId, await readJson(projectId)));
    } catch {
      resultsById.set(projectId, { status: 'corrupt' });
    }
  }

  return {
    index$,
    async loadIndex() {
      const keys = await getKeysWithPrefix(keyValueStorage, PROJECT_KEY_PREFIX);
      await Promise.all(keys.map((key) => loadSummary(key.slice(PROJECT_KEY_PREFIX.length))));
      isLoaded = true;
      index$.set(buildIndex());
    },
    async readProject(projectId) {
      const result = parseProject(projectId, await readJson(projectId));
      if (result.status !== 'parsed') {
        resultsById.set(projectId, result);
        index$.set(buildIndex());
        throw new Error(`projectId ${projectId} is unreadable: ${result.status}`);
      }
      return result.value;
    },
    async writeProject(project) {
      await keyValueStorage.setItem(PROJECT_KEY_PREFIX + project.id, serializeProject(project));
      resultsById.set(project.id, { status: 'parsed', value: summarizeProject(project) });
      index$.set(buildIndex());
    },
    async removeProject(projectId) {
      await keyValueStorage.removeItem(PROJECT_KEY_PREFIX + projectId);
      resultsById.delete(projectId);
      index$.set(buildIndex());
    },
  };
}
