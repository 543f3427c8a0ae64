import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { IconButton } from '@/src/components/IconButton';
import { StepStrip } from '@/src/components/steps/StepStrip';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { isAutoMutating } from '@/src/mutation/generations';
import { countHits } from '@/src/mutation/stepSelection';
import type { Meter } from '@/src/project/meter';
import type { Track } from '@/src/project/trackSchema';
import { formatCount } from '@/src/screens/shared/textFormat';
import { useTrackLockProps } from '@/src/screens/shared/useTrackLockProps';
import { useShownSteps } from '@/src/stores/projectHooks';
import { TOUCH_TARGET } from '@/src/theme/theme';
import { getTrackColor } from '@/src/theme/trackColors';

export const TRACK_ROW_HEIGHT = TOUCH_TARGET;

/** Two lines of a name must fit the fixed row height. */
const MAX_NAME_FONT_SCALE = 1.3;

interface TrackRowProps {
  track: Track;
  trackIndex: number;
  stepCount: number;
  meter: Meter;
  isSelected: boolean;
  onSelect: (trackId: string) => void;
}

export const TrackRow = memo(function TrackRow(props: TrackRowProps) {
  const { track, trackIndex, stepCount, meter, isSelected, onSelect } = props;
  const { haptics } = useControlEnvironment();
  const steps = useShownSteps(track);
  const lockProps = useTrackLockProps(track);
  const isAuto = isAutoMutating(track);

  function selectTrack() {
    haptics.playSelection();
    onSelect(track.id);
  }

  return (
    <Box flexDirection="row" backgroundColor={isSelected ? 'accentTint' : 'transparent'}>
      <Touchable
        role="radio"
        aria-label={`${track.name}, ${formatCount(countHits(steps, track.length), 'hit')}`}
        aria-checked={isSelected}
        onPress={selectTrack}
        style={styles.selector}
      >
        <Box width="26%" minWidth={76}>
          <Text
            variant="footnoteStrong"
            numberOfLines={isAuto ? 1 : 2}
            maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
          >
            {track.name}
          </Text>
          {isAuto && (
            <Text variant="caption" color="accent" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
              Auto
            </Text>
          )}
        </Box>
        <Box flex={1}>
          <StepStrip
            steps={steps}
            length={track.length}
            stepCount={stepCount}
            meter={meter}
            trackColor={getTrackColor(trackIndex)}
            height={26}
          />
        </Box>
      </Touchable>
      <IconButton iconColor={track.randomLocked ? 'accent' : 'secondaryText'} {...lockProps} />
    </Box>
  );
});

const styles = StyleSheet.create({
  selector: {
    flex: 1,
    height: TRACK_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 16,
  },
});
