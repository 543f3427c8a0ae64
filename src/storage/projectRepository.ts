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

function mapSummariesById(summaries: ProjectSummary[]): Map<string, ProjectSummary> {
  return new Map(summaries.map((summary) => [summary.id, summary]));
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
  let indexWriteCount = 0;

  function saveIndex(): void {
    const summaries = sortSummaries(summariesById.values());
    storage.writeValue(PROJECT_INDEX_KEY, JSON.stringify(summaries));
    indexWriteCount++;
    onIndexChange(summaries);
  }

  async function readProject(projectId: string): Promise<ProjectParseResult> {
    try {
      const result = parseProject((await storage.readValue(getProjectKey(projectId))) ?? '');
      // The key is the identity: saving must not overwrite a project whose id this one repeats.
      return result.success ? { ...result, project: { ...result.project, id: projectId } } : result;
    } catch (error) {
      return { success: false, fault: 'damaged', detail: String(error) };
    }
  }

  async function summarizeResult(
    id: string,
    result: ProjectParseResult,
    indexedName = UNKNOWN_PROJECT_NAME,
  ): Promise<ProjectSummary> {
    if (result.success) return summarizeProject(result.project);
    const document = await readDocument(storage, getProjectKey(id), namedDocumentSchema);
    return { id, name: truncateName(document?.name ?? indexedName), fault: result.fault };
  }

  /** Reads a flagged document again, since an app update may be able to open it. */
  async function reconcileSummary(
    projectId: string,
    indexedSummary: ProjectSummary | undefined,
  ): Promise<ProjectSummary> {
    if (indexedSummary?.fault === null) return indexedSummary;
    return summarizeResult(projectId, await readProject(projectId), indexedSummary?.name);
  }

  async function loadIndex(): Promise<void> {
    const initialWriteCount = indexWriteCount;
    const keys = await storage.listKeys(PROJECT_KEY_PREFIX);
    const storedIndex = mapSummariesById(
      (await readDocument(storage, PROJECT_INDEX_KEY, indexSchema)) ?? [],
    );
    const summaries = await Promise.all(
      keys
        .map((key) => key.slice(PROJECT_KEY_PREFIX.length))
        .map((projectId) => reconcileSummary(projectId, storedIndex.get(projectId))),
    );
    // A project that was saved or deleted during the reads makes `summaries` stale.
    if (indexWriteCount !== initialWriteCount) return loadIndex();

    summariesById = mapSummariesById(summaries);
    const isIndexCurrent =
      summaries.length === storedIndex.size &&
      summaries.every((summary) => summary === storedIndex.get(summary.id));
    if (isIndexCurrent) onIndexChange(sortSummaries(summaries));
    else saveIndex();
  }

  return {
    loadIndex,

    async loadProject(projectId) {
      const result = await readProject(projectId);
      const summary = await summarizeResult(projectId, result, summariesById.get(projectId)?.name);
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
      storage.writeValue(getProjectKey(project.id), JSON.stringify(project));
      summariesById.set(project.id, summarizeProject(project));
      saveIndex();
    },

    deleteProject(projectId) {
      storage.removeValue(getProjectKey(projectId));
      summariesById.delete(projectId);
      saveIndex();
    },
  };
}
