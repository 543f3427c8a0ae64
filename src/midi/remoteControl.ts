import type { IdFactory } from '@/src/project/defaults';
import { RANGES } from '@/src/project/limits';
import { getPattern } from '@/src/project/lookup';
import { CONTROL_CHANGE, getChannel, getMessageType, NOTE_ON } from '@/src/project/midiStatus';
import { selectSlot } from '@/src/project/patternEdits';
import type { Project, RemoteBinding } from '@/src/project/projectSchema';
import type { MidiMessage } from '@/src/services/midi';

/** The pad, key or button of a controller. */
export type RemoteControl = Pick<RemoteBinding, 'source' | 'channel' | 'number'>;
export type RemoteTarget = Pick<RemoteBinding, 'action' | 'target'>;

function identifyControl({ status, data1 }: MidiMessage): RemoteControl | null {
  const messageType = getMessageType(status);
  if (messageType !== NOTE_ON && messageType !== CONTROL_CHANGE) return null;
  const source = messageType === NOTE_ON ? 'note' : 'cc';
  return { source, channel: getChannel(status), number: data1 };
}

function isSameControl(left: RemoteControl, right: RemoteControl): boolean {
  return (
    left.source === right.source && left.channel === right.channel && left.number === right.number
  );
}

export function isSameTarget(left: RemoteTarget, right: RemoteTarget): boolean {
  return left.action === right.action && left.target === right.target;
}

/** Returns the control that `message` presses, or `null` for a release or any other message. */
export function findPressedControl(message: MidiMessage): RemoteControl | null {
  return message.data2 > 0 ? identifyControl(message) : null;
}

export function findFiredBinding(
  bindings: readonly RemoteBinding[],
  message: MidiMessage,
): RemoteBinding | undefined {
  const control = identifyControl(message);
  if (control === null) return undefined;
  return bindings.find(
    (binding) =>
      isSameControl(binding, control) &&
      (message.data2 > 0 || (binding.latching && binding.source === 'cc')),
  );
}

export function clearBinding(project: Project, target: RemoteTarget): void {
  project.remoteBindings = project.remoteBindings.filter(
    (binding) => !isSameTarget(binding, target),
  );
}

/** Binds `control` to `target`, replacing the earlier binding of either. */
export function bindControl(
  project: Project,
  control: RemoteControl,
  target: RemoteTarget,
  createId: IdFactory,
): void {
  const movedBinding = project.remoteBindings.find((binding) => isSameControl(binding, control));
  clearBinding(project, target);
  project.remoteBindings = [
    ...project.remoteBindings.filter((binding) => binding !== movedBinding),
    { id: createId(), ...control, ...target, latching: movedBinding?.latching ?? false },
  ];
}

/** Performs the action. A mute applies to `shownSlot`, and a missing target does nothing. */
export function applyRemoteAction(
  project: Project,
  { action, target }: RemoteTarget,
  shownSlot: number,
  createId: IdFactory,
): void {
  if (action === 'selectPattern') {
    if (target >= RANGES.slot.min && target <= RANGES.slot.max)
      selectSlot(project, target, createId);
    return;
  }
  const track = getPattern(project, shownSlot).tracks[target];
  if (track !== undefined) track.muted = !track.muted;
}
