import { getElement } from '@/src/project/getElement';

const TRACK_COLORS = [
  '#FF453A',
  '#FF9F0A',
  '#FFCC00',
  '#30D158',
  '#00C7BE',
  '#32ADE6',
  '#7D7AFF',
  '#BF5AF2',
  '#FF375F',
  '#AC8E68',
];

export function getTrackColor(trackIndex: number): string {
  return getElement(TRACK_COLORS, trackIndex % TRACK_COLORS.length);
}

/** Returns the `#RRGGBB` color `hexColor` with an `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor + alpha.padStart(2, '0');
}
