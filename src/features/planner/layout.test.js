import { layOutDay } from './layout';

const DAY = '2027-03-22';

function buildActivity(time, durationMin) {
  return { startAt: new Date(`${DAY}T${time}`).toISOString(), durationMin };
}

function listColumns(activities) {
  return layOutDay(activities, DAY, 4).blocks.map((block) => [
    block.columnIndex,
    block.columnCount,
  ]);
}

test('gives consecutive activities the full width', () => {
  expect(listColumns([buildActivity('09:00', 60), buildActivity('10:00', 60)])).toEqual([
    [0, 1],
    [0, 1],
  ]);
});

test('puts overlapping activities side by side and reuses a free column', () => {
  const activities = ['09:00', '09:30', '10:00'].map((time) => buildActivity(time, 60));

  expect(listColumns(activities)).toEqual([
    [0, 2],
    [1, 2],
    [0, 2],
  ]);
});

test('counts the activities that need more columns than there are', () => {
  const activities = Array.from({ length: 5 }, () => buildActivity('09:15', 60));

  const { blocks, overflows } = layOutDay(activities, DAY, 2);

  expect(blocks).toHaveLength(2);
  expect(overflows).toEqual([{ hour: 9, count: 3 }]);
});

test('gives the extent of overlapping activities only', () => {
  const activities = ['09:00', '09:30', '14:00'].map((time) => buildActivity(time, 60));

  expect(layOutDay(activities, DAY, 2).overlaps).toEqual([
    { startMinute: 540, endMinute: 630, count: 2 },
  ]);
});

test('splits an activity at midnight', () => {
  const activity = buildActivity('23:00', 180);

  expect(layOutDay([activity], DAY, 4).blocks).toMatchObject([
    { startMinute: 1380, endMinute: 1440 },
  ]);
  expect(layOutDay([activity], '2027-03-23', 4).blocks).toMatchObject([
    { startMinute: 0, endMinute: 120 },
  ]);
});
