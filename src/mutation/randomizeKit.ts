import { listBeatPositions } from '@/src/project/beatPositions';
import { getDrumRole } from '@/src/project/drumRole';
import { MAX_STEP_COUNT } from '@/src/project/limits';
import type { Mapping, Pattern } from '@/src/project/projectSchema';
import type { Step, Track } from '@/src/project/trackSchema';

import { deriveTrackSeed } from './random';
import { randomizeTrack } from './randomizeTrack';

/**
 * Returns new steps for every track of `pattern`. A hi-hat is either open or closed, and most
 * drum machines choke one with the other, so closed hats avoid the steps of the open hats.
 */
export function randomizeKit(
  pattern: Pattern,
  mapping: Mapping | null,
  patternSeed: number,
): Map<Track, Step[]> {
  const positions = listBeatPositions(pattern, MAX_STEP_COUNT);
  const voices = pattern.tracks.map((track) => ({ track, role: getDrumRole(track, mapping) }));
  const openHats = voices.filter(({ role }) => role === 'openHat');
  const otherVoices = voices.filter(({ role }) => role !== 'openHat');
  const openHatIndices = new Set<number>();
  const stepsByTrack = new Map<Track, Step[]>();

  for (const { track, role } of [...openHats, ...otherVoices]) {
    const seed = deriveTrackSeed(patternSeed, track.id);
    const avoidedIndices = role === 'hat' ? openHatIndices : undefined;
    const steps = randomizeTrack(track, { positions, role, seed, avoidedIndices });
    stepsByTrack.set(track, steps);
    if (role !== 'openHat' || track.muted) continue;
    steps.slice(0, track.length).forEach((step, stepIndex) => {
      if (step.on) openHatIndices.add(stepIndex);
    });
  }
  return stepsByTrack;
}
