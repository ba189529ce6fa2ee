import { findAxisMaximum, stackSegments } from './geometry';

test('the axis reaches the longest stack or marker', () => {
  const bars = [
    { segments: [{ value: 30 }, { value: 40 }] },
    { segments: [{ value: 10 }], markerValue: 80 },
  ];

  expect(findAxisMaximum(bars)).toBe(80);
});

test('the axis of an all-zero chart is 1', () => {
  expect(findAxisMaximum([{ segments: [{ value: 0 }] }])).toBe(1);
});

test('segments stack as fractions of the axis and empty ones are omitted', () => {
  const actual = stackSegments([{ value: 25 }, { value: 0 }, { value: 50 }], 100);

  expect(actual).toMatchObject([
    { start: 0, length: 0.25 },
    { start: 0.25, length: 0.5 },
  ]);
});
