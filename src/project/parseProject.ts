import { z } from 'zod';

import { PROJECT_FORMAT_VERSION, projectSchema, type Project } from './projectSchema';

export const PROJECT_FAULTS = ['damaged', 'newerVersion'] as const;
export type ProjectFault = (typeof PROJECT_FAULTS)[number];

export type ProjectParseResult =
  { success: true; project: Project } | { success: false; fault: ProjectFault; detail: string };

const newerVersionSchema = z.object({ version: z.int().gt(PROJECT_FORMAT_VERSION) });

/** Parses and validates a project document. It never throws. */
export function parseProject(json: string): ProjectParseResult {
  let document: unknown;
  try {
    document = JSON.parse(json);
  } catch (error) {
    return { success: false, fault: 'damaged', detail: String(error) };
  }

  const newerDocument = newerVersionSchema.safeParse(document).data;
  if (newerDocument !== undefined) {
    const detail = `version must be ${PROJECT_FORMAT_VERSION}, got ${newerDocument.version}`;
    return { success: false, fault: 'newerVersion', detail };
  }

  const result = projectSchema.safeParse(document);
  return result.success
    ? { success: true, project: result.data }
    : { success: false, fault: 'damaged', detail: z.prettifyError(result.error) };
}
