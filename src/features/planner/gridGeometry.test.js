import {
  findBlock,
  findDropSlot,
  getEdgeScrollStep,
  getInitialHour,
  locatePoint,
} from './gridGeometry';

test('locates a point in a scrolled week', () => {
  const viewport = { width: 402, scrollOffset: 512, dayCount: 7 };

  expect(locatePoint({ x: 227, y: 108 }, viewport)).toEqual({ minute: 570, dayPosition: 3.5 });
});

test('finds the right one of two blocks that are side by side', () => {
  const blocks = [0, 1].map((columnIndex) => ({
    startMinute: 540,
    endMinute: 600,
    columnIndex,
    columnCount: 2,
  }));

  expect(findBlock([{ blocks }], { minute: 550, dayPosition: 0.7 })).toBe(blocks[1]);
});

test.each([
  [627, 600],
  [628, 615],
  [-40, 0],
  [1500, 1425],
])(
  'drops a block held 20 minutes below its start at minute %i on minute %i',
  (minute, expected) => {
    expect(findDropSlot({ minute, dayPosition: 0.5 }, 20, 1).startMinute).toBe(expected);
  },
);

test.each([
  [0, -12],
  [250, 0],
  [472, 6],
  [600, 12],
])('scrolls a 500-point grid, held at %i, by %i points a frame', (y, expected) => {
  expect(getEdgeScrollStep(y, 500)).toBe(expected);
});

test.each([
  [1, 6],
  [7, 7],
  [11, 8],
  [16, 14],
])('at hour %i the grid opens on hour %i', (currentHour, expected) => {
  expect(getInitialHour(currentHour)).toBe(expected);
});
