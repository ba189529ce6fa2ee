import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildRecord } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const organizations = [buildRecord('organizations', { name: 'Kade' })];

test('opens the editor of a step that is not done', async () => {
  await renderApp();

  await userEvent.press(await screen.findByRole('button', { name: /Your first organization/ }));

  expect(await screen.findByRole('heading', { name: 'New organization' })).toBeOnTheScreen();
});

test('marks a step as done once the workspace has its record', async () => {
  await renderApp({ records: { organizations } });

  expect(await screen.findByText('Added')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Your first organization/ })).toBeNull();
});

test('goes away when hidden', async () => {
  await renderApp();

  await userEvent.press(await screen.findByRole('button', { name: 'Hide Get started' }));

  await waitFor(() => expect(screen.queryByText('Get started')).toBeNull());
});

test('leads an admin to the address of the workspace', async () => {
  await renderApp({ role: 'admin' });

  await userEvent.press(await screen.findByRole('button', { name: /Your address and logo/ }));

  expect(await screen.findByRole('heading', { name: 'Company details' })).toBeOnTheScreen();
});

test('offers an import while the workspace has no contacts', async () => {
  await renderApp();

  await userEvent.press(await screen.findByRole('button', { name: /Already have a list/ }));

  expect(await screen.findByRole('heading', { name: 'Import' })).toBeOnTheScreen();
});
