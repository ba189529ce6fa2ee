import { STAGES } from '../../rules/stages';

export const COLUMN_GAP = 16;
export const BOARD_PADDING = 16;
export const TRAY_HEIGHT = 92;

/** Leaves the edge of the next column in view, which shows that the board scrolls. */
export function getColumnWidth(windowWidth) {
  return Math.min(Math.round(windowWidth * 0.76), 340);
}

/**
 * Returns the stage under `point`, which is relative to the board: a slot of the tray along the
 * bottom, or else a column. A point above the board has none, so that a drag can be abandoned.
 */
export function findDropStage(point, { width, height, columnWidth, scrollOffset }) {
  if (point.y < 0) {
    return null;
  }
  const position =
    point.y >= height - TRAY_HEIGHT
      ? (point.x / width) * STAGES.length
      : (point.x + scrollOffset - BOARD_PADDING + COLUMN_GAP / 2) / (columnWidth + COLUMN_GAP);
  return STAGES[Math.min(Math.max(Math.floor(position), 0), STAGES.length - 1)];
}
