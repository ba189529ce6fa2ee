/** Tells whether two JSON values are equal. Absent, null and empty text count as one value. */
function isSameValue(left, right) {
  if (left && right && typeof left === 'object' && typeof right === 'object') {
    const keys = new Set([...Object.keys(left), ...Object.keys(right)]);
    return [...keys].every((key) => isSameValue(left[key], right[key]));
  }
  return (left ?? '') === (right ?? '') || isSameInstant(left, right);
}

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

// The server omits trailing zeros of the fraction, and Date.toISOString does not.
function isSameInstant(left, right) {
  return (
    INSTANT_PATTERN.test(left) &&
    INSTANT_PATTERN.test(right) &&
    Date.parse(left) === Date.parse(right)
  );
}

/** Returns those of `fields` whose value differs from the one in `record`. */
export function pickChangedFields(record, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => value !== undefined && !isSameValue(record[name], value),
    ),
  );
}
