import { getPattern } from '@/src/project/lookup';
import { getBarTicks, getTicksPerSecond } from '@/src/project/meter';
import type { Project } from '@/src/project/projectSchema';
import { formatCount, formatTempo } from '@/src/screens/shared/textFormat';

function formatDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Describes one pass through the chain. Each repeat of a pattern counts as one bar. */
export function describeSongLength(project: Project, tempo: number): string {
  let barCount = 0;
  let totalTicks = 0;
  for (const { patternSlot, repeats } of project.song.entries) {
    barCount += repeats;
    totalTicks += repeats * getBarTicks(getPattern(project, patternSlot));
  }
  const duration = formatDuration(Math.round(totalTicks / getTicksPerSecond(tempo)));
  return `${formatCount(barCount, 'bar')} · ${duration} at ${formatTempo(tempo)} BPM`;
}
