import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import serverFields from '../../../server/internal/mergefield/testdata/fields.json';
import { fillField } from '../../testing/interactions';
import { FINN, pressButton } from '../../testing/mail';
import { buildRecord } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { MERGE_FIELDS } from './mergeFields';

const SHARED_TEMPLATE = buildRecord('templates', {
  kind: 'letter',
  name: 'Notice',
  subject: '',
  body: 'Dear {{firstName}}',
  shared: true,
});

test('the merge fields are those of the server', () => {
  expect(MERGE_FIELDS).toEqual(serverFields);
});

test('an unknown field blocks saving', async () => {
  await renderApp({ route: ['TemplateEditor', { kind: 'email' }] });
  await fillField('Name', 'Intro');
  await fillField('Text', '<p>Hi {{nickname}}</p>');
  await pressButton('Save');
  expect(await screen.findByText(/^{{nickname}} isn’t a merge field/)).toBeOnTheScreen();
});

test('the picker inserts a field at the cursor', async () => {
  await renderApp({ route: ['TemplateEditor', { kind: 'letter' }] });
  await fillField('Text', 'Dear ,');
  await fireEvent(screen.getByLabelText('Text'), 'selectionChange', {
    nativeEvent: { selection: { start: 5, end: 5 } },
  });
  await pressButton('Insert a field');
  await pressButton('First name');
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Dear {{firstName}},');
});

test('a template of an account manager is saved as private', async () => {
  const { network } = await renderApp({ route: ['TemplateEditor', { kind: 'label' }] });
  await fillField('Name', 'Mine');
  await pressButton('Save');
  await waitFor(() =>
    expect(network.listRecords('templates')).toMatchObject([{ kind: 'label', shared: false }]),
  );
});

test('an account manager previews a shared template on a contact instead of editing it', async () => {
  const { network } = await renderApp({
    records: { templates: [SHARED_TEMPLATE], contacts: [FINN] },
    route: ['Templates', { kind: 'letter' }],
  });
  network.respondTo('POST', '/templates/merge', ({ body }) => ({
    body: { subject: '', body: body.contactId === FINN.id ? 'Dear Finn' : 'Dear', emptyFields: [] },
  }));

  await pressButton(/Notice/);

  expect(await screen.findByText('Dear Finn')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('a preview says that it needs a connection', async () => {
  await renderApp({ route: ['TemplatePreview', { template: SHARED_TEMPLATE }], isOnline: false });
  expect(await screen.findByText('A preview needs a connection.')).toBeOnTheScreen();
});
