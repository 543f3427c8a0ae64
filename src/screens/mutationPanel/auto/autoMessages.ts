import type { Meter } from '@/src/project/meter';
import type { ClockKind } from '@/src/project/options';
import type { MutationSettings, Track } from '@/src/project/trackSchema';
import {
  findModulationDisabledReason,
  findProtectionReason,
  findTriggerDisabledReason,
} from '@/src/screens/shared/mutationMessages';
import type { Variation } from '@/src/stores/variationStore';

import type { Notice } from '../PanelNotice';

export type AutoSettings = MutationSettings['auto'];

/** Returns why every generation of `track` would equal its stored steps, if it would. */
export function findAutoBlockedReason(track: Track, meter: Meter): string | undefined {
  const triggerReason = findTriggerDisabledReason(track);
  const modulationReason = findModulationDisabledReason(track, meter);
  switch (track.mutation.auto.scope) {
    case 'triggers':
      return triggerReason;
    case 'modulation':
      return modulationReason;
    case 'both':
      return modulationReason === undefined ? undefined : triggerReason;
  }
}

/** Returns what the Auto tab says while it has no generation to list. */
export function getIdleNotice(track: Track, meter: Meter, clockKind: ClockKind): Notice {
  const { mode, cycleLength } = track.mutation.auto;
  const reason = mode === 'off' ? findProtectionReason(track) : findAutoBlockedReason(track, meter);
  if (reason !== undefined)
    return { title: 'Nothing can change.', detail: reason, isWarning: true };
  if (mode === 'off') {
    return {
      title: 'Choose Vary or Evolve.',
      detail: 'The track changes as it plays. Your steps stay.',
      isWarning: false,
    };
  }
  return {
    title: `${clockKind === 'host' ? 'Start the host' : 'Press Play'} to hear variations.`,
    detail:
      mode === 'vary'
        ? 'Each one starts again from your beat.'
        : `Each builds on the last, in rounds of ${cycleLength}.`,
    isWarning: false,
  };
}

/** Returns the label of the snapshot that lies `age` generations before the latest. */
export function formatSnapshotAge(age: number, { heldSnapshotId, isSounding }: Variation): string {
  if (age > 0) return `${age} back`;
  return isSounding && heldSnapshotId === null ? 'Now' : 'Last';
}

/** Returns the `disabledReason` of "Keep variation" while `track` has no generation. */
export function getNoVariationReason(track: Track): string {
  const instruction =
    track.mutation.auto.mode === 'off' ? 'Choose Vary or Evolve, then play.' : 'Play to hear some.';
  return findProtectionReason(track) ?? `No variations yet. ${instruction}`;
}
