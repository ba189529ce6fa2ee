import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

async function renderSearch(response) {
  const app = await renderApp({ route: ['Search'] });
  app.network.respondTo('GET', '/search', response);
  await fireEvent.changeText(await screen.findByLabelText('Search everything'), 'kade');
}

test('lists the matches by kind', async () => {
  const contacts = [buildRecord('contacts', { firstName: 'Bo', lastName: 'Smit' })];
  const organizations = [buildRecord('organizations', { name: 'Kade' })];

  await renderSearch({ body: { contacts, organizations } });

  expect(await screen.findByText('Bo Smit')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Organizations' })).toBeOnTheScreen();
});

test('shows a skeleton until the server answers', async () => {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  await renderSearch(() => response);
  const skeleton = await screen.findByRole('progressbar', { name: 'Loading' });

  resolveResponse({ body: { contacts: [], organizations: [] } });

  await waitFor(() => expect(skeleton).not.toBeOnTheScreen());
});

test('says so when nothing matches', async () => {
  await renderSearch({ body: { contacts: [], organizations: [] } });

  expect(await screen.findByText(/Nothing matches “kade”/)).toBeOnTheScreen();
});

test('offers Retry when the search fails', async () => {
  await renderSearch({ status: 422, body: { code: 'invalid', message: 'Not accepted.' } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('is disabled offline', async () => {
  await renderApp({ route: ['Search'], isOnline: false });

  expect(await screen.findByLabelText('Search everything')).toBeDisabled();
  expect(screen.getByText(/Search needs a connection/)).toBeOnTheScreen();
});
