import Animated from 'react-native-reanimated';

import { Box } from '@/src/components/Box';
import { Button } from '@/src/components/Button';
import { SwitchRow } from '@/src/components/list/controlRows';
import { useEntranceStyle } from '@/src/hooks/useEntranceStyle';
import { clearBinding, setLatching } from '@/src/midi/remoteControl';
import type { RemoteBinding } from '@/src/project/projectSchema';
import { useProjectStore } from '@/src/stores/projectHooks';

interface BindingOptionsProps {
  binding: RemoteBinding;
  reassignDisabledReason: string | undefined;
  onReassign: () => void;
}

export function BindingOptions({
  binding,
  reassignDisabledReason,
  onReassign,
}: BindingOptionsProps) {
  const editProject = useProjectStore((state) => state.editProject);
  const entrance = useEntranceStyle({ initialOffsetY: -8 });
  return (
    <Animated.View style={entrance}>
      <Box
        margin="l"
        marginTop="none"
        paddingVertical="xs"
        borderRadius="card"
        backgroundColor="groupedBackground"
      >
        {binding.source === 'cc' && (
          <SwitchRow
            label="Latching button"
            subtitle="For a button that sends 127 on one press and 0 on the next"
            value={binding.latching}
            onChange={(isLatching) =>
              editProject((draft) => setLatching(draft, binding, isLatching))
            }
          />
        )}
        <Box flexDirection="row" gap="s" paddingHorizontal="l" paddingVertical="s">
          <Button
            label="Reassign"
            variant="tinted"
            isFlexible
            disabledReason={reassignDisabledReason}
            onPress={onReassign}
          />
          <Button
            label="Clear"
            variant="destructive"
            isFlexible
            onPress={() => editProject((draft) => clearBinding(draft, binding))}
          />
        </Box>
      </Box>
    </Animated.View>
  );
}
