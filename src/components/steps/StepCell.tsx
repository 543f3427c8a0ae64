import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RANGES } from '@/src/project/limits';
import type { Step } from '@/src/project/trackSchema';
import { useAppTheme } from '@/src/theme/theme';
import { applyOpacity } from '@/src/theme/trackColors';

/** Keeps the softest hit visible. */
const MIN_FILL_PERCENT = 14;
const UNFILLED_OPACITY = 0.38;

interface StepCellProps {
  step: Step;
  trackColor: string;
  /** The step's beat, which shades an empty cell. */
  beatIndex: number;
  radius: number;
  isOnCard?: boolean;
  /** Marks to draw on top, such as a `LockDot`. */
  children?: ReactNode;
}

/** Returns whether `step` has a lock that neither the fill height nor the splits show. */
function hasUndrawnLocks(step: Step): boolean {
  return step.probability < 100 || step.condition !== 'always' || step.ccLocks.length > 0;
}

export function LockDot({ step }: { step: Step }) {
  const { colors } = useAppTheme();
  if (!hasUndrawnLocks(step)) return null;
  return (
    <View style={[styles.dot, { backgroundColor: step.on ? colors.text : colors.secondaryText }]} />
  );
}

/** Fills its parent with one step: fill height is velocity, and vertical splits are ratchets. */
export function StepCell({
  step,
  trackColor,
  beatIndex,
  radius,
  isOnCard,
  children,
}: StepCellProps) {
  const { colors } = useAppTheme();
  const oddBeatColor = isOnCard ? colors.oddBeatCellOnCard : colors.oddBeatCell;
  const emptyColor = beatIndex % 2 === 0 ? colors.evenBeatCell : oddBeatColor;
  const backgroundColor = step.on ? applyOpacity(trackColor, UNFILLED_OPACITY) : emptyColor;
  const fillPercent = Math.max(MIN_FILL_PERCENT, (100 * step.velocity) / RANGES.velocity.max);
  return (
    <View style={[styles.cell, { borderRadius: radius, backgroundColor }]}>
      {step.on && (
        <View style={[styles.fill, { height: `${fillPercent}%` }]}>
          {Array.from({ length: step.ratchet }, (_, hitIndex) => (
            <View key={hitIndex} style={[styles.hit, { backgroundColor: trackColor }]} />
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  fill: { position: 'absolute', left: 0, right: 0, bottom: 0, flexDirection: 'row', gap: 1 },
  hit: { flex: 1 },
  dot: { position: 'absolute', top: 4, width: 4, height: 4, borderRadius: 2 },
});
