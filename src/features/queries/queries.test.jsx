import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../testing/interactions';
import { buildRecord, TEST_COLLEAGUE, TEST_USER } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const label = buildRecord('labels', { name: 'Customer' });
const saved = {
  id: '7b0c6c1e-55a2-4c56-9d0a-0d1f6f0e8a01',
  name: 'Quiet customers',
  entity: 'contact',
  ownerId: TEST_COLLEAGUE.id,
  shared: true,
  criteria: [
    { field: 'labels', op: 'in', value: [label.id] },
    { field: 'lastActivityAt', op: 'notInLastDays', value: 60 },
  ],
};

function renderQueries(route, options) {
  const items = [buildRecord('contacts', { firstName: 'Ana', lastName: 'Berg' })];
  return renderApp({
    records: { queries: [saved], labels: [label] },
    route,
    prepare: ({ network }) =>
      network.respondTo('POST', '/queries/preview', {
        body: { items, nextCursor: null, totalCount: 1 },
      }),
    ...options,
  });
}

test('describes the conditions of a saved query in words', async () => {
  await renderQueries(['Queries']);

  expect(
    await screen.findByText('Labels include Customer · Last activity is not in the last 60 days'),
  ).toBeOnTheScreen();
});

test('shows the results of a colleague’s query without an Edit button', async () => {
  await renderQueries(['QueryResults', { id: saved.id }], { role: 'sales' });

  expect(await screen.findByText('Ana Berg')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('blocks saving while a condition is incomplete', async () => {
  const criteria = [{ field: 'city', op: 'contains', value: '' }];
  await renderQueries(['QueryEditor', { initialValues: { name: 'City', criteria } }]);

  await pressButton('Save');

  expect(await screen.findByText('Fill this in, or remove the condition.')).toBeOnTheScreen();
});

test('sends a query that was saved offline after reconnecting', async () => {
  const criteria = [{ field: 'city', op: 'in', value: ['Delft', 'Ede'] }];
  const app = await renderQueries(['QueryEditor', { initialValues: { name: 'Near', criteria } }], {
    isOnline: false,
  });
  await pressButton('Save');
  await screen.findByText('City is one of Delft, Ede');

  await app.setOnline(true);

  await waitFor(() =>
    expect(app.network.listRecords('queries').at(-1)).toMatchObject({
      name: 'Near',
      criteria,
      ownerId: TEST_USER.id,
    }),
  );
});

test('offers a retry when an export cannot start', async () => {
  const { network } = await renderQueries(['QueryResults', { id: saved.id }]);
  network.respondTo('POST', '/exports', {
    status: 422,
    body: { code: 'too_many_rows', message: 'Narrow the list.' },
  });
  await screen.findByText('Ana Berg');
  await pressButton('Export');
  await pressButton(/Excel workbook/);
  await screen.findByText('Narrow the list.');

  await pressButton('Retry');

  await waitFor(() => expect(network.listRequests('POST', '/exports')).toHaveLength(2));
});
