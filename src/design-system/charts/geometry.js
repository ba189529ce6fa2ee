/**
 * One bar of a chart.
 *
 * @typedef {object} Bar
 * @property {string} key
 * @property {string} label
 * @property {string} valueLabel The formatted figure.
 * @property {{value: number, tone: string, isMuted?: boolean}[]} segments Stacked from the axis out.
 * @property {number} [markerValue] A reference value, such as a target, drawn as a line.
 * @property {string} [accessibilityLabel] Defaults to the label and the figure.
 */

export const MUTED_OPACITY = 0.4;

export function sumSegments(segments) {
  return segments.reduce((sum, segment) => sum + segment.value, 0);
}

/** Returns the value at the end of the axis; 1 when every value is 0, so that it can divide. */
export function findAxisMaximum(bars) {
  const values = bars.flatMap((bar) => [sumSegments(bar.segments), bar.markerValue ?? 0]);
  return Math.max(0, ...values) || 1;
}

/** Returns the non-empty segments with their `start` and `length` as fractions of the axis. */
export function stackSegments(segments, axisMaximum) {
  return segments
    .map((segment, index) => ({
      ...segment,
      index,
      start: sumSegments(segments.slice(0, index)) / axisMaximum,
      length: segment.value / axisMaximum,
    }))
    .filter((segment) => segment.length > 0);
}

export function formatPercentLength(fraction) {
  return `${fraction * 100}%`;
}
