import { buildProject, buildSong } from '@/dev/fixtures/buildProject';
import { openProject } from '@/dev/fixtures/openProject';
import { buildBinding, receiveMessages } from '@/test/midiInput';
import { getNoteOnTimesMs, recordEvents } from '@/test/sentEvents';

const PRESS = 'B0 14 7F';
const RELEASE = 'B0 14 00';
const SELECT_SLOT_2 = { action: 'selectPattern', target: 2 };

function openWithBinding(bindingFields = {}, spec = {}) {
  const stores = openProject(
    buildProject({ remoteBindings: [buildBinding(bindingFields)], ...spec }),
  );
  return { ...stores, getProject: () => stores.projectStore.getState().project };
}

describe('a mute binding', () => {
  it.each([
    ['127 then 0', 1, {}, [PRESS, RELEASE]],
    ['127 twice', 2, {}, [PRESS, PRESS]],
    ['127 then 0 from a latching button', 2, { latching: true }, [PRESS, RELEASE]],
    ['a note-on and its note-off', 1, { source: 'note' }, ['90 14 64', '80 14 40']],
    ['a note-on and velocity 0', 1, { source: 'note' }, ['90 14 64', '90 14 00']],
    ['another channel', 0, {}, ['B1 14 7F']],
    ['another CC', 0, {}, ['B0 15 7F']],
    ['a note with the number of the CC', 0, {}, ['90 14 7F']],
  ])('answers %s with %d toggles', (_description, expectedCount, bindingFields, messages) => {
    const { services, projectStore } = openWithBinding(bindingFields);

    receiveMessages(services, ...messages);

    expect(projectStore.getState().editCount).toBe(expectedCount);
  });

  it('silences the track until the next press', () => {
    const { services, playbackStore } = openWithBinding({}, { tracks: [{ hits: 'xxxx' }] });
    const events = recordEvents(services.core);
    playbackStore.getState().play();

    services.core.advanceTime(60);
    receiveMessages(services, PRESS, RELEASE);
    services.core.advanceTime(250);
    receiveMessages(services, PRESS, RELEASE);
    services.core.advanceTime(250);

    expect(getNoteOnTimesMs(events)).toEqual([0, 375]);
  });

  it('applies to the playing pattern while another is queued', () => {
    const { services, playbackStore, projectStore, getProject } = openWithBinding(
      {},
      { patterns: [{}, {}] },
    );
    playbackStore.getState().play();
    services.core.advanceTime(500);
    projectStore.getState().editProject((draft) => (draft.activeSlot = 2));

    receiveMessages(services, PRESS);

    expect(getProject().patterns).toMatchObject([
      { tracks: [{ muted: true }] },
      { tracks: [{ muted: false }] },
    ]);
  });

  it('stops answering once the project is closed', () => {
    const { services, projectStore, dispose } = openWithBinding();
    dispose();

    receiveMessages(services, PRESS);

    expect(projectStore.getState().editCount).toBe(0);
  });
});

describe('a pattern binding', () => {
  it.each([
    [false, 2000],
    [true, 625],
  ])('with instantSwitch %s switches at %d ms', (instantSwitch, expectedTimeMs) => {
    const patterns = [
      { tracks: [{ hits: 'x' }] },
      { tracks: [{ mappingSlot: 1, length: 1, hits: 'x' }] },
    ];
    const { services, playbackStore } = openWithBinding(SELECT_SLOT_2, { instantSwitch, patterns });
    const events = recordEvents(services.core);
    playbackStore.getState().play();
    services.core.advanceTime(560);

    receiveMessages(services, PRESS);
    services.core.advanceTime(1500);

    expect(getNoteOnTimesMs(events)[1]).toBe(expectedTimeMs);
  });

  it('creates the pattern of an empty slot', () => {
    const { services, getProject } = openWithBinding(SELECT_SLOT_2);

    receiveMessages(services, PRESS);

    expect(getProject()).toMatchObject({ activeSlot: 2, patterns: [{ slot: 1 }, { slot: 2 }] });
  });

  it('turns song mode off', () => {
    const { services, getProject } = openWithBinding(SELECT_SLOT_2, { song: buildSong([[1, 1]]) });

    receiveMessages(services, PRESS);

    expect(getProject().song.enabled).toBe(false);
  });
});

describe('learning', () => {
  it('fires neither the old nor the new binding of the learned message', () => {
    const { services, remoteStore, getProject } = openWithBinding();
    remoteStore.getState().setLearningTarget(SELECT_SLOT_2);

    receiveMessages(services, PRESS, RELEASE);

    expect(getProject()).toMatchObject({
      activeSlot: 1,
      patterns: [{ tracks: [{ muted: false }] }],
    });
  });

  it('fires the learned binding on the next press', () => {
    const { services, remoteStore, getProject } = openWithBinding();
    remoteStore.getState().setLearningTarget(SELECT_SLOT_2);

    receiveMessages(services, PRESS, RELEASE, PRESS);

    expect(getProject().activeSlot).toBe(2);
  });

  it('keeps listening through releases and other message types', () => {
    const { services, remoteStore } = openWithBinding();
    remoteStore.getState().setLearningTarget(SELECT_SLOT_2);

    receiveMessages(services, RELEASE, '80 24 40', 'E0 00 7F');

    expect(remoteStore.getState().learningTarget).toEqual(SELECT_SLOT_2);
  });

  it('moves a latching button whose next press sends 0', () => {
    const { services, remoteStore, getProject } = openWithBinding({ latching: true });
    remoteStore.getState().setLearningTarget(SELECT_SLOT_2);

    receiveMessages(services, 'B0 14 00');

    expect(getProject().remoteBindings).toMatchObject([SELECT_SLOT_2]);
  });
});
