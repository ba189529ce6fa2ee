import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../testing/renderApp';

const FILE = {
  uri: 'file:///cache/Connections.csv',
  name: 'Connections.csv',
  mimeType: 'text/csv',
  sizeBytes: 100,
};
const RESULT = {
  contactCount: 0,
  organizationCount: 0,
  acquaintanceCount: 1,
  suggestionCount: 0,
  skippedCount: 0,
};

function buildPerson(lastName, match, company = 'Kade') {
  const candidate = {
    contactId: `id-${lastName}`,
    name: lastName,
    roleTitle: '',
    organizationName: '',
  };
  return {
    connection: { firstName: '', lastName, profileUrl: '', email: '', company, position: '' },
    match,
    candidates: match === 'none' ? [] : [candidate],
  };
}

const PEOPLE = [
  buildPerson('Berg', 'email'),
  buildPerson('Smit', 'name'),
  buildPerson('Noor', 'none'),
  buildPerson('Vos', 'none', 'Molen'),
];

async function shareExport(response) {
  const app = await renderApp();
  app.platform.files.upload.mockResolvedValue({
    status: 200,
    ...response,
    body: JSON.stringify(response.body),
  });
  app.network.respondTo('POST', '/linkedin/import', { body: RESULT });
  await act(async () => app.platform.incomingShares.emit({ type: 'file', file: FILE }));
  return app;
}

function reviewPeople(people) {
  return shareExport({ body: { people, unnamedCount: 0, warnings: [] } });
}

async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function confirmImport() {
  await pressControl(/^Continue with/);
  await pressControl('Import');
}

async function listSentChoices(network) {
  await screen.findByText('Import finished');
  return network
    .listRequests('POST', '/linkedin/import')
    .flatMap(({ body }) => body.choices)
    .map(({ connection, contactId }) => [connection.lastName, contactId]);
}

test('sends only the certain matches unless the user chooses more', async () => {
  const { network } = await reviewPeople(PEOPLE);
  await confirmImport();
  expect(await listSentChoices(network)).toEqual([['Berg', 'id-Berg']]);
});

test('links a possible match that the user confirms', async () => {
  const { network } = await reviewPeople(PEOPLE);
  await pressControl('Possible 1', 'tab');
  await pressControl(/Smit/);
  await pressControl(/Link to Smit/, 'radio');
  await confirmImport();
  expect(await listSentChoices(network)).toContainEqual(['Smit', 'id-Smit']);
});

test('applies a bulk choice to the search results only', async () => {
  const { network } = await reviewPeople(PEOPLE);
  await pressControl('New 2', 'tab');
  await fireEvent.changeText(screen.getByLabelText('Search name or company'), 'molen');
  await pressControl('Select all');
  await confirmImport();
  expect(await listSentChoices(network)).toEqual([
    ['Berg', 'id-Berg'],
    ['Vos', undefined],
  ]);
});

test('resumes with the batch that failed', async () => {
  const { network } = await reviewPeople(
    Array.from({ length: 501 }, (_, index) => buildPerson(`Berg ${index}`, 'email')),
  );
  network.respondTo('POST', '/linkedin/import', ({ body }) =>
    body.choices.length === 500
      ? { body: RESULT }
      : { status: 422, body: { code: 'refused', message: 'Refused.' } },
  );
  await confirmImport();
  await screen.findByText('500 of 501 done. Refused.');
  await pressControl('Retry');
  await waitFor(() =>
    expect(
      network.listRequests('POST', '/linkedin/import').map(({ body }) => body.choices.length),
    ).toEqual([500, 1, 1]),
  );
});

test('shows why the server refused a file', async () => {
  await shareExport({
    status: 422,
    body: { code: 'invalid', message: 'This ZIP file is damaged.' },
  });
  expect(await screen.findByText('This ZIP file is damaged.')).toBeOnTheScreen();
});

test('is disabled offline', async () => {
  await renderApp({ route: ['LinkedInImport'], isOnline: false });
  expect(await screen.findByRole('button', { name: 'Choose the file' })).toBeDisabled();
});
