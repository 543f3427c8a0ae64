import type { ComponentProps } from 'react';

import { Button } from '@/src/components/Button';
import type { Meter } from '@/src/project/meter';
import type { Track } from '@/src/project/trackSchema';
import { useMutationStore } from '@/src/stores/projectHooks';

import { findModulationDisabledReason, findTriggerDisabledReason } from './mutationMessages';
import { useMutationFeedback } from './useMutationFeedback';

interface MutateButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'icon'> {
  track: Track;
}

export function MutateTrackButton({ track, ...appearance }: MutateButtonProps) {
  const mutateTrack = useMutationStore((state) => state.mutateTrack);
  const reportResult = useMutationFeedback('Nothing changed. Try another style.');
  return (
    <Button
      label="Mutate track"
      isFlexible
      disabledReason={findTriggerDisabledReason(track)}
      onPress={() => reportResult(mutateTrack(track.id))}
      {...appearance}
    />
  );
}

export function MutateModulationButton(props: MutateButtonProps & { meter: Meter }) {
  const { track, meter, ...appearance } = props;
  const mutateTrackModulation = useMutationStore((state) => state.mutateTrackModulation);
  const reportResult = useMutationFeedback('Nothing changed. Raise the depth and try again.');
  return (
    <Button
      label="Mutate modulation"
      isFlexible
      disabledReason={findModulationDisabledReason(track, meter)}
      onPress={() => reportResult(mutateTrackModulation(track.id))}
      {...appearance}
    />
  );
}
