import { buildProject } from '@/dev/fixtures/buildProject';
import { buildBinding, parseMessage } from '@/test/midiInput';

import { applyRemoteAction, bindControl, findPressedControl } from './remoteControl';

const CC_20 = { source: 'cc', channel: 1, number: 20 };

function createId() {
  return 'new';
}

describe('findPressedControl', () => {
  it.each([
    ['B0 14 01', CC_20],
    ['99 24 64', { source: 'note', channel: 10, number: 36 }],
  ])('identifies the control of %s', (bytes, expectedControl) => {
    expect(findPressedControl([], parseMessage(bytes))).toEqual(expectedControl);
  });

  it.each(['B0 14 00', '90 24 00', '80 24 40', 'A0 24 40', 'C0 01', 'D0 40', 'E0 00 7F'])(
    'ignores %s',
    (bytes) => {
      expect(findPressedControl([], parseMessage(bytes))).toBeNull();
    },
  );

  it('takes value 0 of a latching CC as a press', () => {
    const bindings = [buildBinding({ latching: true })];

    expect(findPressedControl(bindings, parseMessage('B0 14 00'))).toEqual(CC_20);
  });

  it('never takes the release of a note as a press', () => {
    const bindings = [buildBinding({ source: 'note', latching: true })];

    expect(findPressedControl(bindings, parseMessage('90 14 00'))).toBeNull();
  });
});

describe('bindControl', () => {
  it('replaces the binding of the target', () => {
    const project = buildProject({ remoteBindings: [buildBinding({ number: 7 })] });

    bindControl(project, CC_20, { action: 'muteTrack', target: 0 }, createId);

    expect(project.remoteBindings).toMatchObject([{ number: 20, target: 0 }]);
  });

  it('moves a bound control, with its latching setting', () => {
    const project = buildProject({ remoteBindings: [buildBinding({ latching: true })] });

    bindControl(project, CC_20, { action: 'selectPattern', target: 2 }, createId);

    expect(project.remoteBindings).toMatchObject([
      { action: 'selectPattern', target: 2, latching: true },
    ]);
  });

  it('keeps the binding of the other action with the same target number', () => {
    const project = buildProject({ remoteBindings: [buildBinding({ number: 7, target: 1 })] });

    bindControl(project, CC_20, { action: 'selectPattern', target: 1 }, createId);

    expect(project.remoteBindings).toMatchObject([{ number: 7 }, { number: 20 }]);
  });
});

describe('applyRemoteAction', () => {
  it.each([
    ['a missing track', { action: 'muteTrack', target: 5 }, 1],
    ['a track of a missing pattern', { action: 'muteTrack', target: 0 }, 2],
    ['slot 0', { action: 'selectPattern', target: 0 }, 1],
    ['slot 9', { action: 'selectPattern', target: 9 }, 1],
  ])('does nothing for %s', (_description, target, shownSlot) => {
    const project = buildProject();

    applyRemoteAction(project, target, shownSlot, createId);

    expect(project).toEqual(buildProject());
  });
});
