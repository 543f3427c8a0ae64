import { buildProject, buildTrack } from '@/dev/fixtures/buildProject';
import { GENERAL_MIDI_KIT } from '@/src/mapping/bundledMappings';

import { addTrack, deleteTrack, setNoteSource } from './trackEdits';

describe('addTrack', () => {
  function addTrackToProject(projectSpec) {
    const project = buildProject(projectSpec);
    addTrack(project, 1, () => 'new');
    return project.patterns[0].tracks.at(-1);
  }

  it('takes the first unused mapping slot and its label', () => {
    const track = addTrackToProject({ tracks: [{ mappingSlot: 0 }, { mappingSlot: 2 }] });

    expect(track).toMatchObject({ noteMode: 'mapping', mappingSlot: 1, name: 'Snare' });
  });

  it('reuses the slot of a track that no longer follows the mapping', () => {
    expect(addTrackToProject({ tracks: [{ noteMode: 'scale' }] }).mappingSlot).toBe(0);
  });

  it('takes the channel of the track above', () => {
    expect(addTrackToProject({ tracks: [{ channel: 2 }, { channel: 5 }] }).channel).toBe(5);
  });

  it('takes the pattern’s step count as its length', () => {
    expect(addTrackToProject({ patterns: [{ stepCount: 12 }] }).length).toBe(12);
  });

  it('has a fixed note in a project without a mapping', () => {
    const track = addTrackToProject({ activeMappingId: null, activeMapping: null });

    expect(track).toMatchObject({ noteMode: 'fixed', note: 36, name: 'Track 2' });
  });

  it('refuses a 17th track', () => {
    expect(() => addTrackToProject({ tracks: Array(16).fill({}) })).toThrow('maximum of 16 tracks');
  });
});

describe('deleteTrack', () => {
  it('removes the track from its own pattern', () => {
    const project = buildProject({ patterns: [{}, { tracks: [{}, {}, {}] }] });

    deleteTrack(project, 'track-2-1');

    expect(project.patterns[1].tracks.map(({ id }) => id)).toEqual(['track-2-0', 'track-2-2']);
  });

  it('refuses the only track', () => {
    expect(() => deleteTrack(buildProject(), 'track-1-0')).toThrow('only track');
  });
});

describe('setNoteSource from the kick to the closed hat', () => {
  it.each([
    ['Kick', 'Closed Hat'],
    ['Boom', 'Boom'],
  ])('turns the name %p into %p', (name, expectedName) => {
    const track = buildTrack({ name });

    setNoteSource(track, { mappingSlot: 2 }, GENERAL_MIDI_KIT);

    expect(track.name).toBe(expectedName);
  });

  it('replaces a default density with that of a new hat track', () => {
    const track = buildTrack();
    const kickRandomizer = { ...track.randomizer };

    setNoteSource(track, { mappingSlot: 2 }, GENERAL_MIDI_KIT);

    expect(track.randomizer).toEqual({ ...kickRandomizer, density: 50 });
  });

  it('keeps a custom density', () => {
    const track = buildTrack({ randomizer: { density: 99 } });

    setNoteSource(track, { mappingSlot: 2 }, GENERAL_MIDI_KIT);

    expect(track.randomizer.density).toBe(99);
  });
});
