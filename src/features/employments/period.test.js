import { describePeriod, getEmploymentStatus } from './period';

const TODAY = '2027-01-12';

test.each([
  ['2020-01-01', null, 'current'],
  [null, null, 'current'],
  ['2020-01-01', '2027-01-13', 'current'],
  ['2020-01-01', '2027-01-12', 'past'],
  ['2027-01-13', null, 'upcoming'],
])('an employment from %s to %s is %s', (startDate, endDate, expected) => {
  expect(getEmploymentStatus({ startDate, endDate }, TODAY)).toBe(expected);
});

test.each([
  ['2025-03-01', null, 'Since Mar 2025 · 1 yr 10 mo'],
  ['2018-06-01', '2025-02-28', 'Jun 2018 – Feb 2025'],
  ['2025-02-03', '2025-02-28', 'Feb 2025'],
  [null, '2025-02-28', 'Until Feb 2025'],
  [null, null, 'Start date unknown'],
])('describes %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(describePeriod({ startDate, endDate }, TODAY)).toBe(expected);
});
