import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord } from '../../../../testing/records';
import { renderApp } from '../../../../testing/renderApp';
import { buildSale, getDate, organization, pressElement } from '../../../../testing/sales';

const contact = buildRecord('contacts', { firstName: 'Bo', lastName: 'Berg' });
const sale = buildSale({ contactId: contact.id, expectedClose: getDate(-1) });

function renderRoute(route, records) {
  return renderApp({
    records: { organizations: [organization], contacts: [contact], sales: [sale], ...records },
    route,
  });
}

test('the global search lists sales with their organization', async () => {
  const app = await renderRoute(['Search']);
  const body = { contacts: [], organizations: [], sales: [sale] };
  app.network.respondTo('GET', '/search', { body });

  await fireEvent.changeText(await screen.findByRole('searchbox'), 'sens');

  expect(await screen.findByText('Molen · Lead')).toBeOnTheScreen();
});

test('the meeting brief shows the organization’s open sales with their flag', async () => {
  const meeting = buildRecord('activities', {
    type: 'meeting',
    subject: 'Review',
    startAt: new Date(Date.now() + 3_600_000).toISOString(),
    organizationId: organization.id,
  });

  await renderRoute(['ActivityDetail', { id: meeting.id }], { activities: [meeting] });

  expect(await screen.findByText('Close date passed · Lead')).toBeOnTheScreen();
});

test('a sale added from a contact starts with their employer', async () => {
  const job = { contactId: contact.id, organizationId: organization.id, endDate: null };
  await renderRoute(['ContactDetail', { id: contact.id, tab: 'sales' }], {
    employments: [buildRecord('employments', job)],
  });

  await pressElement('button', 'Add a sale');

  expect(await screen.findByRole('button', { name: 'Organization, Molen' })).toBeOnTheScreen();
});
