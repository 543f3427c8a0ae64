import { parseMessage } from '@/test/midiInput';

import { describeMessage, formatMessageTime } from './messageText';

it.each([
  ['99 24 7F', 'Note on, C2, velocity 127, channel 10, 99 24 7F'],
  ['89 24 40', 'Note off, C2, channel 10, 89 24 40'],
  ['90 3C 00', 'Note off, C4, channel 1, 90 3C 00'],
  ['A1 3D 20', 'Poly aftertouch, C♯4, pressure 32, channel 2, A1 3D 20'],
  ['B9 4A 64', 'CC 74, value 100, channel 10, B9 4A 64'],
  ['B0 7B 00', 'All notes off, CC 123, value 0, channel 1, B0 7B 00'],
  ['CF 05', 'Program change, program 5, channel 16, CF 05'],
  ['D0 50', 'Channel aftertouch, pressure 80, channel 1, D0 50'],
  ['E0 00 00', 'Pitch bend, value -8192, channel 1, E0 00 00'],
  ['E0 00 40', 'Pitch bend, value 0, channel 1, E0 00 40'],
  ['E0 7F 7F', 'Pitch bend, value 8191, channel 1, E0 7F 7F'],
])('labels %s as "%s"', (bytes, expectedLabel) => {
  expect(describeMessage(parseMessage(bytes)).accessibilityLabel).toBe(expectedLabel);
});

it('summarizes a message without the field names', () => {
  expect(describeMessage(parseMessage('99 24 7F')).summary).toBe('C2 · 127 · Ch 10');
});

it.each([
  [0, '0.000'],
  [2.4194, '2.419'],
  [-0.02, '-0.020'],
  [59.9996, '1:00.000'],
  [62.419, '1:02.419'],
  [3725.5, '62:05.500'],
])('formats %d seconds as %s', (timeSeconds, expectedText) => {
  expect(formatMessageTime(timeSeconds)).toBe(expectedText);
});
