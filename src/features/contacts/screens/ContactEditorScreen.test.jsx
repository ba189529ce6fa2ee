import { act, screen, waitFor } from '@testing-library/react-native';

import { readLocalValue, writeLocalValue } from '../../../database';
import { fillField, pressButton } from '../../../testing/interactions';
import { buildRecord } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

const contact = buildRecord('contacts', {
  firstName: 'Bo',
  lastName: 'Smit',
  email: 'bo@kade.example',
});
const contactPath = `/contacts/${contact.id}`;
const NEW_CONTACT_DRAFT_KEY = 'draft:ContactEditor:{}';
const EDIT_DRAFT_KEY = `draft:ContactEditor:${JSON.stringify({ id: contact.id })}`;

function renderEditor(params, records) {
  return renderApp({
    records: { contacts: [contact], ...records },
    route: ['ContactEditor', params],
  });
}

async function waitForRequestBody(app, method, path) {
  await waitFor(() => expect(app.network.listRequests(method, path)).toHaveLength(1));
  return app.network.listRequests(method, path)[0].body;
}

/** Reopens a draft that was typed before a colleague changed the same field. */
async function restoreOutdatedDraft() {
  const app = await renderApp({ records: { contacts: [contact] } });
  const [{ updatedAt: baseUpdatedAt }] = app.network.listRecords('contacts');
  const draft = { values: { mobilePhone: '+31 6 1234' }, baseUpdatedAt };
  await act(() => writeLocalValue(app.getAccount().database, EDIT_DRAFT_KEY, draft));
  app.network.changeRecord('contacts', { id: contact.id, mobilePhone: '+31 6 9999' });
  await app.synchronize();
  await app.navigate('ContactEditor', { id: contact.id });
  await screen.findByDisplayValue('+31 6 1234');
  return { app, baseUpdatedAt };
}

test('requires a last name', async () => {
  await renderEditor();

  await pressButton('Save');

  expect(await screen.findByText('Enter a last name.')).toBeOnTheScreen();
});

test('refuses a malformed e-mail address', async () => {
  await renderEditor({ id: contact.id });

  await fillField('E-mail', 'bo@kade');
  await pressButton('Save');

  expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen();
});

test('offers the existing contact for a duplicate e-mail address in another case', async () => {
  await renderEditor();
  await fillField('Last name', 'Berg');
  await fillField('E-mail', ' BO@Kade.example ');
  await pressButton('Save');
  expect(await screen.findByText('Bo Smit already has this e-mail address.')).toBeOnTheScreen();

  await pressButton('Open Bo Smit');

  expect(await screen.findByRole('heading', { name: 'Bo Smit' })).toBeOnTheScreen();
});

test('creates the first employment with the contact', async () => {
  const organization = buildRecord('organizations', { name: 'Kade' });
  const initialValues = { organizationId: organization.id };
  const app = await renderEditor({ initialValues }, { organizations: [organization] });

  await fillField('Last name', 'Berg');
  await fillField('Role', 'Buyer');
  await pressButton('Save');

  const { id: contactId } = await waitForRequestBody(app, 'POST', '/contacts');
  expect(await waitForRequestBody(app, 'POST', '/employments')).toMatchObject({
    contactId,
    organizationId: organization.id,
    roleTitle: 'Buyer',
    isPrimary: true,
  });
});

test('sends only the changed field, with the updatedAt that the form opened with', async () => {
  const app = await renderEditor({ id: contact.id });
  const [{ updatedAt }] = app.network.listRecords('contacts');
  await fillField('Mobile', '+31 6 1234');
  app.network.changeRecord('contacts', { id: contact.id, firstName: 'Bodil' });
  await app.synchronize();

  await pressButton('Save');

  expect(await waitForRequestBody(app, 'PATCH', contactPath)).toEqual({
    mobilePhone: '+31 6 1234',
    updatedAt,
  });
});

test('opens More details when a field inside it is invalid', async () => {
  await renderEditor({ id: contact.id });
  await pressButton('More details');
  await fillField('Out of touch after', '3');
  await pressButton('More details');

  await pressButton('Save');

  expect(await screen.findByText('Enter a whole number from 7 to 365.')).toBeOnTheScreen();
});

test('keeps the typed text when the user declines to discard it', async () => {
  await renderEditor();
  await fillField('Last name', 'Berg');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Berg');
});

test('removes the draft when the user discards the changes', async () => {
  const app = await renderEditor();
  const readDraft = () => readLocalValue(app.getAccount().database, NEW_CONTACT_DRAFT_KEY);
  await fillField('Last name', 'Berg');
  await waitFor(async () => expect(await readDraft()).toEqual({ values: { lastName: 'Berg' } }));

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByLabelText('Last name')).not.toBeOnTheScreen());
  expect(await readDraft()).toBeNull();
});

test('empties a restored draft on Start over', async () => {
  const app = await renderApp();
  const { database } = app.getAccount();
  await act(() =>
    writeLocalValue(database, NEW_CONTACT_DRAFT_KEY, { values: { lastName: 'Berg' } }),
  );
  await app.navigate('ContactEditor');
  await screen.findByDisplayValue('Berg');

  await pressButton('Start over');

  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('');
});

test('stores the updatedAt of the record with a draft', async () => {
  const app = await renderEditor({ id: contact.id });
  const [{ updatedAt }] = app.network.listRecords('contacts');

  await fillField('Mobile', '+31 6 1234');

  await waitFor(async () =>
    expect(await readLocalValue(app.getAccount().database, EDIT_DRAFT_KEY)).toEqual({
      values: { mobilePhone: '+31 6 1234' },
      baseUpdatedAt: updatedAt,
    }),
  );
});

test('saves a restored draft with the updatedAt that it was typed against', async () => {
  const { app, baseUpdatedAt } = await restoreOutdatedDraft();

  await pressButton('Save');

  expect(await waitForRequestBody(app, 'PATCH', contactPath)).toEqual({
    mobilePhone: '+31 6 1234',
    updatedAt: baseUpdatedAt,
  });
});

test('saves with the current updatedAt after Start over', async () => {
  const { app } = await restoreOutdatedDraft();
  const [{ updatedAt }] = app.network.listRecords('contacts');
  await pressButton('Start over');
  await fillField('First name', 'Bodil');

  await pressButton('Save');

  expect(await waitForRequestBody(app, 'PATCH', contactPath)).toEqual({
    firstName: 'Bodil',
    updatedAt,
  });
});

test('a new contact starts with the cursor in the first name', async () => {
  await renderEditor();

  expect(await screen.findByLabelText('First name')).toHaveProp('autoFocus', true);
});
