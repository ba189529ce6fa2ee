import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../testing/interactions';
import { buildJob, buildPerson } from '../../testing/network';
import { buildRecord } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { buildConcernTree } from './concernTree';

const group = buildRecord('organizations', { name: 'Kade Group' });
const child = buildRecord('organizations', { name: 'Kade Ports', parentId: group.id });
const organizations = [group, child];
const route = ['OrganizationDetail', { id: group.id, tab: 'concern' }];

function buildTree(data) {
  const defaults = { members: organizations, employments: [], sales: [], currency: 'EUR' };
  return buildConcernTree({ rootId: group.id, ...defaults, ...data });
}

test('counts a person with two jobs in a branch once', () => {
  const employments = organizations.map(({ id }) => ({ organizationId: id, contactId: 'bo' }));

  expect(buildTree({ employments }).map((row) => row.contactCount)).toEqual([1, 1]);
});

test('rolls up sales and keeps a currency without a rate apart', () => {
  const sales = [
    { organizationId: group.id, amount: '1000', currency: 'EUR', rate: null },
    { organizationId: child.id, amount: '100000', currency: 'JPY', rate: '0.006' },
    { organizationId: child.id, amount: '50', currency: 'USD', rate: null },
  ].map((sale) => ({ ...sale, isOpen: 1 }));

  expect(buildTree({ sales })[0].open).toEqual([
    { currency: 'EUR', amount: '1600.00' },
    { currency: 'USD', amount: '50.00' },
  ]);
});

test('lists each company once while pending edits form a cycle', () => {
  expect(buildTree({ members: [{ ...group, parentId: child.id }, child] })).toHaveLength(2);
});

test('lets only an admin arrange the concern', async () => {
  await renderApp({ records: { organizations }, route, role: 'sales' });

  expect(await screen.findByText('Kade Ports')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Arrange|Add company/ })).toBeNull();
});

test('detaches a company', async () => {
  const { network } = await renderApp({ records: { organizations }, route, role: 'admin' });
  await pressButton('Arrange Kade Ports');

  await pressButton(/Detach from the concern/);

  await waitFor(() =>
    expect(network.listRecords('organizations').map(({ parentId }) => parentId)).toEqual([
      null,
      null,
    ]),
  );
});

test('warns when open sales depend on one current contact', async () => {
  const contacts = [buildPerson('Bo', 'Smit'), buildPerson('Ana', 'Berg')];
  const employments = [
    buildJob(contacts[0], child),
    buildJob(contacts[1], child, '2020-01-01', '2021-01-01'),
  ];
  const fields = { title: 'Cranes', stage: 'lead', amount: '10', currency: 'EUR', probability: 10 };
  const sales = [buildRecord('sales', { ...fields, organizationId: child.id })];
  await renderApp({
    records: { organizations, contacts, employments, sales },
    route: ['OrganizationDetail', { id: child.id }],
  });

  expect(await screen.findByText(/1 open sale, and only one current contact/)).toBeOnTheScreen();
});
