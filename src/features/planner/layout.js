import { addDays, startOfDay } from 'date-fns';

import { parseDate } from '../../utils/format';
import { getEndDate, getMinuteOfDay } from '../activities';

export const MINUTES_PER_DAY = 24 * 60;
/** A shorter activity is drawn this long, so that it can be read and tapped. */
export const MINIMUM_BLOCK_MIN = 45;

/**
 * @typedef {object} Block The part of an activity that falls on one day.
 * @property {object} activity
 * @property {number} startMinute
 * @property {number} endMinute
 * @property {number} columnIndex
 * @property {number} columnCount
 */

function clipToDay(activity, day) {
  const dayStart = startOfDay(parseDate(day));
  const endDate = getEndDate(activity);
  const startMinute = parseDate(activity.startAt) < dayStart ? 0 : getMinuteOfDay(activity.startAt);
  const endMinute = endDate >= addDays(dayStart, 1) ? MINUTES_PER_DAY : getMinuteOfDay(endDate);
  return { activity, startMinute, endMinute: Math.max(endMinute, startMinute + MINIMUM_BLOCK_MIN) };
}

/** Splits `spans`, ordered by start, into runs in which each overlaps an earlier one. */
function groupOverlappingSpans(spans) {
  const groups = [];
  let groupEndMinute = -1;
  for (const span of spans) {
    if (span.startMinute >= groupEndMinute) {
      groups.push([]);
    }
    groups.at(-1).push(span);
    groupEndMinute = Math.max(groupEndMinute, span.endMinute);
  }
  return groups;
}

/** Puts each span of a group in the leftmost column that is free at its start. */
function assignColumns(group, maximumColumnCount) {
  const columnEndMinutes = [];
  const spans = group.map((span) => {
    const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= span.startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = span.endMinute;
    return { ...span, columnIndex };
  });
  const columnCount = Math.min(columnEndMinutes.length, maximumColumnCount);
  return spans.map((span) => ({ ...span, columnCount }));
}

function getExtent(group) {
  return {
    startMinute: group[0].startMinute,
    endMinute: Math.max(...group.map((span) => span.endMinute)),
    count: group.length,
  };
}

/**
 * Places the activities of `day` so that overlapping ones are side by side. Those that need more
 * than `maximumColumnCount` columns are counted by hour in `overflows`. `overlaps` has the extent
 * of each run of overlapping activities.
 *
 * @returns {{
 *   blocks: Block[],
 *   overflows: {hour: number, count: number}[],
 *   overlaps: {startMinute: number, endMinute: number, count: number}[],
 * }}
 */
export function layOutDay(activities, day, maximumColumnCount) {
  const spans = activities
    .map((activity) => clipToDay(activity, day))
    .sort(
      (left, right) => left.startMinute - right.startMinute || right.endMinute - left.endMinute,
    );
  const groups = groupOverlappingSpans(spans);
  const placedSpans = groups.flatMap((group) => assignColumns(group, maximumColumnCount));

  const blocks = [];
  const overflowCountsByHour = new Map();
  for (const span of placedSpans) {
    if (span.columnIndex < maximumColumnCount) {
      blocks.push(span);
    } else {
      const hour = Math.floor(span.startMinute / 60);
      overflowCountsByHour.set(hour, (overflowCountsByHour.get(hour) ?? 0) + 1);
    }
  }
  return {
    blocks,
    overflows: [...overflowCountsByHour].map(([hour, count]) => ({ hour, count })),
    overlaps: groups.filter((group) => group.length > 1).map(getExtent),
  };
}
