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
