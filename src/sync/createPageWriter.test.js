import { createPageWriter } from './createPageWriter';

/** Returns a writer whose transactions stay open until the test settles them. */
function createTestWriter() {
  const transactions = [];
  const localStore = {
    commit: (describeChange) =>
      new Promise((resolve, reject) => {
        const { recordsByEntity, statements } = describeChange();
        const [[, [, position]]] = statements;
        transactions.push({ ids: recordsByEntity.get('contacts'), position, resolve, reject });
      }),
  };
  return { transactions, writer: createPageWriter({ localStore, entityName: 'contacts' }) };
}

test('stores the pages that arrive during a write together, with the last position', async () => {
  const { transactions, writer } = createTestWriter();
  await writer.addPage(['a'], 1);
  await writer.addPage(['b'], 2);
  await writer.addPage(['c'], 3);

  transactions[0].resolve();
  writer.flush();
  await new Promise(setImmediate);

  expect(transactions).toMatchObject([
    { ids: ['a'], position: '1' },
    { ids: ['b', 'c'], position: '3' },
  ]);
});

test('stores no later page after a failed write', async () => {
  const { transactions, writer } = createTestWriter();
  await writer.addPage(['a'], 1);
  await writer.addPage(['b'], 2);

  transactions[0].reject(new Error('disk is full'));

  await expect(writer.flush()).rejects.toThrow('disk is full');
  expect(transactions).toHaveLength(1);
});
