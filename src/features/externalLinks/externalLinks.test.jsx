import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildRecord } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { buildLinkUrl } from './urlTemplate';

const link = buildRecord('external-links', {
  name: 'Invoices',
  appliesTo: 'org',
  urlTemplate: 'https://erp.example/find?name={{name}}&number={{regNo}}',
});

async function pressLink(organizationFields) {
  const organization = buildRecord('organizations', organizationFields);
  const app = await renderApp({
    records: { organizations: [organization], 'external-links': [link] },
    route: ['OrganizationDetail', { id: organization.id }],
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Links' }));
  await userEvent.press(await screen.findByRole('button', { name: /Invoices/ }));
  return app;
}

test('URL-encodes each value', () => {
  expect(buildLinkUrl(link, { name: 'Berg & Zoë/#1', regNo: '$&' })).toEqual({
    url: 'https://erp.example/find?name=Berg%20%26%20Zo%C3%AB%2F%231&number=%24%26',
  });
});

test.each(['file:///notes', '{{website}}', 'https://{{name}}.example'])(
  'gives no URL for the template %s',
  (urlTemplate) => {
    const values = { name: 'a', website: 'https://a.example' };

    expect(buildLinkUrl({ ...link, urlTemplate }, values).url).toBeUndefined();
  },
);

test('opens the filled link in the app, and from there in the browser', async () => {
  const { platform } = await pressLink({ name: 'Kade', regNo: '123' });

  await userEvent.press(await screen.findByRole('button', { name: 'Open in browser' }));

  expect(platform.openUrl).toHaveBeenCalledWith('https://erp.example/find?name=Kade&number=123');
});

test.each([
  ['tel:+3115', 1],
  ['otherapp://open', 0],
])('hands the page link %s to the phone %i times', async (linkUrl, expectedCount) => {
  const route = ['WebPage', { url: 'https://erp.example', title: 'Invoices' }];
  const { platform } = await renderApp({ route });

  await fireEvent(await screen.findByLabelText('Invoices'), 'openLink', linkUrl);

  expect(platform.openUrl).toHaveBeenCalledTimes(expectedCount);
});

test('blocks a link and names the missing field', async () => {
  await pressLink({ name: 'Kade' });

  expect(await screen.findByText(/can't open.*Registration number/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open in browser' })).toBeNull();
});

test('saves a template with a picked field', async () => {
  const { network } = await renderApp({ role: 'admin', route: ['ExternalLinkEditor'] });
  await userEvent.paste(await screen.findByLabelText('Name'), 'Orders');
  await userEvent.paste(screen.getByLabelText('Web address'), 'https://erp.example/');

  await userEvent.press(screen.getByText('Postcode'));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(network.listRecords('external-links')).toMatchObject([
      { name: 'Orders', appliesTo: 'org', urlTemplate: 'https://erp.example/{{postcode}}' },
    ]),
  );
});
