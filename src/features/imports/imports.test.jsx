import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeFile } from '../../testing/createFakePlatform';
import { pressButton } from '../../testing/interactions';
import { TEST_USER } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const file = createFakeFile({ name: 'people.csv', mimeType: 'text/csv' });

function buildImport({ preview, ...fields } = {}) {
  return {
    id: 'first',
    userId: TEST_USER.id,
    entity: 'contact',
    fileName: 'people.csv',
    hasFile: true,
    mapping: { Surname: 'lastName' },
    status: 'pending',
    rowCount: 1,
    created: 0,
    updated: 0,
    skipped: 0,
    errors: [],
    warnings: [],
    createdAt: '2027-01-12T09:00:00.000Z',
    ...fields,
    preview: {
      fields: [
        { key: 'lastName', label: 'Last name', kind: 'text' },
        { key: 'country', label: 'Country', kind: 'country' },
      ],
      columns: [
        { header: 'Surname', sampleValues: ['Berg'] },
        { header: 'Nation', sampleValues: ['DE'] },
      ],
      questions: [],
      sheetNames: [],
      rows: [
        { row: 2, outcome: 'created', reason: '', values: { lastName: 'Berg', country: 'DE' } },
      ],
      created: 1,
      updated: 0,
      skipped: 0,
      errors: [],
      warnings: [],
      ...preview,
    },
  };
}

async function shareFile(status, body) {
  const app = await renderApp();
  app.platform.files.upload.mockResolvedValue({ status, body: JSON.stringify(body) });
  app.network.respondTo('POST', '/imports/first/preview', { body });
  await act(async () => app.platform.incomingShares.emit({ type: 'file', file }));
  return app;
}

function renderSummary(fields) {
  return renderApp({
    route: ['ImportDetail', { id: 'first' }],
    prepare: ({ network }) =>
      network.respondTo('GET', '/imports/first', { body: buildImport(fields) }),
  });
}

test('disables choosing a file while offline', async () => {
  await renderApp({ route: ['Imports'], isOnline: false });

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeDisabled();
});

test('shows why the server refuses a file', async () => {
  await shareFile(422, {
    code: 'validation_failed',
    message: 'This file has more than 10,000 rows.',
  });

  expect(await screen.findByText('This file has more than 10,000 rows.')).toBeOnTheScreen();
});

test('names the required field that no column provides', async () => {
  await shareFile(201, buildImport({ mapping: {} }));

  expect(await screen.findByText(/A new contact needs a last name/)).toBeOnTheScreen();
});

test('previews with the field that the user chose for a column', async () => {
  const { network } = await shareFile(201, buildImport());

  await pressButton(/Nation/);
  await fireEvent.press(await screen.findByRole('radio', { name: /Country/ }));
  await pressButton('Check 1 row');

  expect(await screen.findByText('Germany')).toBeOnTheScreen();
  expect(network.listRequests('POST', '/imports/first/preview')[0].body.mapping).toEqual({
    Surname: 'lastName',
    Nation: 'country',
  });
});

test('runs only after an ambiguous number is settled', async () => {
  const questions = [{ option: 'decimalSeparator', header: 'Amount', value: '1.250' }];
  const { network } = await shareFile(201, buildImport({ preview: { questions } }));
  await pressButton('Check 1 row');
  expect(await screen.findByRole('button', { name: 'Import 1 contact' })).toBeDisabled();

  await fireEvent.press(screen.getByRole('radio', { name: /^1250/ }));
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Import 1 contact' })).toBeEnabled(),
  );
  await pressButton('Import 1 contact');

  await waitFor(() =>
    expect(network.listRequests('POST', '/imports/first/run')[0].body.options).toEqual({
      decimalSeparator: 'comma',
    }),
  );
});

test('shares the skipped rows as a workbook', async () => {
  const { platform } = await renderSummary({
    status: 'done',
    skipped: 1,
    errors: [{ row: 4, reason: 'It has no last name.' }],
  });

  await pressButton('Share as a file to correct');

  await waitFor(() =>
    expect(platform.share.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Skipped rows.xlsx' }),
    ),
  );
});

test('resumes an import that stopped', async () => {
  const { network } = await renderSummary({ status: 'failed', message: 'Something went wrong.' });
  network.respondTo('POST', '/imports/first/run', { status: 202, body: {} });

  await pressButton('Continue where it stopped');

  await waitFor(() => expect(network.listRequests('POST', '/imports/first/run')).toHaveLength(1));
});
