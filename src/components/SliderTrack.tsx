import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { getElement } from '@/src/project/getElement';
import { clampToRange, type NumberRange } from '@/src/project/limits';
import { TOUCH_TARGET, useAppTheme } from '@/src/theme/theme';

import { createAdjustableProps } from './adjustableProps';

const THUMB_SIZE = 28;
const RAIL_HEIGHT = 4;
/** The number of VoiceOver swipes that cross a long range. */
const MAX_ADJUSTMENT_COUNT = 25;

interface SliderThumb {
  label: string;
  value: number;
  /** The part of the slider's range that this thumb can reach. */
  bounds: NumberRange;
  onChange: (value: number) => void;
}

interface SliderTrackProps {
  range: NumberRange;
  /** One thumb, or two in ascending order. */
  thumbs: SliderThumb[];
  unit: string;
}

/** The rail, thumbs and gestures that `Slider` and `RangeSlider` share. Values are integers. */
export function SliderTrack({ range, thumbs, unit }: SliderTrackProps) {
  const { colors, shadows } = useAppTheme();
  const { haptics } = useControlEnvironment();
  const [{ width }, handleLayout] = useLayoutSize();
  const [draggedThumbIndex, setDraggedThumbIndex] = useState<number | null>(null);
  const span = range.max - range.min;
  const firstThumb = getElement(thumbs, 0);
  const lastThumb = getElement(thumbs, thumbs.length - 1);

  const getPercent = (value: number) => (100 * (value - range.min)) / span;
  const getValueAt = (x: number) =>
    range.min + (span * (x - THUMB_SIZE / 2)) / (width - THUMB_SIZE);

  function moveThumb(thumbIndex: number, x: number) {
    const thumb = getElement(thumbs, thumbIndex);
    const value = clampToRange(Math.round(getValueAt(x)), thumb.bounds);
    if (value === thumb.value) return;
    haptics.playSelection();
    thumb.onChange(value);
  }

  function startDrag(x: number) {
    const isNearerFirst = getValueAt(x) < (firstThumb.value + lastThumb.value) / 2;
    const thumbIndex = isNearerFirst ? 0 : thumbs.length - 1;
    setDraggedThumbIndex(thumbIndex);
    moveThumb(thumbIndex, x);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onStart(({ x }) => startDrag(x))
    .onUpdate(({ x }) => {
      if (draggedThumbIndex !== null) moveThumb(draggedThumbIndex, x);
    })
    .onFinalize(() => setDraggedThumbIndex(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart(({ x }) => startDrag(x));

  const fillStartPercent = thumbs.length > 1 ? getPercent(firstThumb.value) : 0;
  const fillEndPercent = getPercent(lastThumb.value);
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View style={styles.target} onLayout={handleLayout}>
        <View style={[styles.rail, { backgroundColor: colors.separator }]} />
        <View style={styles.thumbTravel}>
          <View
            style={[
              styles.fill,
              thumbs.length === 1 && styles.fillFromEdge,
              {
                left: `${fillStartPercent}%`,
                right: `${100 - fillEndPercent}%`,
                backgroundColor: colors.accent,
              },
            ]}
          />
          {thumbs.map(({ label, value, bounds, onChange }) => (
            <View
              key={label}
              {...createAdjustableProps({
                label,
                value,
                unit,
                range: bounds,
                increment: Math.ceil(span / MAX_ADJUSTMENT_COUNT),
                onChange,
              })}
              style={[
                styles.thumb,
                {
                  left: `${getPercent(value)}%`,
                  backgroundColor: colors.thumb,
                  boxShadow: shadows.thumb,
                },
              ]}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  rail: { height: RAIL_HEIGHT, borderRadius: RAIL_HEIGHT / 2 },
  thumbTravel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: THUMB_SIZE / 2,
    right: THUMB_SIZE / 2,
    justifyContent: 'center',
  },
  fill: { position: 'absolute', height: RAIL_HEIGHT, borderRadius: RAIL_HEIGHT / 2 },
  fillFromEdge: { marginLeft: -THUMB_SIZE / 2 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
  },
});
