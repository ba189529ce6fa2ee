import { listReverseUpdates } from './buildBulkUpdate';

const bo = { id: 'bo', labels: ['customer'], ownerId: 'sanne' };
const finn = { id: 'finn', labels: ['prospect'], ownerId: 'daan' };

function summarizeUpdates(updates) {
  return updates.map(({ records, change }) => ({ ids: records.map(({ id }) => id), ...change }));
}

test('reverses a label change only on the records that it changed', () => {
  const change = { addLabels: ['customer'], removeLabels: ['prospect'] };

  expect(summarizeUpdates(listReverseUpdates([bo, finn], change))).toEqual([
    { ids: ['finn'], addLabels: ['prospect'], removeLabels: ['customer'] },
  ]);
});

test('returns each record to its own previous owner', () => {
  expect(summarizeUpdates(listReverseUpdates([bo, finn], { ownerId: 'noor' }))).toEqual([
    { ids: ['bo'], ownerId: 'sanne' },
    { ids: ['finn'], ownerId: 'daan' },
  ]);
});
