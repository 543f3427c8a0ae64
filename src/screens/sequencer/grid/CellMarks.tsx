import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { LockDot } from '@/src/components/steps/StepCell';
import { RANGES } from '@/src/project/limits';
import type { Step } from '@/src/project/trackSchema';
import type { ColorName } from '@/src/theme/colors';
import { useAppTheme } from '@/src/theme/theme';

import { findLockCaption, type CellContent } from './cellContent';
import { GridText } from './GridText';

interface MarksProps extends CellContent {
  trackColor: string;
}

function isFilledTo(step: Step, heightFraction: number): boolean {
  return step.on && step.velocity / RANGES.velocity.max >= heightFraction;
}

/** Returns the color that is legible at `heightFraction` of the cell, on or above its fill. */
function getMarkColor(step: Step, heightFraction: number): ColorName {
  if (!step.on) return 'secondaryText';
  return isFilledTo(step, heightFraction) ? 'onTrack' : 'text';
}

/** A plus on an added hit, or a dash in place of a removed one. */
function ChangeMark({ step, trackColor, heightFraction }: MarksProps & { heightFraction: number }) {
  const { colors } = useAppTheme();
  const backgroundColor = step.on ? colors[getMarkColor(step, heightFraction)] : trackColor;
  return (
    <View style={[styles.changeMark, { bottom: `${100 * heightFraction}%` }]}>
      <View style={[styles.horizontalBar, { backgroundColor }]} />
      {step.on && <View style={[styles.verticalBar, { backgroundColor }]} />}
    </View>
  );
}

/** From top to bottom: the lock dot, the plus or dash, and the pin. */
export function CompactMarks(props: MarksProps) {
  const { step, change } = props;
  return (
    <>
      <LockDot step={step} />
      {change !== null && <ChangeMark {...props} heightFraction={0.5} />}
      {step.pinned && (
        <View style={styles.bottomPin}>
          <Icon name="pin" size={11} color={getMarkColor(step, 0.2)} />
        </View>
      )}
    </>
  );
}

/** A caption names the pitch or else a lock. Beside a pitch, locks get the dot. */
export function ComfortMarks(props: MarksProps) {
  const { step, change, noteName, trackColor } = props;
  const caption = noteName ?? findLockCaption(step);
  // The background keeps a ratchet's splits out of the caption. On a low fill it would hide them.
  const hasBackground = isFilledTo(step, 0.5);
  return (
    <>
      {noteName !== null && <LockDot step={step} />}
      {change !== null && <ChangeMark {...props} heightFraction={0.56} />}
      {step.pinned && (
        <View style={styles.cornerPin}>
          <Icon name="pin" size={13} color={getMarkColor(step, 0.72)} />
        </View>
      )}
      {caption !== null && (
        <GridText
          variant="captionStrong"
          color={getMarkColor(step, 0.25)}
          style={[styles.caption, hasBackground && { backgroundColor: trackColor }]}
        >
          {caption}
        </GridText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  changeMark: { position: 'absolute', width: 8, height: 8, marginBottom: -4 },
  horizontalBar: { position: 'absolute', top: 3, width: 8, height: 2, borderRadius: 1 },
  verticalBar: { position: 'absolute', left: 3, width: 2, height: 8, borderRadius: 1 },
  bottomPin: { position: 'absolute', bottom: 2 },
  cornerPin: { position: 'absolute', top: 3, right: 2 },
  caption: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingBottom: 3,
    textAlign: 'center',
  },
});
