import { formatEditTime } from './formatEditTime';

const NOW = new Date(2027, 0, 8, 22, 0);

it.each([
  [new Date(2027, 0, 8, 21, 4), 'Today at 21:04'],
  [new Date(2027, 0, 7, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 4, 12, 0), '4 Jan'],
  [new Date(2026, 11, 28, 12, 0), '28 Dec 2026'],
])('formats %s as "%s"', (editTime, expected) => {
  expect(formatEditTime(editTime, NOW, 'en-GB')).toBe(expected);
});
