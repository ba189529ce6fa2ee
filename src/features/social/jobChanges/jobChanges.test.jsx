import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../testing/interactions';
import { buildRecord } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

const kade = buildRecord('organizations', { name: 'Kade' });
const molen = buildRecord('organizations', { name: 'Molen' });
const ana = buildRecord('contacts', {
  firstName: 'Ana',
  lastName: 'Berg',
  email: 'ana@kade.example',
});
const employment = buildRecord('employments', {
  contactId: ana.id,
  organizationId: kade.id,
  roleTitle: 'Buyer',
  isPrimary: true,
});

async function renderSuggestion(fields, { employments = [employment], ...options } = {}) {
  const suggestion = buildRecord('job-suggestions', {
    contactId: ana.id,
    company: 'Molen',
    position: 'Director',
    organizationId: null,
    status: 'open',
    ...fields,
  });
  const records = {
    organizations: [kade, molen],
    contacts: [ana],
    employments,
    'job-suggestions': [suggestion],
  };
  return { suggestion, ...(await renderApp({ records, ...options })) };
}

async function acceptAndSave(network) {
  const path = `/contacts/${ana.id}/change-job`;
  network.respondTo('POST', path, { body: { changes: [] } });
  await pressButton('Accept the job change of Ana Berg');
  await pressButton('Save');
  await waitFor(() => expect(network.listRequests('POST', path)).toHaveLength(1));
  return network.listRequests('POST', path)[0].body;
}

test('accepting on Home fills in Changed jobs', async () => {
  const { network, suggestion } = await renderSuggestion();

  expect(await acceptAndSave(network)).toMatchObject({
    suggestionId: suggestion.id,
    endedEmployment: { id: employment.id },
    newEmployment: { organizationId: molen.id, roleTitle: 'Director' },
  });
});

test('a new role at the same employer keeps the e-mail address', async () => {
  const { network } = await renderSuggestion({ company: 'Kade', organizationId: kade.id });

  expect(await acceptAndSave(network)).toMatchObject({ moveEmailToOther: false });
});

test('dismissing works offline', async () => {
  await renderSuggestion({}, { isOnline: false, route: ['JobChanges'] });
  await pressButton('Dismiss the job change of Ana Berg');

  expect(await screen.findByText('No open job changes')).toBeOnTheScreen();
});

test('a job that someone entered by hand is no longer suggested', async () => {
  await renderSuggestion({ company: 'Kade', position: 'buyer' }, { route: ['JobChanges'] });

  expect(await screen.findByText('No open job changes')).toBeOnTheScreen();
});

test('a return to a former job is suggested', async () => {
  const formerEmployment = { ...employment, isPrimary: false, endDate: '2015-06-30' };
  await renderSuggestion(
    { company: 'Kade', position: 'Buyer' },
    { employments: [formerEmployment], route: ['JobChanges'] },
  );

  expect(
    await screen.findByRole('button', { name: 'Accept the job change of Ana Berg' }),
  ).toBeOnTheScreen();
});
