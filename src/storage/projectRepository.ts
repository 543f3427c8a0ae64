import { z } from 'zod';

import { truncateName } from '@/src/project/names';
import { parseProject, type ProjectParseResult } from '@/src/project/parseProject';
import type { Project } from '@/src/project/projectSchema';

import type { BufferedStorage } from './bufferedStorage';
import {
  projectSummarySchema,
  sortSummaries,
  summarizeProject,
  type ProjectSummary,
} from './projectSummary';
import { readDocument } from './readDocument';

export const PROJECT_INDEX_KEY = 'project-index';
const PROJECT_KEY_PREFIX = 'project:';
const UNKNOWN_PROJECT_NAME = 'Unknown project';

const indexSchema = z.array(projectSummarySchema);
const namedDocumentSchema = z.object({ name: z.string().trim().min(1) });

export function getProjectKey(projectId: string): string {
  return PROJECT_KEY_PREFIX + projectId;
}

export interface ProjectRepository {
  /** Loads the index and reconciles it with the stored keys. */
  loadIndex: () => Promise<void>;
  /** Loads a document. One that fails to parse is flagged in the index and left as it is. */
  loadProject: (projectId: string) => Promise<ProjectParseResult>;
  saveProject: (project: Project) => void;
  deleteProject: (projectId: string) => void;
}

export function createProjectRepository(
  storage: BufferedStorage,
  onIndexChange: (summaries: ProjectSummary[]) => void,
): ProjectRepository {
  let summariesById = new Map<string, ProjectSummary>();

  function saveIndex(): void {
    const summaries = sortSummaries(summariesById.values());
    storage.write(PROJECT_INDEX_KEY, JSON.stringify(summaries));
    onIndexChange(summaries);
  }

  async function readProject(projectId: string): Promise<ProjectParseResult> {
    try {
      const result = parseProject((await storage.read(getProjectKey(projectId))) ?? '');
      // The key is the identity: saving must not overwrite a project whose id this one repeats.
      return result.success ? { ...result, project: { ...result.project, id: projectId } } : result;
    } catch (error) {
      return { success: false, fault: 'damaged', detail: String(error) };
    }
  }

  async function summarizeResult(id: string, result: ProjectParseResult): Promise<ProjectSummary> {
    if (result.success) return summarizeProject(result.project);
    const document = await readDocument(storage, getProjectKey(id), namedDocumentSchema);
    const name = document?.name ?? summariesById.get(id)?.name ?? UNKNOWN_PROJECT_NAME;
    return { id, name: truncateName(name), fault: result.fault };
  }

  /** Reads a flagged document again, since an app update may be able to open it. */
  async function reconcileSummary(projectId: string): Promise<ProjectSummary> {
    const summary = summariesById.get(projectId);
    if (summary?.fault === null) return summary;
    return summarizeResult(projectId, await readProject(projectId));
  }

  function replaceSummaries(summaries: ProjectSummary[]): void {
    summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
  }

  return {
    async loadIndex() {
      const keys = await storage.listKeys(PROJECT_KEY_PREFIX);
      replaceSummaries((await readDocument(storage, PROJECT_INDEX_KEY, indexSchema)) ?? []);
      const summaries = await Promise.all(
        keys.map((key) => reconcileSummary(key.slice(PROJECT_KEY_PREFIX.length))),
      );
      const isIndexCurrent =
        summaries.length === summariesById.size &&
        summaries.every((summary) => summary === summariesById.get(summary.id));
      replaceSummaries(summaries);
      if (isIndexCurrent) onIndexChange(sortSummaries(summaries));
      else saveIndex();
    },

    async loadProject(projectId) {
      const result = await readProject(projectId);
      const summary = await summarizeResult(projectId, result);
      const indexedSummary = summariesById.get(projectId);
      if (indexedSummary === undefined) {
        return { success: false, fault: 'damaged', detail: `no project has id ${projectId}` };
      }
      if (JSON.stringify(summary) !== JSON.stringify(indexedSummary)) {
        summariesById.set(projectId, summary);
        saveIndex();
      }
      return result;
    },

    saveProject(project) {
      storage.write(getProjectKey(project.id), JSON.stringify(project));
      summariesById.set(project.id, summarizeProject(project));
      saveIndex();
    },

    deleteProject(projectId) {
      storage.remove(getProjectKey(projectId));
      summariesById.delete(projectId);
      saveIndex();
    },
  };
}
