import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getElement } from '@/src/project/getElement';
import { RANGES } from '@/src/project/limits';
import type { TrackLocation } from '@/src/project/lookup';
import type { Step } from '@/src/project/trackSchema';
import { useAppTheme } from '@/src/theme/theme';
import { getTrackColor } from '@/src/theme/trackColors';

/** Sizes in a view box where each step is 1 wide and 1 high. */
const BAR_WIDTH = 0.76;
const REST_HEIGHT = 0.12;
const MIN_HIT_HEIGHT = 0.3;

function getBarHeight({ on, velocity }: Step): number {
  if (!on) return REST_HEIGHT;
  return MIN_HIT_HEIGHT + ((1 - MIN_HIT_HEIGHT) * velocity) / RANGES.velocity.max;
}

function drawBar(step: Step, stepIndex: number): string {
  const left = stepIndex + (1 - BAR_WIDTH) / 2;
  return `M${left} 1v${-getBarHeight(step)}h${BAR_WIDTH}V1z`;
}

interface GenerationThumbnailProps {
  location: TrackLocation;
  steps: readonly Step[];
}

/** Draws a generation, with the triggers that differ from the stored steps in the text color. */
export function GenerationThumbnail({ location, steps }: GenerationThumbnailProps) {
  const { track, trackIndex } = location;
  const { colors } = useAppTheme();

  function getBarColor({ on }: Step, stepIndex: number): string {
    if (on !== getElement(track.steps, stepIndex).on) return colors.text;
    return on ? getTrackColor(trackIndex) : colors.separator;
  }

  return (
    <View style={styles.container}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${track.length} 1`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        {steps.slice(0, track.length).map((step, stepIndex) => (
          <Path key={stepIndex} d={drawBar(step, stepIndex)} fill={getBarColor(step, stepIndex)} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, minHeight: 12 } });
