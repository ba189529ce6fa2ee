import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

const link = {
  id: 'first',
  queryId: null,
  url: 'https://crm.example/live/a/calendar.ics',
  lastUsedAt: null,
};

function renderFeed(items) {
  return renderApp({
    route: ['LiveLink'],
    prepare: ({ network }) => network.respondTo('GET', '/live-links', () => ({ body: { items } })),
  });
}

test('shows the address once the feed is turned on', async () => {
  const items = [];
  const { network } = await renderFeed(items);
  network.respondTo('POST', '/live-links', () => {
    items.push(link);
    return { status: 201, body: link };
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  expect(await screen.findByText(link.url)).toBeOnTheScreen();
});

test('hands Apple Calendar a webcal address', async () => {
  const { platform } = await renderFeed([link]);

  await fireEvent.press(await screen.findByText('Apple'));
  await fireEvent.press(screen.getByRole('button', { name: 'Open in Calendar' }));

  await waitFor(() =>
    expect(platform.openUrl).toHaveBeenCalledWith('webcal://crm.example/live/a/calendar.ics'),
  );
});

test('asks before it revokes a link', async () => {
  const { network } = await renderFeed([link]);

  await fireEvent.press(await screen.findByRole('button', { name: 'Turn off' }));

  expect(await screen.findByText('Turn this link off?')).toBeOnTheScreen();
  expect(network.listRequests('DELETE', '/live-links/first')).toEqual([]);
});
