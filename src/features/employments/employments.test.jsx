import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const kade = buildRecord('organizations', { name: 'Kade' });
const molen = buildRecord('organizations', { name: 'Molen' });
const bo = buildRecord('contacts', { firstName: 'Bo', lastName: 'Smit' });
const finn = buildRecord('contacts', { firstName: 'Finn', lastName: 'Berg' });
const currentEmployment = buildRecord('employments', {
  contactId: bo.id,
  organizationId: kade.id,
  roleTitle: 'Buyer',
  startDate: '2020-01-01',
  isPrimary: true,
});
const pastEmployment = buildRecord('employments', {
  contactId: finn.id,
  organizationId: kade.id,
  roleTitle: 'Planner',
  startDate: '2015-01-01',
  endDate: '2018-12-31',
});

function renderRoute(name, params) {
  return renderApp({
    records: {
      organizations: [kade, molen],
      contacts: [bo, finn],
      employments: [currentEmployment, pastEmployment],
    },
    route: [name, params],
  });
}

async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function pickDate(label, date) {
  await pressControl('button', new RegExp(`^${label},`));
  await fireEvent(screen.getByLabelText(`${label} picker`), 'confirm', date);
}

describe('editor', () => {
  test('requires an organization and a start date', async () => {
    await renderRoute('EmploymentEditor', { initialValues: { contactId: bo.id } });

    await pressControl('button', 'Save');

    expect(await screen.findByText('Choose an organization.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a start date.')).toBeOnTheScreen();
  });

  test('clears the date error when the start date moves before the end date', async () => {
    await renderRoute('EmploymentEditor', { id: currentEmployment.id });
    await pickDate('End date', new Date(2019, 5, 1));
    await screen.findByText("The end date can't be before the start date.");

    await pickDate('Start date', new Date(2019, 0, 1));

    await waitFor(() => expect(screen.queryByText(/can't be before/)).not.toBeOnTheScreen());
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('never saves a past employment as primary', async () => {
    const initialValues = {
      contactId: bo.id,
      organizationId: molen.id,
      startDate: '2010-01-01',
      endDate: '2012-01-01',
      isPrimary: true,
    };
    const app = await renderRoute('EmploymentEditor', { initialValues });

    await pressControl('button', 'Save');

    await waitFor(() =>
      expect(app.network.listRequests('POST', '/employments')).toMatchObject([
        { body: { isPrimary: false } },
      ]),
    );
  });

  test('creates an organization from the name typed in the picker', async () => {
    await renderRoute('EmploymentEditor', { initialValues: { contactId: bo.id } });
    await pressControl('button', /^Organization,/);

    await fireEvent.changeText(screen.getByLabelText('Search organizations'), 'Sluis');
    await pressControl('button', 'Create “Sluis”');

    expect(await screen.findByRole('button', { name: 'Organization, Sluis' })).toBeOnTheScreen();
  });
});

describe('Changed jobs', () => {
  test('requires a new organization when no job ends', async () => {
    await renderRoute('ChangeJob', { contactId: finn.id });

    await pressControl('button', 'Save');

    expect(await screen.findByText('Choose the new organization.')).toBeOnTheScreen();
  });

  test('refuses an end date before the old job started', async () => {
    await renderRoute('ChangeJob', { contactId: bo.id });

    await pickDate('End date', new Date(2019, 5, 1));

    expect(await screen.findByText(/can't be before the start date/)).toBeOnTheScreen();
  });
});

describe("an organization's Contacts tab", () => {
  test('lists only current contacts at first', async () => {
    await renderRoute('OrganizationDetail', { id: kade.id, tab: 'contacts' });

    expect(await screen.findByText('Buyer')).toBeOnTheScreen();
    expect(screen.queryByText('Planner')).not.toBeOnTheScreen();
  });

  test('lists former contacts with their dates', async () => {
    await renderRoute('OrganizationDetail', { id: kade.id, tab: 'contacts' });

    await pressControl('tab', 'Former');

    expect(await screen.findByText('Jan 2015 – Dec 2018')).toBeOnTheScreen();
    expect(screen.queryByText('Buyer')).not.toBeOnTheScreen();
  });

  test('counts an employment on its end date', async () => {
    await renderRoute('OrganizationDetail', { id: kade.id, tab: 'contacts' });
    await pressControl('tab', 'On a date');

    await pickDate('Worked here on', new Date(2018, 11, 31));

    expect(await screen.findByText('Jan 2015 – Dec 2018')).toBeOnTheScreen();
    expect(screen.queryByText('Buyer')).not.toBeOnTheScreen();
  });

  test('offers to add the first contact', async () => {
    await renderRoute('OrganizationDetail', { id: molen.id, tab: 'contacts' });

    expect(await screen.findByText('No contacts here yet')).toBeOnTheScreen();
  });
});
