import { buildTrack } from '@/dev/fixtures/buildProject';

import { addCcLane, countCcLocks, listLaneCcs, removeCcLane } from './ccLanes';

function buildLockedStep(cc) {
  return { ccLocks: [{ cc, value: 64 }] };
}

describe('listLaneCcs', () => {
  it('lists lanes and locks once each, in ascending order', () => {
    const track = buildTrack({
      steps: { 0: buildLockedStep(74), 1: buildLockedStep(10), 2: buildLockedStep(10) },
      mutation: { ccLanes: [{ cc: 74 }, { cc: 7 }] },
    });

    expect(listLaneCcs(track)).toEqual([7, 10, 74]);
  });

  it('omits channel mode messages', () => {
    const track = buildTrack({ steps: { 0: buildLockedStep(119), 1: buildLockedStep(120) } });

    expect(listLaneCcs(track)).toEqual([119]);
  });

  it('omits locks beyond the track length', () => {
    const track = buildTrack({ length: 4, steps: { 4: buildLockedStep(74) } });

    expect(listLaneCcs(track)).toEqual([]);
  });
});

describe('addCcLane', () => {
  it('adds an enabled lane over the full range', () => {
    const track = buildTrack();

    addCcLane(track, 74);

    expect(track.mutation.ccLanes).toEqual([
      { cc: 74, min: 0, max: 127, enabled: true, depth: 30 },
    ]);
  });

  it('keeps an existing lane of the same CC number', () => {
    const track = buildTrack({ mutation: { ccLanes: [{ cc: 74, depth: 80 }] } });

    addCcLane(track, 74);

    expect(track.mutation.ccLanes).toMatchObject([{ cc: 74, depth: 80 }]);
  });

  it('adds no fifth lane', () => {
    const ccLanes = [{ cc: 1 }, { cc: 2 }, { cc: 3 }, { cc: 4 }];
    const track = buildTrack({ mutation: { ccLanes } });

    addCcLane(track, 74);

    expect(track.mutation.ccLanes).toHaveLength(4);
  });
});

describe('removeCcLane', () => {
  const trackSpec = { steps: { 0: buildLockedStep(74) }, mutation: { ccLanes: [{ cc: 74 }] } };

  it('removes the lane', () => {
    const track = buildTrack(trackSpec);

    removeCcLane(track, 74);

    expect(track.mutation.ccLanes).toEqual([]);
  });

  it('keeps the locks', () => {
    const track = buildTrack(trackSpec);

    removeCcLane(track, 74);

    expect(countCcLocks(track, 74)).toBe(1);
  });
});
