import {
  formatAge,
  formatCount,
  formatDay,
  formatDuration,
  formatFileSize,
  formatPeriodLength,
  formatRelativeDay,
  formatRelativeTime,
  parseDate,
  toDateString,
} from '.';

const now = new Date(2027, 0, 12, 9, 30);

test('parses a date as local midnight, so that it keeps its day', () => {
  expect(parseDate('2027-03-01')).toEqual(new Date(2027, 2, 1));
});

test('writes the local calendar date of a late instant', () => {
  expect(toDateString(new Date(2027, 0, 12, 23, 59))).toBe('2027-01-12');
});

test.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-12', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  [null, ''],
])('formatDay(%s) is "%s"', (date, expected) => {
  expect(formatDay(date, now)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [90, '1 h 30 min'],
])('formatDuration(%i) is "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  ['2025-03-01', '1 yr 10 mo'],
  ['2023-01-01', '4 yr'],
  ['2027-01-01', ''],
])('the period from %s is "%s" long', (startDate, expected) => {
  expect(formatPeriodLength(startDate, now)).toBe(expected);
});

test.each([
  ['2027-01-06', '6 days ago'],
  ['2027-02-02', 'in 3 weeks'],
  ['2026-01-01', '1 year ago'],
])('formatRelativeDay(%s) is "%s"', (date, expected) => {
  expect(formatRelativeDay(date, now)).toBe(expected);
});

test('counts minutes within the last hour', () => {
  expect(formatRelativeTime(new Date(2027, 0, 12, 9, 25), now)).toBe('5 min ago');
});

test.each([
  ['2027-01-12', 'Today'],
  ['2027-01-09', '3 d'],
  ['2026-12-29', '2 w'],
  ['2026-09-10', '4 mo'],
])('formatAge(%s) is "%s"', (date, expected) => {
  expect(formatAge(date, now)).toBe(expected);
});

test('uses the singular only for one', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'company', 'companies'))).toEqual([
    '0 companies',
    '1 company',
    '2 companies',
  ]);
});

test('writes a file size in its largest unit', () => {
  expect([512, 49152, 3145728].map(formatFileSize)).toEqual(['512 bytes', '48 KB', '3 MB']);
});
