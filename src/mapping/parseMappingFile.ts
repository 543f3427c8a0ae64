import { z } from 'zod';

import { getElement } from '@/src/project/getElement';
import { MAX_MAPPING_SLOT_COUNT, RANGES } from '@/src/project/limits';
import { truncateName } from '@/src/project/names';
import type { Mapping } from '@/src/project/projectSchema';

const MAX_FILE_BYTE_COUNT = 1_000_000;
const MAX_QUOTED_VALUE_LENGTH = 20;

/** Control characters and no-break spaces, which keep a label from matching a track's name. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\u00A0]+/gu;

export const INVALID_FILE_MESSAGE = 'File is not a valid mapping preset';

/** A refused file. `message` is `INVALID_FILE_MESSAGE`, a newline and `reason`. */
export class MappingFileError extends Error {
  /** The cause, as text for the user. */
  readonly reason: string;

  constructor(reason: string) {
    super(`${INVALID_FILE_MESSAGE}\n${reason}`);
    this.reason = reason;
  }
}

interface FieldIssue {
  /** Inside a slot, it starts with `slots` and the slot's index. */
  path?: PropertyKey[];
  input?: unknown;
}

function formatSlot({ path }: FieldIssue): string {
  return `Slot ${Number(path?.[1]) + 1}`;
}

function describeNoteIssue(issue: FieldIssue): string {
  const { input } = issue;
  const range = `from ${RANGES.dataByte.min} to ${RANGES.dataByte.max}`;
  if (input === undefined || input === null) return `${formatSlot(issue)} has no note.`;

  const value = truncateName(JSON.stringify(input), MAX_QUOTED_VALUE_LENGTH);
  const finding = `${formatSlot(issue)} has note ${value}.`;
  if (Number.isInteger(input)) return `${finding} Notes go ${range}.`;
  if (typeof input === 'string') return `${finding} Notes are numbers ${range}, without quotes.`;
  return `${finding} Notes are whole numbers ${range}.`;
}

function createNameSchema(describeIssue: (issue: FieldIssue) => string) {
  return z
    .string({ error: describeIssue })
    .overwrite((name) => truncateName(name.replace(INVISIBLE_CHARACTERS, ' ')))
    .min(1);
}

const slotSchema = z.object(
  {
    label: createNameSchema((issue) => `${formatSlot(issue)} needs a label, such as “Kick”.`),
    note: z.int({ error: describeNoteIssue }).min(RANGES.dataByte.min).max(RANGES.dataByte.max),
  },
  { error: (issue) => `${formatSlot(issue)} needs a label and a note.` },
);

function describeSlotCountIssue({ input }: FieldIssue): string {
  const finding = Array.isArray(input) ? `${input.length} slots` : 'no list of slots';
  return `It has ${finding}. A preset holds 1 to ${MAX_MAPPING_SLOT_COUNT} slots.`;
}

const fileSchema = z.object(
  {
    version: z.int({
      error: 'It needs a version that is a whole number, such as 1, without quotes.',
    }),
    name: createNameSchema(() => 'It needs a name, such as “My Kit”.'),
    slots: z
      .array(slotSchema, { error: describeSlotCountIssue })
      .min(1)
      .max(MAX_MAPPING_SLOT_COUNT),
  },
  { error: 'It must hold one preset with a version, a name and slots.' },
);

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new MappingFileError('It isn’t UTF-8 text. Save it as UTF-8 and try again.');
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new MappingFileError('It is empty.');
  try {
    return JSON.parse(text);
  } catch {
    throw new MappingFileError(
      'It isn’t valid JSON. Check its commas, quotes and brackets, and save it as plain UTF-8 text.',
    );
  }
}

/** Throws a `MappingFileError` if `byteCount` exceeds 1 MB. Call it before reading a file. */
export function checkMappingFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) throw new MappingFileError('It is larger than 1 MB.');
}

/**
 * Parses a mapping file, or throws a `MappingFileError` for its first fault. The name and the
 * labels are trimmed and shortened to the name limit.
 */
export function parseMappingFile(bytes: Uint8Array): Mapping {
  checkMappingFileSize(bytes.length);
  const result = fileSchema.safeParse(parseJson(decodeText(bytes)));
  if (!result.success) throw new MappingFileError(getElement(result.error.issues, 0).message);
  return { name: result.data.name, slots: result.data.slots };
}
