import type { IdFactory } from '@/src/project/defaults';
import { listRangeValues, MAX_TRACK_COUNT, RANGES } from '@/src/project/limits';
import { findPattern } from '@/src/project/lookup';
import { CONTROL_CHANGE, getChannel, getMessageType, NOTE_ON } from '@/src/project/midiStatus';
import type { RemoteAction } from '@/src/project/options';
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

/** Returns every target of `action`: the one-based slots, or the zero-based track indexes. */
export function listTargets(action: RemoteAction): RemoteTarget[] {
  const range = action === 'selectPattern' ? RANGES.slot : { min: 0, max: MAX_TRACK_COUNT - 1 };
  return listRangeValues(range).map((target) => ({ action, target }));
}

export function findControlBinding(
  bindings: readonly RemoteBinding[],
  control: RemoteControl,
): RemoteBinding | undefined {
  return bindings.find((binding) => isSameControl(binding, control));
}

export function findTargetBinding(
  bindings: readonly RemoteBinding[],
  target: RemoteTarget,
): RemoteBinding | undefined {
  return bindings.find((binding) => isSameTarget(binding, target));
}

/**
 * Returns the control that `message` presses, or `null` for a release or any other message.
 * Value 0 is a press only for a CC that `bindings` marks as latching.
 */
export function findPressedControl(
  bindings: readonly RemoteBinding[],
  message: MidiMessage,
): RemoteControl | null {
  const control = identifyControl(message);
  if (control === null || message.data2 > 0) return control;
  const isLatching = control.source === 'cc' && findControlBinding(bindings, control)?.latching;
  return isLatching ? control : null;
}

export function setLatching(project: Project, target: RemoteTarget, isLatching: boolean): void {
  const binding = findTargetBinding(project.remoteBindings, target);
  if (binding !== undefined) binding.latching = isLatching;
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
  const movedBinding = findControlBinding(project.remoteBindings, control);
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
    const isSlot = target >= RANGES.slot.min && target <= RANGES.slot.max;
    if (isSlot) selectSlot(project, target, createId);
    return;
  }
  const track = findPattern(project, shownSlot)?.tracks[target];
  if (track !== undefined) track.muted = !track.muted;
}
