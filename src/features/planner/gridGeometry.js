import { MINUTES_PER_DAY } from './layout';

export const HOUR_HEIGHT = 64;
export const GUTTER_WIDTH = 52;
/** Space above midnight, for the first hour's label. */
export const GRID_PADDING = 12;
export const STEP_MIN = 15;

const SCROLL_EDGE_HEIGHT = 56;
const MAXIMUM_SCROLL_STEP = 12;
const PAGE_EDGE_WIDTH = 14;
const EARLIEST_INITIAL_HOUR = 6;
const FIRST_WORKING_HOUR = 8;
const VISIBLE_HOUR_COUNT = 6;

export function clamp(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the hour to open on: the start of the working day, unless that hides `currentHour`. */
export function getInitialHour(currentHour) {
  return currentHour < FIRST_WORKING_HOUR + VISIBLE_HOUR_COUNT
    ? clamp(currentHour, EARLIEST_INITIAL_HOUR, FIRST_WORKING_HOUR)
    : currentHour - 2;
}

export function convertMinutesToPoints(minutes) {
  return (minutes / 60) * HOUR_HEIGHT;
}

/** Converts a point in the viewport to a minute of the day and a fractional day column. */
export function locatePoint({ x, y }, { width, scrollOffset, dayCount }) {
  return {
    minute: ((y + scrollOffset - GRID_PADDING) / HOUR_HEIGHT) * 60,
    dayPosition: ((x - GUTTER_WIDTH) / (width - GUTTER_WIDTH)) * dayCount,
  };
}

/** Returns the block at a located point, or undefined. */
export function findBlock(dayLayouts, { minute, dayPosition }) {
  const dayIndex = Math.floor(dayPosition);
  return dayLayouts[dayIndex]?.blocks.find(
    (block) =>
      minute >= block.startMinute &&
      minute < block.endMinute &&
      Math.floor((dayPosition - dayIndex) * block.columnCount) === block.columnIndex,
  );
}

/** Returns the slot of a block that is held `grabOffsetMin` below its start, at a located point. */
export function findDropSlot({ minute, dayPosition }, grabOffsetMin, dayCount) {
  const snappedMinute = Math.round((minute - grabOffsetMin) / STEP_MIN) * STEP_MIN;
  return {
    dayIndex: clamp(Math.floor(dayPosition), 0, dayCount - 1),
    startMinute: clamp(snappedMinute, 0, MINUTES_PER_DAY - STEP_MIN),
  };
}

/** Returns the points to scroll in one frame: more, the deeper `y` is in the top or bottom edge. */
export function getEdgeScrollStep(y, height) {
  const topDepth = clamp(1 - y / SCROLL_EDGE_HEIGHT, 0, 1);
  const bottomDepth = clamp(1 - (height - y) / SCROLL_EDGE_HEIGHT, 0, 1);
  return (bottomDepth - topDepth) * MAXIMUM_SCROLL_STEP;
}

/** Returns -1 at the left edge, 1 at the right edge and 0 between them. */
export function getEdgePageDirection(x, width) {
  if (x < GUTTER_WIDTH - PAGE_EDGE_WIDTH) {
    return -1;
  }
  return x > width - PAGE_EDGE_WIDTH ? 1 : 0;
}
