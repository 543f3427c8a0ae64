import { parseMappingFile } from './parseMappingFile';

const KICK = { label: 'Kick', note: 36 };
const FILE_TEXT = '{\n"version": 1,\n"name": "Kit",\n"slots": [{"label": "Kick", "note": 36}]\n}\n';

function encodeFile(fields, encoding = 'utf8') {
  return Buffer.from(
    JSON.stringify({ version: 1, name: 'Kit', slots: [KICK], ...fields }),
    encoding,
  );
}

function createRefusal(reason) {
  return new Error(`File is not a valid mapping preset\n${reason}`);
}

it.each([
  ['LF line endings', Buffer.from(FILE_TEXT)],
  ['CRLF line endings', Buffer.from(FILE_TEXT.replaceAll('\n', '\r\n'))],
  ['CR line endings', Buffer.from(FILE_TEXT.replaceAll('\n', '\r'))],
  ['a byte-order mark', Buffer.from(`\uFEFF${FILE_TEXT}`)],
  ['a note written as 36.0', Buffer.from(FILE_TEXT.replace('36', '36.0'))],
  ['a size of exactly 1 MB', Buffer.from(FILE_TEXT.padEnd(1_000_000))],
  ['spaces around names', encodeFile({ name: ' Kit ', slots: [{ label: '\tKick ', note: 36 }] })],
  ['unknown keys', encodeFile({ author: 'Ana', slots: [{ ...KICK, color: 'red' }] })],
  ['another version', encodeFile({ version: 2 })],
])('accepts %s', (_, bytes) => {
  expect(parseMappingFile(bytes)).toEqual({ name: 'Kit', slots: [KICK] });
});

it.each(['Tanzbär', 'ドラム　キット', 'طبول', '🥁 Kit'])('keeps the name %s', (name) => {
  expect(parseMappingFile(encodeFile({ name })).name).toBe(name);
});

it.each(['Open\u00A0Hat', 'Open\tHat', 'Open\r\nHat', 'Open Hat\0'])(
  'replaces the invisible characters of the label %j',
  (label) => {
    const { slots } = parseMappingFile(encodeFile({ slots: [{ label, note: 46 }] }));

    expect(slots).toEqual([{ label: 'Open Hat', note: 46 }]);
  },
);

it('shortens a name to 40 characters', () => {
  expect(parseMappingFile(encodeFile({ name: 'x'.repeat(41) })).name).toBe('x'.repeat(40));
});

it.each([0, 127])('accepts note %i', (note) => {
  expect(parseMappingFile(encodeFile({ slots: [{ ...KICK, note }] })).slots[0].note).toBe(note);
});

it('accepts 16 slots', () => {
  expect(parseMappingFile(encodeFile({ slots: Array(16).fill(KICK) })).slots).toHaveLength(16);
});

it.each([
  [{ label: 'Tom', note: 200 }, 'Slot 3 has note 200. Notes go from 0 to 127.'],
  [{ label: 'Tom', note: 128 }, 'Slot 3 has note 128. Notes go from 0 to 127.'],
  [{ label: 'Tom', note: -1 }, 'Slot 3 has note -1. Notes go from 0 to 127.'],
  [{ label: 'Tom', note: 36.5 }, 'Slot 3 has note 36.5. Notes are whole numbers from 0 to 127.'],
  [
    { label: 'Tom', note: '36' },
    'Slot 3 has note "36". Notes are numbers from 0 to 127, without quotes.',
  ],
  [{ label: 'Tom', note: null }, 'Slot 3 has no note.'],
  [{ label: 'Tom' }, 'Slot 3 has no note.'],
  [{ label: ' ', note: 36 }, 'Slot 3 needs a label, such as “Kick”.'],
  [{ note: 36 }, 'Slot 3 needs a label, such as “Kick”.'],
  [36, 'Slot 3 needs a label and a note.'],
])('refuses the slot %j', (slot, reason) => {
  const bytes = encodeFile({ slots: [KICK, KICK, slot] });

  expect(() => parseMappingFile(bytes)).toThrow(createRefusal(reason));
});

it.each([
  [
    'no version',
    { version: undefined },
    'It needs a version that is a whole number, such as 1, without quotes.',
  ],
  [
    'version 1.5',
    { version: 1.5 },
    'It needs a version that is a whole number, such as 1, without quotes.',
  ],
  [
    'a quoted version',
    { version: '1' },
    'It needs a version that is a whole number, such as 1, without quotes.',
  ],
  ['no name', { name: undefined }, 'It needs a name, such as “My Kit”.'],
  ['a blank name', { name: '  ' }, 'It needs a name, such as “My Kit”.'],
  [
    'no slot list',
    { slots: { Kick: 36 } },
    'It has no list of slots. A preset holds 1 to 16 slots.',
  ],
  ['0 slots', { slots: [] }, 'It has 0 slots. A preset holds 1 to 16 slots.'],
  ['17 slots', { slots: Array(17).fill(KICK) }, 'It has 17 slots. A preset holds 1 to 16 slots.'],
])('refuses a file with %s', (_, fields, reason) => {
  expect(() => parseMappingFile(encodeFile(fields))).toThrow(createRefusal(reason));
});

it.each([
  ['an empty file', Buffer.from(''), 'It is empty.'],
  ['a truncated file', Buffer.from(FILE_TEXT.slice(0, 30)), 'It isn’t valid JSON.'],
  ['a list of presets', Buffer.from(`[${FILE_TEXT}]`), 'It must hold one preset'],
  ['Latin-1 text', encodeFile({ name: 'Tanzbär' }, 'latin1'), 'It isn’t UTF-8 text.'],
  ['UTF-16 text', Buffer.from(`\uFEFF${FILE_TEXT}`, 'utf16le'), 'It isn’t UTF-8 text.'],
  ['a file over 1 MB', Buffer.from(FILE_TEXT.padEnd(1_000_001)), 'It is larger than 1 MB.'],
])('refuses %s', (_, bytes, reason) => {
  expect(() => parseMappingFile(bytes)).toThrow(`File is not a valid mapping preset\n${reason}`);
});
