// Each width includes the gap beside the control.
const ROUND_BUTTON_WIDTH = 50;
const SONG_CHIP_WIDTH = 56;
/** The margins, the slot picker, the tempo, Fill and the menu. */
const REQUIRED_WIDTH = 268;
/** What eight slots need beyond the width of the slot picker. */
const SLOT_ROW_EXTRA_WIDTH = 190;

interface HeaderControls {
  hasSongChip: boolean;
  hasUndoButton: boolean;
  hasMutateButton: boolean;
  hasSlotRow: boolean;
}

/** Returns the optional controls that fit in a one-row header, granted in order of priority. */
export function fitHeaderControls(options: {
  width: number;
  isStandalone: boolean;
  isSongOn: boolean;
}): HeaderControls {
  const backAndPlayWidth = options.isStandalone ? 2 * ROUND_BUTTON_WIDTH : 0;
  let freeWidth = options.width - REQUIRED_WIDTH - backAndPlayWidth;

  function reserveWidth(width: number): boolean {
    if (width > freeWidth) return false;
    freeWidth -= width;
    return true;
  }

  return {
    hasSongChip: options.isSongOn && reserveWidth(SONG_CHIP_WIDTH),
    hasUndoButton: reserveWidth(ROUND_BUTTON_WIDTH),
    hasMutateButton: reserveWidth(ROUND_BUTTON_WIDTH),
    hasSlotRow: reserveWidth(SLOT_ROW_EXTRA_WIDTH),
  };
}
