export const LIGHT_COLORS = {
  background: '#FFFFFF',
  groupedBackground: '#F2F2F7',
  card: '#FFFFFF',
  /** Menus, dialogs and toasts, which float above cards. */
  elevated: '#FFFFFF',
  control: '#EFEFF0',
  /** A control on a grouped or elevated background. */
  controlStrong: '#E3E3E8',
  text: '#000000',
  secondaryText: '#6C6C70',
  separator: '#D8D8DC',
  accent: '#007AFF',
  accentTint: 'rgba(0, 122, 255, 0.13)',
  onAccent: '#FFFFFF',
  /** Text on `accentTint`, where `accent` has a contrast ratio below 4.5. */
  onAccentTint: '#005CC8',
  destructive: '#FF3B30',
  warning: '#C93400',
  warningTint: '#FFEFD6',
  switchOn: '#34C759',
  thumb: '#FFFFFF',
  /** Empty cells alternate between these two by beat. */
  evenBeatCell: '#E0E0E6',
  oddBeatCell: '#F0F0F4',
  oddBeatCellOnCard: '#F0F0F4',
  /** Marks and captions on a track color. */
  onTrack: '#000000',
  scrim: 'rgba(0, 0, 0, 0.3)',
  transparent: 'transparent',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  background: '#000000',
  groupedBackground: '#000000',
  card: '#1C1C1E',
  elevated: '#252527',
  control: '#2C2C2E',
  controlStrong: '#363638',
  text: '#FFFFFF',
  secondaryText: '#98989F',
  separator: '#38383A',
  accent: '#0A84FF',
  accentTint: 'rgba(10, 132, 255, 0.2)',
  onAccentTint: '#5CAEFF',
  destructive: '#FF453A',
  warning: '#FF9F0A',
  warningTint: 'rgba(255, 159, 10, 0.16)',
  switchOn: '#30D158',
  evenBeatCell: '#2C2C2E',
  oddBeatCell: '#1C1C1E',
  oddBeatCellOnCard: '#242426',
  scrim: 'rgba(0, 0, 0, 0.55)',
};
