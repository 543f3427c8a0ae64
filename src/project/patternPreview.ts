import { z } from 'zod';

import type { Pattern } from './projectSchema';

export const PREVIEW_ROW_COUNT = 5;
export const PREVIEW_COLUMN_COUNT = 16;

export const previewRowSchema = z.object({
  trackIndex: z.int().nonnegative(),
  /** One character per step: `x` for a hit and `.` for a rest. */
  hits: z.string(),
});

export type PreviewRow = z.infer<typeof previewRowSchema>;

/** Summarizes the first tracks that have a hit in their first `columnCount` steps. */
export function createPatternPreview(
  pattern: Pattern,
  columnCount = PREVIEW_COLUMN_COUNT,
): PreviewRow[] {
  return pattern.tracks
    .map((track, trackIndex) => ({
      trackIndex,
      hits: track.steps
        .slice(0, Math.min(track.length, columnCount))
        .map((step) => (step.on ? 'x' : '.'))
        .join(''),
    }))
    .filter((row) => row.hits.includes('x'))
    .slice(0, PREVIEW_ROW_COUNT);
}
