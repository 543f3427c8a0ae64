import { Box } from '@/src/components/Box';
import { Icon } from '@/src/components/Icon';
import type { IconName } from '@/src/components/iconTable';
import { Pill } from '@/src/components/Pill';
import { TrackDot } from '@/src/components/steps/TrackDot';
import { Text } from '@/src/components/Text';
import { Touchable, type TouchableProps } from '@/src/components/Touchable';
import type { TrackLocation } from '@/src/project/lookup';
import type { Track } from '@/src/project/trackSchema';
import { formatCount } from '@/src/screens/shared/textFormat';
import { useTrackLockProps } from '@/src/screens/shared/useTrackLockProps';
import { TOUCH_TARGET } from '@/src/theme/theme';

interface IconPillProps extends TouchableProps {
  /** The accessibility label. */
  label: string;
  icon: IconName;
  isSelected?: boolean;
}

function IconPill({ label, icon, isSelected = false, ...props }: IconPillProps) {
  return (
    <Touchable aria-label={label} {...props}>
      <Box
        width={TOUCH_TARGET}
        height={36}
        marginVertical="xs"
        alignItems="center"
        justifyContent="center"
        borderRadius="pill"
        backgroundColor={isSelected ? 'accent' : 'control'}
      >
        <Icon name={icon} size={18} color={isSelected ? 'onAccent' : 'text'} />
      </Box>
    </Touchable>
  );
}

function describeProtection(track: Track, isPinMode: boolean): string | undefined {
  if (isPinMode) return 'Tap steps to pin';
  if (track.randomLocked) return 'Locked';
  const pinCount = track.steps.slice(0, track.length).filter((step) => step.pinned).length;
  return pinCount > 0 ? `${formatCount(pinCount, 'step')} pinned` : undefined;
}

interface PanelHeaderProps {
  location: TrackLocation;
  isPinMode: boolean;
  onPinModeChange: (isPinMode: boolean) => void;
  /** Adds a close button, and shortens the pin button to leave room for the track's name. */
  onClose?: () => void;
}

export function PanelHeader({ location, isPinMode, onPinModeChange, onClose }: PanelHeaderProps) {
  const { track, trackIndex } = location;
  const lockProps = useTrackLockProps(track);
  const subtitle = describeProtection(track, isPinMode);
  return (
    <Box flexDirection="row" alignItems="center" gap="s">
      <TrackDot trackIndex={trackIndex} />
      <Box flex={1}>
        <Text variant="headline" role="heading" numberOfLines={1}>
          {track.name}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={isPinMode ? 'accent' : 'secondaryText'} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Box>
      <Box flexDirection="row" gap={onClose ? 'xs' : 's'}>
        <Pill
          role="switch"
          aria-checked={isPinMode}
          aria-label="Pin steps"
          label={onClose ? 'Pin' : 'Pin steps'}
          icon="pin"
          isSelected={isPinMode}
          onPress={() => onPinModeChange(!isPinMode)}
        />
        <IconPill isSelected={track.randomLocked} {...lockProps} />
        {onClose && <IconPill label="Close mutation panel" icon="close" onPress={onClose} />}
      </Box>
    </Box>
  );
}
