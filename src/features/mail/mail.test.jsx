import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField } from '../../testing/interactions';
import { buildMail, FINN, pressButton, respondWithContent } from '../../testing/mail';
import { recordQueryPlans } from '../../testing/recordQueryPlans';
import { buildRecord, TEST_USER } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const LATER = '2026-03-04T09:00:00.000Z';

function renderMail(correspondence, route, options) {
  return renderApp({ records: { contacts: [FINN], correspondence }, route, ...options });
}

function buildAnswer(mail, fields) {
  return buildMail({
    threadId: mail.threadId,
    direction: 'out',
    subject: `Re: ${mail.subject}`,
    sentAt: LATER,
    ...fields,
  });
}

describe('Mail', () => {
  test('shows a thread once, as its newest message', async () => {
    const mail = buildMail();
    await renderMail([mail, buildAnswer(mail)], ['Mail']);
    expect(
      await screen.findByRole('button', { name: /^Re: Plan, to Finn Berg.*2 messages/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Plan/ })).toBeNull();
  });

  test('counts a thread as unanswered after an automatic reply', async () => {
    const sentMail = buildMail({ direction: 'out', subject: 'Offer' });
    const autoReply = buildAnswer(sentMail, { direction: 'in', kind: 'automatic' });
    await renderMail([sentMail, autoReply, buildMail()], ['Mail']);

    await pressButton('No reply yet');

    expect(await screen.findByRole('button', { name: /^Offer/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Plan/ })).toBeNull();
  });

  test('reads every list through an index', async () => {
    let listPlanSteps;
    const prepare = ({ platform }) => {
      listPlanSteps = recordQueryPlans(platform);
    };
    const { navigate } = await renderMail([buildMail()], ['Mail'], { prepare });
    for (const filter of ['Mine', 'To answer', 'Letters']) {
      await pressButton(filter);
    }
    await screen.findByText('No results');
    await navigate('ContactDetail', { id: FINN.id, tab: 'mail' });
    await screen.findByText('Mail and letters');

    const steps = await listPlanSteps(/FROM correspondence/);

    expect(steps).not.toHaveLength(0);
    // A virtual table here is json_each over a parameter, not a stored table.
    expect(steps.filter((step) => /^SCAN (?!.*VIRTUAL TABLE)/.test(step))).toEqual([]);
  });

  test('disables search offline', async () => {
    await renderMail([], ['Mail'], { isOnline: false });
    expect(await screen.findByPlaceholderText('Search needs a connection')).toBeDisabled();
  });
});

describe('a message', () => {
  async function openMessage(routeName, content) {
    const mail = buildMail();
    const prepare = ({ network }) => respondWithContent(network, mail, content);
    return { mail, ...(await renderMail([mail], [routeName, { id: mail.id }], { prepare })) };
  }

  test('hides quoted text until it is asked for', async () => {
    await openMessage('MailThread', { text: 'Yes.', quotedText: '> Shall we?' });
    await screen.findByText('Yes.');
    expect(screen.queryByText('> Shall we?')).toBeNull();
    await pressButton('Quoted text');
    expect(screen.getByText('> Shall we?')).toBeOnTheScreen();
  });

  test('loads remote images only when they are asked for', async () => {
    await openMessage('MailMessage', {
      html: '<img data-remote-src="https://molen.example/a.gif">',
      hasRemoteImages: true,
    });
    expect(await screen.findByLabelText('Message')).toHaveTextContent(
      /img-src data:".*<img data-remote-src=/s,
    );
    await pressButton('Show');
    expect(screen.getByLabelText('Message')).toHaveTextContent(/img-src data: https:.*<img src=/s);
  });

  test('shows its snippet offline when it was never opened', async () => {
    const mail = buildMail();
    await renderMail([mail], ['MailThread', { id: mail.id }], { isOnline: false });
    expect(await screen.findByText('Shall we…')).toBeOnTheScreen();
  });

  test('loses its stored text when it is deleted', async () => {
    const { mail, network, synchronize, getAccount } = await openMessage('MailThread', {
      text: 'Confidential',
    });
    await screen.findByText('Confidential');
    const listStoredTexts = () =>
      getAccount().database.executeSql(
        `SELECT key FROM local_values WHERE data LIKE '%Confidential%'`,
      );
    expect(await listStoredTexts()).toHaveLength(1);

    await act(async () =>
      network.changeRecord('correspondence', { id: mail.id, deletedAt: LATER }),
    );
    await synchronize();

    expect(await listStoredTexts()).toEqual([]);
  });
});

describe('review', () => {
  const buildUnmatchedMail = (fields) =>
    buildMail({ status: 'review', contactId: null, contactIds: [], ...fields });

  test('suggests the contact who has the sender’s address', async () => {
    const { network } = await renderMail([buildUnmatchedMail()], ['MailReview']);
    await pressButton('File under Finn');
    await waitFor(() =>
      expect(network.listRecords('correspondence')).toMatchObject([
        { status: 'archived', contactIds: [FINN.id] },
      ]),
    );
  });

  test('offers to save the address of a mail under the chosen contact', async () => {
    const { network } = await renderMail(
      [buildUnmatchedMail({ from: 'finn@home.example', fromName: '' })],
      ['MailReview'],
    );
    await pressButton('Choose a contact');
    await pressButton(/Finn Berg/);
    await pressButton('Save address');
    await waitFor(() =>
      expect(network.listRecords('contacts')[0].otherEmails).toEqual(['finn@home.example']),
    );
  });

  test('dismisses a mail offline', async () => {
    await renderMail([buildUnmatchedMail()], ['MailReview'], { isOnline: false });
    await pressButton('Dismiss');
    expect(await screen.findByText('All filed')).toBeOnTheScreen();
  });
});

test('a shared .msg file is uploaded, and a refusal is explained', async () => {
  const { platform } = await renderApp();
  const refusal = {
    code: 'not_a_mail',
    message: 'This file is an Outlook contact, not an e-mail.',
  };
  platform.files.upload.mockResolvedValue({ status: 422, body: JSON.stringify(refusal) });
  const file = {
    uri: 'file:///Finn.MSG',
    name: 'Finn.MSG',
    mimeType: 'application/octet-stream',
    sizeBytes: 10,
  };

  await act(async () => platform.incomingShares.emit({ type: 'file', file }));

  expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
});

test('a letter that is registered offline is listed at once', async () => {
  const { navigate } = await renderMail(
    [],
    ['LetterEditor', { initialValues: { contactId: FINN.id } }],
    { isOnline: false },
  );
  await fillField('Subject', 'Notice');
  await pressButton('Save');
  await screen.findByText('Letter saved');
  await navigate('Mail');
  expect(
    await screen.findByRole('button', { name: /^Notice, from Finn Berg.*Letter/ }),
  ).toBeOnTheScreen();
});

describe('a bounced address', () => {
  const renderBounce = (email) =>
    renderApp({
      records: {
        contacts: [FINN],
        bounces: [
          buildRecord('bounces', {
            email,
            contactId: FINN.id,
            bouncedAt: LATER,
            isAnswered: false,
          }),
        ],
      },
      route: ['ContactDetail', { id: FINN.id }],
    });

  test('stays flagged after the user says that the person has not left', async () => {
    await renderBounce(FINN.email);
    await screen.findByText('Has Finn left?');
    await pressButton('No');
    await waitFor(() => expect(screen.queryByText('Has Finn left?')).toBeNull());
    expect(screen.getByText(/^Mail to finn@molen.example bounced/)).toBeOnTheScreen();
  });

  test('is not shown once the contact has another address', async () => {
    await renderBounce('old@molen.example');
    await screen.findAllByText(FINN.email);
    expect(screen.queryByText('Has Finn left?')).toBeNull();
  });
});

describe('mail settings', () => {
  const renderSettings = (route, settings) =>
    renderApp({
      route,
      prepare: ({ network }) =>
        network.respondTo('GET', '/mailboxes', { body: { archiveAddress: '', ...settings } }),
    });

  test('show the error of the last poll', async () => {
    await renderSettings(['MailSettings'], {
      personal: {
        address: TEST_USER.email,
        lastError: 'The server didn’t answer.',
        skippedCount: 0,
      },
    });
    expect(await screen.findByText('The server didn’t answer.')).toBeOnTheScreen();
  });

  test('hide the archive mailbox from an account manager', async () => {
    await renderSettings(['MailSettings']);
    await screen.findByText('Connect my mailbox');
    expect(screen.queryByText('Connect an archive mailbox')).toBeNull();
  });

  test('warn that Microsoft refuses a password', async () => {
    await renderSettings(['MailboxEditor', { kind: 'personal' }]);
    await fillField('E-mail address', 'sanne@outlook.com');
    expect(await screen.findByText(/^Microsoft 365 and Outlook.com refuse/)).toBeOnTheScreen();
  });

  test('show a failed connection test under its field', async () => {
    const { network } = await renderSettings(['MailboxEditor', { kind: 'personal' }]);
    const body = {
      code: 'invalid',
      message: 'Invalid.',
      fieldErrors: { password: 'The server refused it.' },
    };
    network.respondTo('POST', '/mailboxes/personal/test', { status: 422, body });
    await pressButton('Test the connection');
    expect(await screen.findByText('The server refused it.')).toBeOnTheScreen();
  });
});
