/** The space between two cards, in points. */
export const CARD_GAP = 10;

const MIN_CARD_WIDTH = 160;

/** Returns the most columns that fit in `contentWidth`, and the card width that fills it. */
export function getCardLayout(contentWidth: number): { columnCount: number; cardWidth: number } {
  const fittingCount = Math.floor((contentWidth + CARD_GAP) / (MIN_CARD_WIDTH + CARD_GAP));
  const columnCount = Math.max(1, fittingCount);
  return { columnCount, cardWidth: (contentWidth + CARD_GAP) / columnCount - CARD_GAP };
}
