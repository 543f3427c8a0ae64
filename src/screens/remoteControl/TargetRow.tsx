import { Box } from '@/src/components/Box';
import { Row } from '@/src/components/list/Row';
import { TrackDot } from '@/src/components/steps/TrackDot';
import { Text } from '@/src/components/Text';
import { isSameTarget, type RemoteTarget } from '@/src/midi/remoteControl';
import type { RemoteBinding } from '@/src/project/projectSchema';
import { useRemoteStore } from '@/src/stores/projectHooks';

import { BindingOptions } from './BindingOptions';
import { BindingPill, LearnPill, ListeningPill } from './targetPills';
import type { TargetDescription } from './targetText';

/** Fits a subtitle, so that the list does not move when one appears. */
const MIN_ROW_HEIGHT = 53;

const NO_INPUT_REASON = 'Connect a controller and choose it as the input first.';

interface TargetRowProps {
  target: RemoteTarget;
  description: TargetDescription;
  binding: RemoteBinding | undefined;
  hasInput: boolean;
  isExpanded: boolean;
  onExpandedBindingChange: (bindingId: string | null) => void;
}

function TrackNumber({ trackIndex, isPresent }: { trackIndex: number; isPresent: boolean }) {
  return (
    <Box flexDirection="row" alignItems="center" gap="s">
      <Box opacity={isPresent ? 1 : 0.35}>
        <TrackDot trackIndex={trackIndex} />
      </Box>
      <Box minWidth={20}>
        <Text variant="subhead" color="secondaryText" textAlign="center" isTabular>
          {trackIndex + 1}
        </Text>
      </Box>
    </Box>
  );
}

export function TargetRow(props: TargetRowProps) {
  const { target, description, binding, hasInput, isExpanded, onExpandedBindingChange } = props;
  const { title, accessibleName, isPresent, status } = description;
  const setLearningTarget = useRemoteStore((state) => state.setLearningTarget);
  const isListening = useRemoteStore(
    ({ learningTarget }) => learningTarget !== null && isSameTarget(learningTarget, target),
  );
  const learnDisabledReason = hasInput ? undefined : NO_INPUT_REASON;

  function startListening() {
    onExpandedBindingChange(null);
    setLearningTarget(target);
  }

  function renderPill() {
    if (isListening) {
      return <ListeningPill targetName={accessibleName} onPress={() => setLearningTarget(null)} />;
    }
    if (binding === undefined) {
      return (
        <LearnPill
          targetName={accessibleName}
          disabledReason={learnDisabledReason}
          onPress={startListening}
        />
      );
    }
    return (
      <BindingPill
        targetName={accessibleName}
        binding={binding}
        isExpanded={isExpanded}
        onPress={() => onExpandedBindingChange(isExpanded ? null : binding.id)}
      />
    );
  }

  return (
    <Box backgroundColor={isListening ? 'accentTint' : 'transparent'}>
      <Box minHeight={MIN_ROW_HEIGHT} justifyContent="center">
        <Row
          leading={
            target.action === 'muteTrack' && (
              <TrackNumber trackIndex={target.target} isPresent={isPresent} />
            )
          }
          title={title}
          titleColor={isPresent ? 'text' : 'secondaryText'}
          subtitle={isListening ? 'Press a pad or button' : status}
          accessory={renderPill()}
        />
      </Box>
      {isExpanded && binding && (
        <BindingOptions
          binding={binding}
          reassignDisabledReason={learnDisabledReason}
          onReassign={startListening}
        />
      )}
    </Box>
  );
}
