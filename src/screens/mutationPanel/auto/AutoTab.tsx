import { Field } from '@/src/components/Field';
import type { Option } from '@/src/components/option';
import { PillGroup } from '@/src/components/PillGroup';
import type { TrackLocation } from '@/src/project/lookup';
import { AUTO_INTERVAL_BAR_COUNTS } from '@/src/project/options';
import { formatCount } from '@/src/screens/shared/textFormat';
import { usePlaybackStore, useProjectStore, useVariationStore } from '@/src/stores/projectHooks';

import { PanelNotice } from '../PanelNotice';

import { getIdleNotice, type AutoSettings } from './autoMessages';
import { GenerationList } from './GenerationList';

const MODE_OPTIONS: Option<AutoSettings['mode']>[] = [
  { value: 'off', label: 'Off' },
  { value: 'vary', label: 'Vary' },
  { value: 'evolve', label: 'Evolve' },
];

const INTERVAL_OPTIONS = AUTO_INTERVAL_BAR_COUNTS.map((value) => ({
  value,
  label: formatCount(value, 'bar'),
}));

export function AutoTab({ location }: { location: TrackLocation }) {
  const { pattern, track } = location;
  const editTrack = useProjectStore((state) => state.editTrack);
  const variation = useVariationStore((state) => state.variations[track.id]);
  const clockKind = usePlaybackStore((state) => state.clockKind);

  function updateSettings(fields: Partial<AutoSettings>) {
    editTrack(track.id, (draft) => Object.assign(draft.mutation.auto, fields));
  }

  return (
    <>
      <Field label="Mode">
        <PillGroup
          label="Mode"
          emphasis="tinted"
          options={MODE_OPTIONS}
          value={track.mutation.auto.mode}
          onChange={(mode) => updateSettings({ mode })}
        />
      </Field>
      <Field label="Every">
        <PillGroup
          label="Every"
          emphasis="tinted"
          options={INTERVAL_OPTIONS}
          value={track.mutation.auto.intervalBarCount}
          onChange={(intervalBarCount) => updateSettings({ intervalBarCount })}
        />
      </Field>
      {variation === undefined ? (
        <PanelNotice {...getIdleNotice(track, pattern, clockKind)} />
      ) : (
        <GenerationList location={location} variation={variation} />
      )}
    </>
  );
}
