import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../testing/interactions';
import { buildRecord } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const parent = buildRecord('organizations', { name: 'Kade Group', website: 'kade.example' });
const child = buildRecord('organizations', { name: 'Kade', city: 'Delft', parentId: parent.id });

function renderDetail({ id }, records) {
  return renderApp({
    records: { organizations: [parent, child], ...records },
    route: ['OrganizationDetail', { id }],
  });
}

describe('detail', () => {
  test('names the city and the parent company', async () => {
    await renderDetail(child);

    expect(await screen.findByText('Delft · part of Kade Group')).toBeOnTheScreen();
  });

  test('opens a website without a scheme over HTTPS', async () => {
    const app = await renderDetail(parent);

    await pressButton(/Website/);

    expect(app.platform.openUrl).toHaveBeenCalledWith('https://kade.example');
  });

  test('refuses to delete an organization with companies under it', async () => {
    await renderDetail(parent);

    await pressButton('More actions');
    await pressButton('Delete organization');

    expect(
      await screen.findByText('Kade Group has 1 company under it. Detach it first.'),
    ).toBeOnTheScreen();
  });

  test('deletes an organization that nothing depends on', async () => {
    const app = await renderDetail(child);

    await pressButton('More actions');
    await pressButton('Delete organization');

    await waitFor(() =>
      expect(app.network.listRequests('DELETE', `/organizations/${child.id}`)).toHaveLength(1),
    );
  });
});

describe('editor', () => {
  test('requires a name', async () => {
    await renderApp({ route: ['OrganizationEditor'] });

    await pressButton('Save');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  test('refuses a website that is not a web address', async () => {
    await renderApp({ route: ['OrganizationEditor'] });

    await fireEvent.changeText(await screen.findByLabelText('Website'), 'ftp://kade.example');
    await pressButton('Save');

    expect(await screen.findByText('Enter a web address like example.com.')).toBeOnTheScreen();
  });

  test('opens an organization that was added offline, marked as unsynced', async () => {
    await renderApp({ route: ['OrganizationEditor'], isOnline: false });

    await fireEvent.changeText(await screen.findByLabelText('Name'), 'Molen');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Molen' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Not synced yet')).toBeOnTheScreen();
  });
});

test('a new organization starts with the cursor in its name', async () => {
  await renderApp({ route: ['OrganizationEditor'] });

  expect(await screen.findByLabelText('Name')).toHaveProp('autoFocus', true);
});
