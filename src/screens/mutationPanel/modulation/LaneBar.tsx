import { StyleSheet, View } from 'react-native';

import { createAdjustableProps } from '@/src/components/adjustableProps';
import { Text } from '@/src/components/Text';
import type { Step } from '@/src/project/trackSchema';
import { useAppTheme } from '@/src/theme/theme';

import { getBarPercent } from './chartGeometry';
import { findBarValue, type Lane } from './lanes';

/** The number of VoiceOver swipes that cross a long range. */
const MAX_ADJUSTMENT_COUNT = 25;

/** Longer values, such as "always", do not fit a bar. */
const MAX_CAPTION_LENGTH = 3;

/** A lower bar has its caption at the top of the column, clear of a nearby baseline mark. */
const MIN_PERCENT_FOR_INNER_CAPTION = 25;

function BarCaption({ text, barPercent }: { text: string; barPercent: number }) {
  if (text.length > MAX_CAPTION_LENGTH) return null;
  const isInside = barPercent >= MIN_PERCENT_FOR_INNER_CAPTION;
  return (
    <Text
      variant="captionStrong"
      color={isInside ? 'onTrack' : 'secondaryText'}
      allowFontScaling={false}
      style={[styles.caption, isInside ? { bottom: 1 } : { top: 3 }]}
    >
      {text}
    </Text>
  );
}

interface LaneBarProps {
  lane: Lane;
  step: Step;
  baselineStep: Step;
  stepIndex: number;
  beatIndex: number;
  trackColor: string;
  hasCaption: boolean;
  onChange: (value: number) => void;
}

/** One step of the lane chart. For VoiceOver, each editable step is an adjustable element. */
export function LaneBar(props: LaneBarProps) {
  const { lane, step, baselineStep, stepIndex, beatIndex, trackColor, hasCaption, onChange } =
    props;
  const { colors } = useAppTheme();
  const { range } = lane;
  const value = findBarValue(lane, step);
  const baselineValue = lane.getValue(baselineStep);
  const backgroundColor = beatIndex % 2 === 0 ? colors.evenBeatCell : colors.oddBeatCellOnCard;
  const accessibilityProps = lane.isEditable(step) && {
    ...createAdjustableProps({
      label: `${lane.label}, step ${stepIndex + 1}`,
      value: value ?? range.min,
      unit: '',
      range,
      increment: Math.ceil((range.max - range.min) / MAX_ADJUSTMENT_COUNT),
      onChange,
    }),
    'aria-valuetext': lane.formatValue(step),
  };

  if (value === undefined) {
    return <View style={[styles.column, { backgroundColor }]} {...accessibilityProps} />;
  }
  const barPercent = getBarPercent(value, range);
  return (
    <View style={[styles.column, { backgroundColor }]} {...accessibilityProps}>
      <View style={[styles.bar, { height: `${barPercent}%`, backgroundColor: trackColor }]} />
      {baselineValue !== undefined && baselineValue !== value && (
        <View
          testID="baseline-mark"
          style={[
            styles.baselineMark,
            { bottom: `${getBarPercent(baselineValue, range)}%`, backgroundColor: colors.text },
          ]}
        />
      )}
      {hasCaption && <BarCaption text={lane.formatValue(step)} barPercent={barPercent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, borderRadius: 4, overflow: 'hidden' },
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, minHeight: 2, borderRadius: 3 },
  baselineMark: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    marginBottom: -1,
    opacity: 0.75,
  },
  caption: { position: 'absolute', left: -4, right: -4, fontSize: 9, textAlign: 'center' },
});
