import { createSeededRandomSource } from '@/dev/fakes/fakeDevice';
import { GENERAL_MIDI_KIT } from '@/src/mapping/bundledMappings';

import { createProject } from './defaults';
import { parseProject } from './parseProject';

describe('a new project', () => {
  const project = createProject({
    name: 'New',
    mappingPreset: GENERAL_MIDI_KIT,
    createdAt: '2027-01-01T00:00:00.000Z',
    seed: 7,
    createId: createSeededRandomSource(1).createId,
  });

  it('has tempo 120, the internal clock and the compact layout', () => {
    expect(project).toMatchObject({ tempo: 120, clockSource: 'internal', layout: 'compact' });
  });

  it('has one straight pattern of 16 sixteenths in 4/4', () => {
    expect(project.patterns).toMatchObject([
      { slot: 1, stepCount: 16, tsNum: 4, tsDen: 4, clockDivider: '1/16', swing: 50 },
    ]);
  });

  it('has one track, on the first mapping slot and channel 10', () => {
    expect(project.patterns[0].tracks).toMatchObject([
      { name: 'Kick', noteMode: 'mapping', mappingSlot: 0, channel: 10, length: 16, muted: false },
    ]);
  });

  it('stores 32 steps that are off, with velocity 100 and no locks', () => {
    const step = {
      on: false,
      velocity: 100,
      probability: 100,
      condition: 'always',
      ratchet: 1,
      ccLocks: [],
    };

    expect(project.patterns[0].tracks[0].steps).toMatchObject(Array(32).fill(step));
  });

  it('is unchanged by serializing and parsing', () => {
    expect(parseProject(JSON.stringify(project))).toEqual({ success: true, project });
  });
});
