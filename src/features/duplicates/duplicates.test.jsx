import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../testing/interactions';
import { recordQueryPlans } from '../../testing/recordQueryPlans';
import { buildRecord } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const contacts = ['Zoë', 'Zoe'].map((firstName) =>
  buildRecord('contacts', { firstName, lastName: 'Berg' }),
);

async function typeDuplicateContact(options) {
  const app = await renderApp({
    records: { contacts: [contacts[0]] },
    route: ['ContactEditor'],
    ...options,
  });
  await userEvent.paste(await screen.findByLabelText('First name'), 'zoe');
  await userEvent.paste(screen.getByLabelText('Last name'), 'berg');
  await screen.findByText('You may already have this contact');
  return app;
}

test('warns offline of a contact with the typed name and opens it', async () => {
  await typeDuplicateContact({ isOnline: false });

  await pressButton(/Zoë Berg/);

  expect(await screen.findByRole('button', { name: 'Edit contact' })).toBeOnTheScreen();
});

test('saves a contact in spite of the warning', async () => {
  const { network } = await typeDuplicateContact();

  await pressButton('Save');

  await waitFor(() => expect(network.listRecords('contacts')).toHaveLength(2));
});

test('warns of an organization with the typed website', async () => {
  const kade = buildRecord('organizations', { name: 'Kade', website: 'https://kade.example' });
  await renderApp({ records: { organizations: [kade] }, route: ['OrganizationEditor'] });

  await userEvent.paste(await screen.findByLabelText('Website'), 'www.kade.example');

  expect(await screen.findByText('Same website')).toBeOnTheScreen();
});

test('finds similar records and pairs without scanning a table', async () => {
  let listPlanSteps;
  const prepare = ({ platform }) => {
    listPlanSteps = recordQueryPlans(platform);
  };
  const { navigate } = await typeDuplicateContact({ prepare });
  await navigate('Duplicates');
  await screen.findByText('No duplicates found');

  const steps = await listPlanSteps(/contacts_match_keys/);

  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH entry USING PRIMARY KEY/));
  expect(steps.filter((step) => /^SCAN (entry|record|one|other|distinct)/.test(step))).toEqual([]);
});

test('lists the phone numbers of a pair one a line', async () => {
  const phones = { mobilePhone: '06 5550 0210', phone: '076 555 0162' };
  await renderApp({
    records: { contacts: contacts.map((contact) => ({ ...contact, ...phones })) },
    route: ['Duplicates'],
  });

  expect(
    await screen.findAllByText('06 5550 0210\n076 555 0162', { normalizer: (text) => text }),
  ).toHaveLength(2);
});

test('hides a pair that is marked as not a duplicate, and tells the workspace', async () => {
  const { network } = await renderApp({ records: { contacts }, route: ['Duplicates'] });
  await screen.findByText('Same name');

  await pressButton('Not a duplicate');

  expect(await screen.findByText('No duplicates found')).toBeOnTheScreen();
  await waitFor(() =>
    expect(network.listRecords('distinct-pairs')).toMatchObject([
      { recordType: 'contact', firstId: contacts[0].id, secondId: contacts[1].id },
    ]),
  );
});
