import { buildPattern } from '@/dev/fixtures/buildProject';
import { GENERAL_MIDI_KIT } from '@/src/mapping/bundledMappings';
import { formatTriggers, getPercent, listHits, SEEDS } from '@/test/mutation/samples';

import { randomizeKit } from './randomizeKit';

/** Kick, snare, closed hat, open hat, clap, rim and two toms. */
const FRESH_KIT = Array(8).fill({});

function randomizeTracks(tracks, seed = 1, mapping = GENERAL_MIDI_KIT) {
  const pattern = buildPattern({ tracks });
  const stepsByTrack = randomizeKit(pattern, mapping, seed);
  return pattern.tracks.map((track) => stepsByTrack.get(track));
}

describe('randomizeKit', () => {
  const freshKits = SEEDS.map((seed) => randomizeTracks(FRESH_KIT, seed));

  it('gives each track of a fresh kit the density of its role', () => {
    expect(freshKits[0].map((steps) => listHits(steps).length)).toEqual([4, 3, 8, 2, 2, 1, 1, 1]);
  });

  it('gives a fresh kit a kick on the downbeat and a snare on both backbeats', () => {
    const hasBeat = ([kick, snare]) => kick[0].on && snare[4].on && snare[12].on;

    expect(getPercent(freshKits, hasBeat)).toBeGreaterThan(99);
  });

  it('never plays the closed and the open hat of a fresh kit together', () => {
    const hasCollision = ([, , closedHat, openHat]) =>
      closedHat.some((step, stepIndex) => step.on && openHat[stepIndex].on);

    expect(getPercent(freshKits, hasCollision)).toBe(0);
  });

  it('fits the closed hat around a locked open hat', () => {
    const [closedHat] = randomizeTracks([
      { mappingSlot: 2, randomizer: { density: 75 } },
      { mappingSlot: 3, hits: '..x...x...x...x.', randomLocked: true },
    ]);

    expect(formatTriggers(closedHat)).toBe('xx.xxx.xxx.xxx.x');
  });

  it('reaches a closed hat density that includes the open hat’s steps', () => {
    const [closedHat] = randomizeTracks([
      { mappingSlot: 2, randomizer: { density: 100 } },
      { mappingSlot: 3 },
    ]);

    expect(formatTriggers(closedHat)).toBe('xxxxxxxxxxxxxxxx');
  });

  it.each([
    ['the mapping label', { noteMode: 'mapping', mappingSlot: 0 }],
    ['the General MIDI note', { noteMode: 'fixed', note: 38, mappingSlot: null }],
  ])('takes the role from %s', (_source, noteSource) => {
    const mapping = { name: 'Custom', slots: [{ label: 'Snare', note: 36 }] };

    const [steps] = randomizeTracks([{ ...noteSource, randomizer: { density: 13 } }], 1, mapping);

    expect(formatTriggers(steps)).toBe('....x.......x...');
  });

  it('gives two tracks with the same settings different steps', () => {
    const [first, second] = randomizeTracks([{ mappingSlot: 5 }, { mappingSlot: 5 }]);

    expect(first).not.toEqual(second);
  });
});
