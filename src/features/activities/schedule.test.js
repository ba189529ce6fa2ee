import { getDefaultStart, getFollowUpStart, isOverdue } from './schedule';

test.each([
  ['2027-03-22T13:05', '2027-03-22T13:30'],
  ['2027-03-22T13:30', '2027-03-22T14:00'],
  ['2027-03-22T23:45', '2027-03-23T00:00'],
])('at %s a new activity starts at %s', (now, expected) => {
  expect(getDefaultStart(new Date(now))).toEqual(new Date(expected));
});

test('a follow-up that would fall in a weekend moves to Monday morning', () => {
  const wednesday = new Date('2027-03-10T15:00');

  expect(getFollowUpStart(3, wednesday)).toEqual(new Date('2027-03-15T09:00'));
});

test('a follow-up for tomorrow stays tomorrow on a Friday', () => {
  const friday = new Date('2027-03-12T15:00');

  expect(getFollowUpStart(1, friday)).toEqual(new Date('2027-03-13T09:00'));
});

test.each([
  ['2027-03-21T23:59', false, true],
  ['2027-03-22T00:00', false, false],
  ['2027-03-21T23:59', true, false],
])('on 22 March an activity at %s with done %s has isOverdue %s', (startAt, done, expected) => {
  expect(isOverdue({ startAt, done }, new Date('2027-03-22T18:00'))).toBe(expected);
});
