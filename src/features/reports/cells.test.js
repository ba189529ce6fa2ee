import { listMonths, rankCells, sumAmounts, sumCounts } from './cells';

const cells = [
  { group: 'anna', series: 'call', count: 3, amount: '0.1' },
  { group: 'jan', series: 'call', count: 2, amount: '0.2' },
  { group: 'jan', series: 'meeting', count: 2, amount: '0' },
];

test('ranks groups by the sum of their series', () => {
  expect(rankCells(cells, 'group')).toEqual([
    { key: 'jan', count: 4 },
    { key: 'anna', count: 3 },
  ]);
});

test('counts only the cells of one group and series', () => {
  expect(sumCounts(cells, { group: 'jan', series: 'call' })).toBe(2);
});

test('adds amounts exactly', () => {
  expect(sumAmounts(cells, { series: 'call' })).toBe('0.3');
});

test('lists partial months across a year end', () => {
  expect(listMonths({ from: '2026-11-30', to: '2027-01-01' })).toEqual([
    '2026-11',
    '2026-12',
    '2027-01',
  ]);
});
