import { getElement } from './getElement';
import type { ScaleType } from './options';
import { getScalePitch, SCALE_INTERVALS, SEMITONES_PER_OCTAVE, type Scale } from './scales';

const SHARP_NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];
const FLAT_NAMES = ['C', 'D♭', 'D', 'E♭', 'E', 'F', 'G♭', 'G', 'A♭', 'A', 'B♭', 'B'];

/** The pitch classes of the major keys that are written with flats: D♭, E♭, F, A♭ and B♭. */
const FLAT_MAJOR_ROOTS = [1, 3, 5, 8, 10];

/** Semitones from a scale's root up to the major key with the same key signature. */
const RELATIVE_MAJOR_INTERVALS: Record<ScaleType, number> = {
  major: 0,
  minor: 3,
  dorian: 10,
  phrygian: 8,
  lydian: 7,
  mixolydian: 5,
  locrian: 1,
  harmonicMinor: 3,
  pentatonicMajor: 0,
  pentatonicMinor: 3,
};

export const SCALE_LABELS: Record<ScaleType, string> = {
  major: 'Major',
  minor: 'Minor',
  dorian: 'Dorian',
  phrygian: 'Phrygian',
  lydian: 'Lydian',
  mixolydian: 'Mixolydian',
  locrian: 'Locrian',
  harmonicMinor: 'Harmonic minor',
  pentatonicMajor: 'Pentatonic major',
  pentatonicMinor: 'Pentatonic minor',
};

function getKeyNames({ scaleRoot, scaleType }: Scale): string[] {
  const majorRoot = (scaleRoot + RELATIVE_MAJOR_INTERVALS[scaleType]) % SEMITONES_PER_OCTAVE;
  // Six sharps and six flats are the same key, but the sharps would make this root an E♯.
  const isFLocrian = scaleType === 'locrian' && SHARP_NAMES[scaleRoot] === 'F';
  return FLAT_MAJOR_ROOTS.includes(majorRoot) || isFLocrian ? FLAT_NAMES : SHARP_NAMES;
}

function formatPitch(pitch: number, names: string[]): string {
  const octave = Math.floor(pitch / SEMITONES_PER_OCTAVE) - 1;
  return `${getElement(names, pitch % SEMITONES_PER_OCTAVE)}${octave}`;
}

/** Formats a note outside any key, with note 60 as "C4". */
export function formatNote(note: number): string {
  return formatPitch(note, SHARP_NAMES);
}

/** Formats a note's number and name, such as "60 · C4". */
export function formatNumberedNote(note: number): string {
  return `${note} · ${formatNote(note)}`;
}

/** Formats the pitch of `degree` with the accidental of the scale's key, such as "B♭3". */
export function formatScaleNote(scale: Scale, degree: number): string {
  const isLeadingTone =
    scale.scaleType === 'harmonicMinor' && degree % SCALE_INTERVALS.harmonicMinor.length === 0;
  return formatPitch(
    getScalePitch(scale, degree),
    isLeadingTone ? SHARP_NAMES : getKeyNames(scale),
  );
}

export function formatScaleRoot(scale: Scale): string {
  return getElement(getKeyNames(scale), scale.scaleRoot);
}

/** Formats the key, such as "D minor". */
export function formatScale(scale: Scale): string {
  return `${formatScaleRoot(scale)} ${SCALE_LABELS[scale.scaleType].toLowerCase()}`;
}
