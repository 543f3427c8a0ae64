import { buildTrack } from '@/dev/fixtures/buildProject';
import { mutationSettingsSchema } from '@/src/project/trackSchema';

describe('the mutation settings', () => {
  it('default to a small Mix, velocity alone and no auto mutation', () => {
    expect(buildTrack()).toMatchObject({
      randomizer: {
        mutateAmount: 13,
        velMin: 60,
        velMax: 120,
        probMin: 70,
        probMax: 100,
        ratchetMax: 2,
      },
      mutation: {
        style: 'mix',
        targets: { velocity: { enabled: true, depth: 30 }, ratchet: { enabled: false, depth: 30 } },
        ccLanes: [],
        auto: { mode: 'off', scope: 'triggers', intervalBarCount: 2, cycleLength: 8 },
      },
    });
  });

  it.each([
    ['a fifth lane', { ccLanes: [1, 2, 3, 4, 5].map((cc) => ({ cc })) }],
    ['a lane for CC 120', { ccLanes: [{ cc: 120 }] }],
    ['depth 0', { targets: { velocity: { depth: 0 } } }],
    ['a generation of 3 bars', { auto: { intervalBarCount: 3 } }],
  ])('reject %s', (_description, settings) => {
    expect(mutationSettingsSchema.safeParse(settings).success).toBe(false);
  });
});
