import { createStep } from './defaults';
import { clearLocks, hasLocks, removeCcLock, renumberCcLock, setCcLock } from './stepEdits';

describe.each([
  { velocity: 127 },
  { probability: 99 },
  { condition: 'fill' },
  { ratchet: 2 },
  { ccLocks: [{ cc: 74, value: 0 }] },
])('the lock %j', (fields) => {
  it('is detected by hasLocks', () => {
    expect(hasLocks({ ...createStep(), ...fields })).toBe(true);
  });

  it('is reset by clearLocks', () => {
    const step = { ...createStep(), ...fields };

    clearLocks(step);

    expect(step).toEqual(createStep());
  });
});

describe.each([{ on: true }, { scaleDegree: 5 }, { pinned: true }])('the field %j', (fields) => {
  it('is not a lock', () => {
    expect(hasLocks({ ...createStep(), ...fields })).toBe(false);
  });

  it('is kept by clearLocks', () => {
    const step = { ...createStep(), ...fields };

    clearLocks(step);

    expect(step).toMatchObject(fields);
  });
});

describe('CC locks', () => {
  function buildStep(...ccNumbers) {
    return { ...createStep(), ccLocks: ccNumbers.map((cc) => ({ cc, value: 10 * cc })) };
  }

  it.each([
    ['setCcLock appends a new CC', (step) => setCcLock(step, 0, 5), '1=10 2=20 0=5'],
    ['setCcLock replaces a value', (step) => setCcLock(step, 1, 5), '1=5 2=20'],
    ['removeCcLock removes one CC', (step) => removeCcLock(step, 1), '2=20'],
    ['renumberCcLock keeps value and index', (step) => renumberCcLock(step, 1, 9), '9=10 2=20'],
    ['renumberCcLock refuses a taken CC', (step) => renumberCcLock(step, 1, 2), '1=10 2=20'],
  ])('%s', (_, editStep, expectedLocks) => {
    const step = buildStep(1, 2);

    editStep(step);

    expect(step.ccLocks.map(({ cc, value }) => `${cc}=${value}`).join(' ')).toBe(expectedLocks);
  });

  it('setCcLock refuses a fifth lock', () => {
    const step = buildStep(1, 2, 3, 4);

    setCcLock(step, 5, 0);

    expect(step).toEqual(buildStep(1, 2, 3, 4));
  });
});
