import { buildProject } from '@/dev/fixtures/buildProject';

import { buildBinding } from '../midiInput';

import { createHostWithProject, createSimulatedHost } from './simulatedHost';

const DAMAGED_STATE = '{"version":1,"patterns":[';

function playBeats(host, beatCount) {
  host.start();
  host.renderBeats(beatCount);
  return host.listHits();
}

it('plays the state taken right after an edit in a new instance with no view', () => {
  const original = createSimulatedHost(null);
  const { projectStore, stepEditor } = original.getProjectStores();
  stepEditor.setTrigger(projectStore.getState().project.patterns[0].tracks[0].id, 4, { on: true });

  const restored = createSimulatedHost(original.hostDocument.readState());

  expect(playBeats(restored, 4)).toEqual([[36, 500]]);
});

it('plays a state that the host restores during playback', () => {
  const host = createHostWithProject({ tracks: [{ hits: 'x' }] });
  playBeats(host, 1);

  host.hostDocument.restoreState(
    JSON.stringify(buildProject({ tracks: [{ hits: 'x.......x', mappingSlot: 1 }] })),
  );
  host.renderBeats(2);

  expect(host.listHits()).toEqual([
    [36, 0],
    [38, 1000],
  ]);
});

it('rolls the same probabilities on every run', () => {
  const steps = Array.from({ length: 16 }, () => ({ on: true, probability: 50 }));
  const host = createHostWithProject({ tracks: [{ steps }] });
  const firstRunHits = playBeats(host, 8);
  host.transport.beat = 0;

  expect(playBeats(host, 8)).toEqual([...firstRunHits, ...firstRunHits]);
});

it('fires remote bindings from the host’s MIDI', () => {
  const remoteBindings = [buildBinding()];
  const host = createHostWithProject({ tracks: [{ hits: 'x...x' }], remoteBindings });
  playBeats(host, 0.5);

  host.sendInput({ status: 0xb0, data1: 20, data2: 127 });
  host.renderBeats(2);

  expect(host.listHits()).toEqual([[36, 0]]);
});

it('hands a damaged state back to the host unchanged', () => {
  const host = createSimulatedHost(DAMAGED_STATE);

  playBeats(host, 4);

  expect(host.hostDocument.readState()).toBe(DAMAGED_STATE);
});

it('ignores a late edit of the project that a restored state replaced', () => {
  const host = createHostWithProject({});
  const { stepEditor } = host.getProjectStores();
  host.hostDocument.restoreState(DAMAGED_STATE);

  stepEditor.setTrigger('track-1-0', 0, { on: true });

  expect(host.hostDocument.readState()).toBe(DAMAGED_STATE);
});

it('falls silent when the host restores a damaged state', () => {
  const host = createHostWithProject({ tracks: [{ hits: 'x...x' }] });
  playBeats(host, 0.5);

  host.hostDocument.restoreState(DAMAGED_STATE);
  host.renderBeats(2);

  expect(host.listHits()).toEqual([[36, 0]]);
});

it('keeps the playback of two instances separate', () => {
  const first = createHostWithProject({ tracks: [{ hits: 'x' }] });
  const second = createHostWithProject({ tracks: [{ hits: 'x' }] });

  first.getProjectStores().stepEditor.setTrigger('track-1-0', 4, { on: true });

  expect([playBeats(first, 2), playBeats(second, 2)]).toEqual([
    [
      [36, 0],
      [36, 500],
    ],
    [[36, 0]],
  ]);
});
