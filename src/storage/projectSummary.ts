import { z } from 'zod';

import { timestampSchema } from '@/src/project/fieldSchemas';
import { getPattern } from '@/src/project/lookup';
import { PROJECT_FAULTS } from '@/src/project/parseProject';
import { createPatternPreview, previewRowSchema } from '@/src/project/patternPreview';
import type { Project } from '@/src/project/projectSchema';

export const projectSummarySchema = z.union([
  z.object({
    id: z.string(),
    name: z.string(),
    fault: z.null(),
    updatedAt: timestampSchema,
    tempo: z.number(),
    preview: z.array(previewRowSchema),
  }),
  z.object({ id: z.string(), name: z.string(), fault: z.enum(PROJECT_FAULTS) }),
]);

/** What the project list shows, so that it never has to read a document. */
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

export function summarizeProject(project: Project): ProjectSummary {
  const { id, name, updatedAt, tempo } = project;
  const preview = createPatternPreview(getPattern(project, project.activeSlot));
  return { id, name, fault: null, updatedAt, tempo, preview };
}

/** Returns the summaries with the latest edit first and the damaged projects last. */
export function sortSummaries(summaries: Iterable<ProjectSummary>): ProjectSummary[] {
  const getEditTime = (summary: ProjectSummary) =>
    summary.fault === null ? Date.parse(summary.updatedAt) : 0;
  return [...summaries].sort((left, right) => getEditTime(right) - getEditTime(left));
}
