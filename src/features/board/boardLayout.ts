import { spacing } from '../../theme';

export const BOARD_MARGIN = spacing.screenMargin;
export const COLUMN_GAP = 12;
export const COLUMN_HEADER_HEIGHT = 44;
export const CARD_GAP = spacing.cardGap;
/** How far the drop targets extend above the column switcher, over the columns. */
export const DROP_BAR_OVERLAP = 72;

const MAX_COLUMN_WIDTH = 304;
const MIN_NEXT_COLUMN_WIDTH = 28;

/** Leaves the start of the next column in view on any phone. */
export function getColumnWidth(boardWidth: number): number {
  const availableWidth = boardWidth - BOARD_MARGIN - COLUMN_GAP - MIN_NEXT_COLUMN_WIDTH;
  return Math.min(MAX_COLUMN_WIDTH, availableWidth);
}
