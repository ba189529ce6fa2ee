import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord, TEST_COLLEAGUE, TEST_USER } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

const kade = buildRecord('organizations', { name: 'Kade' });
const ana = buildRecord('contacts', {
  firstName: 'Ana',
  lastName: 'Berg',
  socialUrls: {
    linkedin: 'https://www.linkedin.com/in/ana-berg',
    whatsapp: 'https://wa.me/31655500142',
  },
});
const bo = buildRecord('contacts', { firstName: 'Bo', lastName: 'Smit' });
const records = {
  organizations: [kade],
  contacts: [ana, bo],
  employments: [buildRecord('employments', { contactId: ana.id, organizationId: kade.id })],
  acquaintances: [
    buildRecord('acquaintances', {
      contactId: ana.id,
      userId: TEST_COLLEAGUE.id,
      since: '2021-03-27',
      source: 'linkedin',
    }),
  ],
};

async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function saveProfile(text, network) {
  await fireEvent.changeText(await screen.findByLabelText('Link or handle'), text);
  if (network) {
    await pressControl(network, 'radio');
  }
  await pressControl('Save');
}

describe('profile editor', () => {
  const route = ['ProfileEditor', { entity: 'contacts', id: bo.id }];

  test('saves a typed handle as the canonical link', async () => {
    const { network } = await renderApp({ records, route });
    await saveProfile('@Bo_Smit', 'X');
    await waitFor(() =>
      expect(network.listRequests('PATCH', `/contacts/${bo.id}`)[0].body.socialUrls).toEqual({
        x: 'https://x.com/bo_smit',
      }),
    );
  });

  test.each([
    ['file:///tmp/profile.html', 'Enter a valid web address.'],
    ['@bo', 'Choose the network of this handle.'],
    ['nl.linkedin.com/in/Ana-Berg/', 'Ana Berg already has this profile.'],
  ])('refuses %s', async (text, expected) => {
    await renderApp({ records, route });
    await saveProfile(text);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe('on a contact', () => {
  const route = ['ContactDetail', { id: ana.id }];

  test('offers to log a message after opening the chat', async () => {
    const { platform } = await renderApp({ records, route });
    await pressControl('Message on WhatsApp');
    expect(await screen.findByText('WhatsApp message to Ana Berg')).toBeOnTheScreen();
    expect(platform.openUrl).toHaveBeenCalledWith('https://wa.me/31655500142');
  });

  test('logs a chat as a message, not as an e-mail', async () => {
    const { network } = await renderApp({ records, route });
    await pressControl('Message on WhatsApp');
    await pressControl('Log message');
    await waitFor(() =>
      expect(network.listRecords('activities')).toMatchObject([{ type: 'message' }]),
    );
  });

  test('searches a network for the name and the employer', async () => {
    const { platform } = await renderApp({ records, route });
    await pressControl('Find on…');
    await pressControl('Find on LinkedIn');
    expect(platform.openUrl).toHaveBeenCalledWith(
      'https://www.linkedin.com/search/results/people/?keywords=Ana%20Berg%20Kade',
    );
  });

  test('shows who knows them and since when', async () => {
    await renderApp({ records, route });
    expect(await screen.findByText('Since Mar 2021 · LinkedIn')).toBeOnTheScreen();
  });

  test('records with one tap that the user knows them', async () => {
    const { network } = await renderApp({ records, route: ['ContactDetail', { id: bo.id }] });
    await pressControl(/I know Bo/);
    await waitFor(() =>
      expect(network.listRequests('POST', '/acquaintances')[0].body).toMatchObject({
        contactId: bo.id,
        userId: TEST_USER.id,
      }),
    );
  });
});

test('an organization shows which colleague knows an employee', async () => {
  await renderApp({ records, route: ['OrganizationDetail', { id: kade.id }] });
  expect(
    await screen.findByRole('button', { name: /Daan Mulder.*Ana Berg.*1 person/ }),
  ).toBeOnTheScreen();
});

describe('shared link', () => {
  async function shareText(text) {
    const { platform } = await renderApp({ records, isOnline: false });
    await act(async () => platform.incomingShares.emit({ type: 'text', text }));
  }

  test('opens the contact who has that profile, offline', async () => {
    await shareText('https://nl.linkedin.com/in/Ana-Berg?utm_source=share');
    expect(await screen.findByText('Social profiles')).toBeOnTheScreen();
  });

  test('starts a new contact with the name in the link', async () => {
    await shareText('https://www.linkedin.com/in/finn-noor-12ab');
    await pressControl('Create a contact');
    expect(await screen.findByLabelText('Last name')).toHaveDisplayValue('Noor');
  });

  test('can come from the clipboard', async () => {
    const { platform } = await renderApp({ records, route: ['Social'] });
    await platform.clipboard.setText('x.com/finn');
    await pressControl('Add to Social');
    await pressControl(/Add from copied link/);
    expect(await screen.findByText('@finn')).toBeOnTheScreen();
  });
});
