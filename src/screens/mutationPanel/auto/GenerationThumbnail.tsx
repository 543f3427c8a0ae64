import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { getElement } from '@/src/project/getElement';
import { RANGES } from '@/src/project/limits';
import type { TrackLocation } from '@/src/project/lookup';
import type { Step } from '@/src/project/trackSchema';
import { useAppTheme } from '@/src/theme/theme';
import { applyOpacity, getTrackColor } from '@/src/theme/trackColors';

/** Sizes in a view box where each step is 1 wide and 1 high. */
const BAR_WIDTH = 0.76;
const BAR_HEIGHT = 0.78;
const MARK_HEIGHT = 0.12;
const MIN_HIT_FRACTION = 0.3;

const REST_OPACITY = 0.24;

/** A hit's height is its velocity, and a rest is an empty bar of full height. */
function getBarHeight({ on, velocity }: Step): number {
  if (!on) return BAR_HEIGHT;
  return (
    BAR_HEIGHT * (MIN_HIT_FRACTION + ((1 - MIN_HIT_FRACTION) * velocity) / RANGES.velocity.max)
  );
}

function drawRectangle(stepIndex: number, bottom: number, height: number): string {
  return `M${stepIndex + (1 - BAR_WIDTH) / 2} ${bottom}v${-height}h${BAR_WIDTH}v${height}z`;
}

interface GenerationThumbnailProps {
  location: TrackLocation;
  steps: readonly Step[];
}

/** Draws a generation, and underlines the triggers that differ from the stored steps. */
export function GenerationThumbnail({ location, steps }: GenerationThumbnailProps) {
  const { track, trackIndex } = location;
  const { colors } = useAppTheme();
  const restColor = applyOpacity(colors.secondaryText, REST_OPACITY);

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
          <G key={stepIndex}>
            <Path
              d={drawRectangle(stepIndex, BAR_HEIGHT, getBarHeight(step))}
              fill={step.on ? getTrackColor(trackIndex) : restColor}
            />
            {step.on !== getElement(track.steps, stepIndex).on && (
              <Path d={drawRectangle(stepIndex, 1, MARK_HEIGHT)} fill={colors.accent} />
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, minHeight: 12 } });
