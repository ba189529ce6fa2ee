import * as fc from 'fast-check';

import { buildConnectionFields } from './connectionForm';
import { getFootprint, layoutGraph } from './graph/layoutGraph';
import { findOverlap } from './overlap';

const TODAY = '2027-01-11';

test.each([
  [
    'shared years',
    ['2018-06-01', '2025-02-28'],
    ['2020-01-01', null],
    ['2020-01-01', '2025-02-28'],
  ],
  ['two current jobs', ['2018-06-01', null], [null, null], [TODAY, null]],
  ['a successor', ['2018-06-01', '2020-01-01'], ['2020-01-01', null], null],
  ['an unknown start and a leaver', [null, null], ['2015-01-01', '2016-01-01'], null],
  ['a future start', ['2018-06-01', null], ['2027-03-01', null], null],
])('finds the overlap of %s', (_title, first, second, expected) => {
  const toPeriod = (dates) => dates && { startDate: dates[0], endDate: dates[1] };

  expect(findOverlap(toPeriod(first), toPeriod(second), TODAY)).toEqual(toPeriod(expected));
});

test('stores "customer of" as a supplier connection from the other end', () => {
  const values = { otherType: 'org', otherId: 'molen', reading: 'supplier:reversed', note: '' };

  expect(buildConnectionFields({ type: 'org', id: 'kade' }, values, null)).toMatchObject({
    fromId: 'molen',
    toId: 'kade',
    kind: 'supplier',
  });
});

test('lays out any graph without overlapping nodes', () => {
  const childCounts = fc.array(fc.integer({ min: 0, max: 5 }), { minLength: 1, maxLength: 7 });
  const buildBranch = (childCount, index) => [
    { id: `${index}`, level: 1, parentId: 'root' },
    ...Array.from({ length: childCount }, (_, childIndex) => ({
      id: `${index}.${childIndex}`,
      level: 2,
      parentId: `${index}`,
    })),
  ];
  const isApart = (first, second) =>
    Math.max(
      first.left - second.right,
      second.left - first.right,
      first.top - second.bottom,
      second.top - first.bottom,
    ) > -1e-6;

  fc.assert(
    fc.property(childCounts, (counts) => {
      const nodes = [{ id: 'root', level: 0, parentId: null }, ...counts.flatMap(buildBranch)];
      const footprints = layoutGraph(nodes).nodes.map(getFootprint);
      const overlapping = footprints.filter((first, index) =>
        footprints.slice(index + 1).some((second) => !isApart(first, second)),
      );
      expect(overlapping).toEqual([]);
    }),
    { seed: 8 },
  );
});
