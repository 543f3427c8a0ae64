import { fitHeaderControls } from './headerControls';

it('fits every control on a phone in landscape', () => {
  expect(fitHeaderControls({ width: 734, isStandalone: true, isSongOn: true })).toEqual({
    hasSongChip: true,
    hasUndoButton: true,
    hasMutateButton: true,
    hasSlotRow: true,
  });
});

it('drops only the slot row in the smallest plugin window', () => {
  expect(fitHeaderControls({ width: 375, isStandalone: false, isSongOn: false })).toMatchObject({
    hasUndoButton: true,
    hasMutateButton: true,
    hasSlotRow: false,
  });
});

it('prefers the song chip to Mutate, which the menu also offers', () => {
  expect(fitHeaderControls({ width: 375, isStandalone: false, isSongOn: true })).toMatchObject({
    hasSongChip: true,
    hasMutateButton: false,
  });
});
