import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

const template = {
  id: '3f1a0c52-8f0b-4f4e-a7d1-52b1d6a7c901',
  name: 'Welcome',
  shared: true,
  fieldNames: ['Roepnaam'],
  mapping: {},
  fileName: 'Welcome.docx',
  sizeBytes: 2048,
  version: 1,
};
const editorRoute = ['WordTemplateEditor', { id: template.id }];

function renderTemplate(route, role = 'marketing') {
  const items = [{ name: 'firstName', label: 'First name', group: 'Contact' }];
  return renderApp({
    records: { 'word-templates': [template] },
    route,
    role,
    prepare: ({ network }) => network.respondTo('GET', '/word-fields', { body: { items } }),
  });
}

test('saves the field that the user matches to an unknown name', async () => {
  const { network } = await renderTemplate(editorRoute);

  await fireEvent.press(await screen.findByRole('button', { name: /Roepnaam/ }));
  await fireEvent.press(await screen.findByRole('radio', { name: /First name/ }));
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(network.listRecords('word-templates')[0].mapping).toEqual({ Roepnaam: 'firstName' }),
  );
});

test('shows a shared template read-only to an account manager', async () => {
  await renderTemplate(editorRoute, 'sales');

  expect(await screen.findByText('Roepnaam')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('asks to match the fields before merging', async () => {
  await renderTemplate(['WordMerge', { name: 'All', selection: { entity: 'contact' } }]);

  expect(await screen.findByRole('button', { name: 'Match 1 field first' })).toBeOnTheScreen();
});
