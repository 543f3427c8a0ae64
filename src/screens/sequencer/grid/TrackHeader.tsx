import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { TOUCH_TARGET } from '@/src/theme/theme';

import { useGrid } from './gridContext';
import { MuteButton } from './MuteButton';
import { TrackName, type TrackNameProps } from './TrackName';

interface TrackHeaderProps extends TrackNameProps {
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

export function TrackHeader({ isExpanded, onToggleExpanded, ...nameProps }: TrackHeaderProps) {
  const { track, trackIndex, isStacked } = nameProps;
  const { metrics } = useGrid();
  return (
    <View style={[styles.header, isStacked ? styles.stacked : { width: metrics.headerWidth }]}>
      <MuteButton track={track} trackIndex={trackIndex} />
      <TrackName {...nameProps} />
      {track.noteMode === 'scale' && (
        <Touchable
          aria-label={`${isExpanded ? 'Hide' : 'Show'} pitches of ${track.name}`}
          onPress={onToggleExpanded}
          style={[styles.disclosure, isStacked && styles.wideDisclosure]}
        >
          <Icon name={isExpanded ? 'collapse' : 'expand'} size={18} color="secondaryText" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  stacked: { height: TOUCH_TARGET },
  disclosure: { width: 24, alignItems: 'center', justifyContent: 'center' },
  wideDisclosure: { width: TOUCH_TARGET },
});
