import { getUniqueName, truncateName } from './names';

describe('getUniqueName', () => {
  it.each([
    ['Kit', [], 'Kit'],
    ['Kit', ['Kit'], 'Kit (2)'],
    ['Kit', ['Kit', 'Kit (2)'], 'Kit (3)'],
    ['Kit', ['Kit', 'Kit (3)'], 'Kit (2)'],
    ['Kit (2)', ['Kit', 'Kit (2)'], 'Kit (3)'],
    ['Kit (100)', ['Kit (100)'], 'Kit (2)'],
    ['Live (2026)', ['Live (2026)'], 'Live (2026) (2)'],
    [' Kit ', ['Kit'], 'Kit (2)'],
  ])('turns %p among %j into %p', (name, takenNames, expected) => {
    expect(getUniqueName(name, takenNames)).toBe(expected);
  });

  it('fits the suffix within 40 characters', () => {
    const name = 'a'.repeat(40);

    expect(getUniqueName(name, [name])).toBe(`${'a'.repeat(36)} (2)`);
  });
});

it.each([
  ['  abc  ', 'abc'],
  ['abcdef', 'abcd'],
  ['abc def', 'abc'],
  ['abc🥁', 'abc'],
  ['ab🥁c', 'ab🥁'],
])('truncateName shortens %p to %p for maxLength 4', (name, expected) => {
  expect(truncateName(name, 4)).toBe(expected);
});
