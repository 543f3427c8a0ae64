import { createFakeServices } from '@/dev/fakes/fakeServices';
import { DENSEST_PROJECT_SPEC } from '@/dev/fixtures/densestProject';
import { TICKS_PER_QUARTER_NOTE } from '@/src/project/meter';
import { deleteTrack } from '@/src/project/trackEdits';
import {
  ALL_HITS,
  formatHits,
  listHitNotes,
  listHitTimesMs,
  openPlayer,
  playProject,
} from '@/test/playback';
import { formatEvents } from '@/test/sentEvents';

/** Returns a player whose `stallJavaScript` advances the core and defers its position updates. */
function openStallablePlayer(projectSpec) {
  const services = createFakeServices();
  const { onPositionUpdate } = services.transport;
  let deferredListeners = null;
  services.transport.onPositionUpdate = (listener) =>
    onPositionUpdate(() => (deferredListeners ? deferredListeners.push(listener) : listener()));

  function stallJavaScript(durationMs) {
    const listeners = [];
    deferredListeners = listeners;
    services.core.advanceTime(durationMs);
    deferredListeners = null;
    listeners.forEach((listener) => listener());
  }

  return { ...openPlayer(projectSpec, services), stallJavaScript };
}

describe('an edit', () => {
  it.each([
    [125, [125, 2125]],
    [130, [2125]],
  ])('at %i ms adds step 2 at %j', (timeMs, expectedTimesMs) => {
    const player = playProject({}, timeMs);

    player.stepEditor.setTrigger('track-1-0', 1, { on: true });
    player.advanceTime(3000);

    expect(listHitTimesMs(player.events)).toEqual(expectedTimesMs);
  });

  it('between Play and the first step reaches that step', () => {
    const player = playProject({}, 0);

    player.stepEditor.setTrigger('track-1-0', 0, { on: true });
    player.advanceTime(100);

    expect(listHitTimesMs(player.events)).toEqual([0]);
  });

  it('does not split a ratchet', () => {
    const player = playProject({ tracks: [{ steps: { 0: { on: true, ratchet: 4 } } }] }, 40);

    player.stepEditor.editStep('track-1-0', 0, (step) => (step.ratchet = 3));
    player.advanceTime(100);

    expect(listHitTimesMs(player.events)).toEqual([0, 31.25, 62.5, 93.75]);
  });

  it.each([
    ['mutes the track', (track) => (track.muted = true)],
    ['deletes the track', (track, project) => deleteTrack(project, track.id)],
    ['changes the note', (track) => Object.assign(track, { noteMode: 'fixed', note: 60 })],
    ['changes the channel', (track) => (track.channel = 1)],
    ['changes the mapping slot', (track) => (track.mappingSlot = 5)],
    ['changes the mapping', (_, project) => (project.activeMapping.slots[0].note = 60)],
  ])('that %s during a note releases the original pitch and channel', (_, edit) => {
    const player = playProject({ tracks: [{ hits: 'x' }, {}] }, 50);

    player.editProject((project) => edit(project.patterns[0].tracks[0], project));
    player.advanceTime(100);

    expect(formatEvents(player.events)).toEqual(['99 24 64', '89 24 00']);
  });
});

describe('a tempo change', () => {
  it('stretches the rest of the current step', () => {
    const player = playProject({ tracks: [{ hits: 'xxx' }] }, 100);

    player.setTempo(60);
    player.advanceTime(900);

    expect(listHitTimesMs(player.events)).toEqual([0, 150, 400]);
  });

  it('to 20 and back to 300 around a wrap repeats and misses no step', () => {
    const patterns = [{ stepCount: 3, tracks: [{ hits: 'x' }, { hits: '.x' }, { hits: '..x' }] }];
    const player = playProject({ tempo: 300, patterns }, 140);

    player.setTempo(20);
    player.advanceTime(300);
    player.setTempo(300);
    player.advanceTime(100);

    expect(formatHits(player.events)).toEqual([
      '36@0',
      '38@50',
      '42@100',
      '36@290',
      '38@480',
      '42@530',
    ]);
  });
});

describe('the buffer', () => {
  it.each([
    [20, 8],
    [120, 12],
    [300, 30],
  ])('at tempo %i covers %i quarter notes before Play', (tempo, quarterNoteCount) => {
    const services = createFakeServices();
    const replaceBuffer = jest.spyOn(services.dispatcher, 'replaceBuffer');

    openPlayer({ tempo }, services);

    expect(replaceBuffer.mock.lastCall[0].jumpRanges).toMatchObject([
      { startTick: 0, endTick: quarterNoteCount * TICKS_PER_QUARTER_NOTE },
    ]);
  });

  it.each([
    [3000, 0],
    [3005, 1],
    [7000, 2],
  ])('after %i ms has been refilled %i times', (durationMs, expectedCount) => {
    const player = playProject({}, 0);
    const replaceBuffer = jest.spyOn(player.services.dispatcher, 'replaceBuffer');

    player.advanceTime(durationMs);

    expect(replaceBuffer).toHaveBeenCalledTimes(expectedCount);
  });

  it('plays each step once across refills', () => {
    const { events } = playProject({ tracks: [{ hits: ALL_HITS }] }, 30_000);

    expect(listHitTimesMs(events)).toEqual(Array.from({ length: 240 }, (_, index) => index * 125));
  });

  it('is refilled inside a bar that is longer than itself', () => {
    const patterns = [{ clockDivider: '1/1', tracks: [{ hits: 'x........x' }] }];

    expect(listHitTimesMs(playProject({ patterns }, 20_000).events)).toEqual([0, 18_000]);
  });

  it('loses no step when the event cap shortens it', () => {
    expect(listHitNotes(playProject(DENSEST_PROJECT_SPEC, 1500).events)).toHaveLength(90 * 16 * 8);
  });
});

describe('a JavaScript stall', () => {
  it('of 3 s, just before a refill, loses no step', () => {
    const player = openStallablePlayer({ tracks: [{ hits: ALL_HITS }] });
    player.play();
    player.advanceTime(3000);

    player.stallJavaScript(3000);
    player.advanceTime(2000);

    expect(listHitTimesMs(player.events)).toEqual(
      Array.from({ length: 64 }, (_, index) => index * 125),
    );
  });

  it('that outlasts the buffer resumes on the grid', () => {
    const player = openStallablePlayer({ tracks: [{ hits: 'x' }] });
    player.play();

    player.stallJavaScript(9000);
    player.advanceTime(4000);

    expect(listHitTimesMs(player.events)).toEqual([0, 2000, 4000, 10_000, 12_000]);
  });

  it('does not delay a queued switch', () => {
    const player = openStallablePlayer({
      patterns: [{}, { stepCount: 12, tracks: [{ hits: 'x' }] }],
    });
    player.play();
    player.advanceTime(1000);
    player.selectSlot(2);

    player.stallJavaScript(2000);
    player.advanceTime(2500);

    expect(listHitTimesMs(player.events)).toEqual([2000, 3500, 5000]);
  });
});
