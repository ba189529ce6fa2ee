import { findDropStage } from './dropTarget';

const board = { width: 400, height: 600, columnWidth: 300, scrollOffset: 316 };

test.each([
  ['the visible column', { x: 100, y: 200 }, 'proposal'],
  ['the edge of the next column', { x: 380, y: 200 }, 'negotiation'],
  ['the first slot of the tray', { x: 10, y: 560 }, 'lead'],
  ['the last slot of the tray', { x: 400, y: 560 }, 'lost'],
  ['the area above the board', { x: 100, y: -10 }, null],
])('a drop on %s', (_name, point, expected) => {
  expect(findDropStage(point, board)).toBe(expected);
});
