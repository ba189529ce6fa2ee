import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTransferCancelledError } from '../../platform/transferErrors';
import { createFakeFile } from '../../testing/createFakePlatform';
import { pressButton } from '../../testing/interactions';
import { recordQueryPlans } from '../../testing/recordQueryPlans';
import { buildRecord, TEST_COLLEAGUE, TEST_USER } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const organization = buildRecord('organizations', { name: 'Kade' });
const link = { linkedType: 'org', linkedId: organization.id };
const file = createFakeFile({ name: 'Price_list.pdf', mimeType: 'application/pdf' });

function buildDocument(fields) {
  return buildRecord('documents', {
    ...link,
    ownerId: undefined,
    category: '',
    fileName: 'file.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    version: 1,
    previousVersions: [],
    createdBy: TEST_USER.id,
    uploadedAt: '2021-03-01T09:00:00.000Z',
    ...fields,
  });
}

const contract = buildDocument({ title: 'Überlassung contract', category: 'Contract' });
const report = buildDocument({ title: 'Report', createdBy: TEST_COLLEAGUE.id });

const openContract = async () => userEvent.press(await screen.findByText(contract.title));

async function renderDocuments(documents = [contract, report], options = {}) {
  const records = { organizations: [organization], documents };
  const app = await renderApp({ records, route: ['Documents'], ...options });
  const body = { url: 'https://crm.example/downloads', fileName: 'file.pdf', mimeType: 'x/y' };
  app.network.respondTo('GET', `/documents/${contract.id}/download-url?version=1`, { body });
  return app;
}

const renderUpload = () => renderDocuments([], { route: ['DocumentUpload', { file, ...link }] });

test('offers an upload when there are no documents', async () => {
  await renderDocuments([]);

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upload' })).toBeOnTheScreen();
});

test('finds a document by the start of a word, ignoring accents', async () => {
  await renderDocuments();
  await screen.findByText('Report');

  await fireEvent.changeText(screen.getByLabelText('Search documents'), 'uberl');

  await waitFor(() => expect(screen.queryByText('Report')).not.toBeOnTheScreen());
  expect(screen.getByText('Überlassung contract')).toBeOnTheScreen();
});

test('leaves the files of archived mail out of the list', async () => {
  await renderDocuments([report, buildDocument({ title: 'Mail', linkedType: 'correspondence' })]);

  await screen.findByText('Report');

  expect(screen.queryByText('Mail')).not.toBeOnTheScreen();
});

test('lists documents from an index, without sorting', async () => {
  let listPlanSteps;
  const prepare = ({ platform }) => {
    listPlanSteps = recordQueryPlans(platform);
  };
  await renderDocuments([contract], { prepare });
  await pressButton('Contract');
  await screen.findByText(contract.title);

  const steps = await listPlanSteps(/FROM documents WHERE linked_type/);

  expect(steps).not.toHaveLength(0);
  expect(steps.filter((step) => !step.includes('INDEX documents_'))).toEqual([]);
});

test('opens a document again offline without a second download', async () => {
  const { platform, setOnline } = await renderDocuments();
  await openContract();
  await waitFor(() => expect(platform.files.open).toHaveBeenCalledTimes(1));
  await setOnline(false);

  await openContract();

  await waitFor(() => expect(platform.files.open).toHaveBeenCalledTimes(2));
  expect(platform.files.download).toHaveBeenCalledTimes(1);
});

test('says that a document that was never opened needs a connection', async () => {
  await renderDocuments([contract], { isOnline: false });

  await openContract();

  expect(await screen.findByText(/isn’t on your phone yet/)).toBeOnTheScreen();
});

test('offers no Delete on a document of a colleague', async () => {
  await renderDocuments();

  await pressButton('Actions for Report');

  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
});

test('moves a document to an open sale', async () => {
  const sale = buildRecord('sales', {
    title: 'Fleet sensors',
    organizationId: organization.id,
    stage: 'lead',
    amount: '100',
    currency: 'EUR',
  });
  const records = { organizations: [organization], documents: [contract], sales: [sale] };
  const { network } = await renderApp({ records, route: ['DocumentEditor', { id: contract.id }] });

  await userEvent.press(await screen.findByRole('radio', { name: 'Sale' }));
  await pressButton(/^Sale/);
  await userEvent.press(await screen.findByRole('radio', { name: /Fleet sensors/ }));
  await pressButton('Save');

  await waitFor(() =>
    expect(network.listRecords('documents')).toMatchObject([
      { linkedType: 'sale', linkedId: sale.id },
    ]),
  );
});

test('refuses a file over 25 MB before uploading it', async () => {
  const { platform } = await renderDocuments([]);
  const largeFile = createFakeFile({ name: 'Scan.pdf', sizeBytes: 25 * 1024 * 1024 + 1 });
  platform.documentPicker.pickFile.mockResolvedValue(largeFile);

  await pressButton('Upload');

  expect(await screen.findByText('“Scan.pdf” is larger than 25 MB.')).toBeOnTheScreen();
});

test('shows upload progress, and stays on the form after Cancel', async () => {
  const { platform } = await renderUpload();
  platform.files.upload.mockImplementation(
    ({ signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(createTransferCancelledError()));
      }),
  );
  await pressButton('Upload');
  await screen.findByText('Uploading · 0%');
  await act(async () => platform.files.upload.mock.calls[0][0].onProgress(0.4));
  expect(screen.getByText('Uploading · 40%')).toBeOnTheScreen();

  await pressButton('Cancel upload');

  await waitFor(() => expect(screen.queryByText(/Uploading/)).not.toBeOnTheScreen());
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Price list');
});

test('retries a failed upload with the same document id', async () => {
  const { platform } = await renderUpload();
  platform.files.upload.mockRejectedValue(new Error('connection lost'));
  await pressButton('Upload');
  await screen.findByText(/Can't reach the server/);

  await pressButton('Upload');

  await waitFor(() => expect(platform.files.upload).toHaveBeenCalledTimes(2));
  const [[first], [second]] = platform.files.upload.mock.calls;
  expect(second.fields.id).toBe(first.fields.id);
});
