import { Box } from '@/src/components/Box';
import { GlassButton } from '@/src/components/GlassButton';
import { PlayButton } from '@/src/screens/shared/PlayButton';

import { useInstantSwitchAction, useLayoutAction } from '../actions';

import { FillButton } from './FillButton';
import { TempoControl } from './TempoControl';

export function Transport() {
  const layoutAction = useLayoutAction();
  const instantSwitchAction = useInstantSwitchAction();
  return (
    <Box height={74} flexDirection="row" alignItems="center" paddingHorizontal="l">
      <Box flex={1} flexDirection="row" alignItems="center" gap="s">
        <GlassButton
          label={layoutAction.label}
          icon={layoutAction.icon}
          onPress={layoutAction.onSelect}
        />
        <TempoControl size="large" />
      </Box>
      <PlayButton size={62} />
      <Box flex={1} flexDirection="row" justifyContent="flex-end" gap="s">
        <FillButton width={64} />
        <GlassButton
          role="switch"
          label={instantSwitchAction.label}
          icon={instantSwitchAction.icon}
          iconColor="secondaryText"
          aria-checked={instantSwitchAction.isChecked}
          isActive={instantSwitchAction.isChecked}
          onPress={instantSwitchAction.onSelect}
        />
      </Box>
    </Box>
  );
}
