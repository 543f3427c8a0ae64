import { copyPresetFields, createNextSlot } from './presetEdits';

it('copies a bundled preset without its id, maker and category', () => {
  const fields = {
    name: 'Kit',
    slots: [{ label: 'Kick', note: 36 }],
    defaultChannel: 3,
    setupHint: 'Use mode A.',
  };

  expect(copyPresetFields({ ...fields, id: 'kit', maker: 'MFB', category: 'hardware' })).toEqual(
    fields,
  );
});

it.each([
  [
    { label: 'Kick', note: 36 },
    { label: 'Slot 2', note: 37 },
  ],
  [
    { label: 'Kick', note: 127 },
    { label: 'Slot 2', note: 127 },
  ],
  [
    { label: 'Slot 2', note: 0 },
    { label: 'Slot 2 (2)', note: 1 },
  ],
])('follows the slot %j with %j', (slot, expected) => {
  expect(createNextSlot([slot])).toEqual(expected);
});
