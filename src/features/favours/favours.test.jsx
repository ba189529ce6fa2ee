import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildRecord } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { calculateBalance } from './balance';

const contact = buildRecord('contacts', { firstName: 'Bo', lastName: 'Smit' });
const kade = buildRecord('organizations', { name: 'Kade' });
const employment = buildRecord('employments', {
  contactId: contact.id,
  organizationId: kade.id,
  startDate: '2020-01-01',
  endDate: '2020-06-30',
});
const buildFavour = (description, date) =>
  buildRecord('favours', {
    contactId: contact.id,
    direction: 'given',
    description,
    date,
    value: null,
  });
const records = {
  contacts: [contact],
  organizations: [kade],
  employments: [employment],
  favours: [
    buildFavour('Tickets', '2020-06-30'),
    buildFavour('Dinner', '2020-07-01'),
    buildFavour('Reference', '2021-02-01'),
  ],
};

test('adds values exactly and counts favours without one', () => {
  const favours = ['0.1', '0.2', null].map((value) => ({ direction: 'given', value }));

  expect(calculateBalance(favours)).toEqual({
    given: { count: 3, value: '0.3' },
    received: { count: 0, value: '0' },
  });
});

test('offers to add the first favour of a contact', async () => {
  await renderApp({
    records: { contacts: [contact] },
    route: ['ContactDetail', { id: contact.id, tab: 'favours' }],
  });

  expect(await screen.findByText('No favours yet')).toBeOnTheScreen();
});

test('counts a favour for the organization where the contact worked on its date', async () => {
  await renderApp({ records, route: ['Favours', { organizationId: kade.id }] });

  expect(await screen.findByText('Tickets')).toBeOnTheScreen();
  expect(screen.queryByText('Dinner')).toBeNull();
});

test.each([
  ['given', 'Balance: 1 more given · €80.50 more given'],
  ['received', 'Balance: 1 more received · €80.50 more received'],
])('names the direction of a value that was %s', async (direction, expected) => {
  const favours = [{ ...buildFavour('Tickets', '2020-06-30'), direction, value: '80.5' }];
  await renderApp({ records: { ...records, favours }, route: ['Favours'] });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('shows the latest year first and another on request', async () => {
  await renderApp({ records, route: ['Favours'] });
  await screen.findByText('Reference');

  await userEvent.press(screen.getByText('2020'));

  expect(await screen.findByText('Dinner')).toBeOnTheScreen();
  expect(screen.queryByText('Reference')).toBeNull();
});

test.each([
  ['1.250,75', '1250.75'],
  ['', null],
])('sends the typed value "%s" as %s', async (text, expected) => {
  const route = ['FavourEditor', { initialValues: { contactId: contact.id } }];
  const { network } = await renderApp({ records: { contacts: [contact] }, route });
  await userEvent.paste(await screen.findByLabelText('What was it?'), 'Wine');
  await userEvent.paste(screen.getByLabelText('Value in EUR'), text);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(network.listRecords('favours')).toMatchObject([{ value: expected }]));
});

test('refuses a value that is not an amount', async () => {
  await renderApp({ records, route: ['FavourEditor', { id: records.favours[0].id }] });
  await userEvent.paste(await screen.findByLabelText('Value in EUR'), 'a lot');

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/Enter an amount of 0 or more/)).toBeOnTheScreen();
});
