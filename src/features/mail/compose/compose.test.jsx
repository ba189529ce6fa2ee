import { screen, waitFor } from '@testing-library/react-native';

import { createFakeFile } from '../../../testing/createFakePlatform';
import { fillField } from '../../../testing/interactions';
import { FINN, pressButton } from '../../../testing/mail';
import { buildRecord, TEST_USER } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

const REFUSAL = 'The mail server refused one of the addresses.';

function openComposer({
  records,
  params = { contactId: FINN.id, subject: 'Plan' },
  ...options
} = {}) {
  return renderApp({
    records: { contacts: [FINN], ...records },
    route: ['MailCompose', params],
    ...options,
  });
}

function respondToSend(network, outcome) {
  network.respondTo('POST', '/outgoing-mails', ({ body }) => ({
    status: 201,
    body: network.changeRecord('outgoing-mails', { ...body, ...outcome }),
  }));
}

const listSentBodies = (network) =>
  network.listRequests('POST', '/outgoing-mails').map(({ body }) => body);

test('sends to a suggested contact, with the signature', async () => {
  const { network } = await openComposer({
    params: { subject: 'Plan' },
    records: { 'mail-signatures': [{ id: TEST_USER.id, body: '<p>Sanne</p>' }] },
  });
  respondToSend(network, { status: 'sent' });
  await fillField('To', 'ber');
  await pressButton(/Finn Berg/);

  await pressButton('Send');

  expect(await screen.findByText('E-mail sent')).toBeOnTheScreen();
  expect(listSentBodies(network)).toMatchObject([
    { to: [FINN.email], body: expect.stringMatching(/<p>Sanne<\/p>$/) },
  ]);
});

test('asks for a recipient before sending', async () => {
  const { network } = await openComposer({ params: { subject: 'Plan' } });
  await pressButton('Send');
  expect(await screen.findByText('Add a recipient.')).toBeOnTheScreen();
  expect(listSentBodies(network)).toEqual([]);
});

test('shows a failure and keeps the text', async () => {
  const { network } = await openComposer();
  respondToSend(network, { status: 'failed', failureReason: REFUSAL });
  await fillField('Message', '<p>Shall we?</p>');

  await pressButton('Send');

  expect(await screen.findByText(REFUSAL)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('<p>Shall we?</p>');
});

test('repeats a request of unknown outcome under the same id', async () => {
  const { network } = await openComposer();
  network.respondTo('POST', '/outgoing-mails', { status: 408 });
  await pressButton('Send');
  await screen.findByText(/Something went wrong/);
  respondToSend(network, { status: 'sent' });

  await pressButton('Send');

  await screen.findByText('E-mail sent');
  expect(new Set(listSentBodies(network).map(({ id }) => id)).size).toBe(1);
});

describe('after an attempt whose response was lost', () => {
  async function loseResponse() {
    const { network } = await openComposer();
    network.respondTo('POST', '/outgoing-mails', { status: 408 });
    await pressButton('Send');
    await screen.findByText(/Something went wrong/);
    const [mail] = listSentBodies(network);
    network.respondTo('POST', '/outgoing-mails', {
      status: 422,
      body: { code: 'duplicate_id', message: 'This e-mail has already been saved.' },
    });
    network.respondTo('GET', `/outgoing-mails/${mail.id}`, {
      body: network.changeRecord('outgoing-mails', { ...mail, status: 'sent' }),
    });
    return { network, mail };
  }

  test('takes a new id once that attempt has failed and been deleted', async () => {
    const { network, mail } = await loseResponse();
    network.respondTo('GET', `/outgoing-mails/${mail.id}`, {
      status: 404,
      body: { code: 'not_found', message: 'This e-mail no longer exists.' },
    });
    await pressButton('Send');
    await screen.findByText('This e-mail no longer exists.');
    respondToSend(network, { status: 'sent' });

    await pressButton('Send');

    await screen.findByText('E-mail sent');
    expect(listSentBodies(network).at(-1).id).not.toBe(mail.id);
  });

  test('reports an unchanged draft as sent', async () => {
    await loseResponse();
    await pressButton('Send');
    expect(await screen.findByText('E-mail sent')).toBeOnTheScreen();
  });

  test('keeps a changed draft and says that the first version went out', async () => {
    await loseResponse();
    await fillField('Message', '<p>The price is 900.</p>');

    await pressButton('Send');

    expect(await screen.findByText(/first try did go through/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('<p>The price is 900.</p>');
  });
});

describe('a file from the phone', () => {
  const file = createFakeFile({ name: 'Plan.pdf', mimeType: 'application/pdf' });

  async function attachFile(uploadResponse) {
    const app = await openComposer();
    app.platform.documentPicker.pickFile.mockResolvedValue(file);
    app.platform.files.upload.mockResolvedValue(uploadResponse);
    await pressButton('Attach a file');
    await pressButton(/From this phone/);
    return app;
  }

  test('is uploaded and sent with the mail', async () => {
    const { name, mimeType, sizeBytes } = file;
    const attachment = { id: 'upload-1', isUpload: true, name, mimeType, sizeBytes };
    const { network } = await attachFile({ status: 201, body: JSON.stringify(attachment) });
    respondToSend(network, { status: 'sent' });
    await screen.findByRole('button', { name: 'Remove Plan.pdf' });

    await pressButton('Send');

    await screen.findByText('E-mail sent');
    expect(listSentBodies(network)).toMatchObject([{ attachments: [attachment] }]);
  });

  test('is not attached when its upload fails', async () => {
    await attachFile({ status: 500, body: '' });
    expect(await screen.findByText(/Something went wrong on the server/)).toBeOnTheScreen();
    expect(screen.queryByText('Plan.pdf')).toBeNull();
  });
});

test('disables sending offline', async () => {
  await openComposer({ isOnline: false });
  expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
});

test('fills a template for the recipient and names the empty fields', async () => {
  const template = buildRecord('templates', {
    kind: 'email',
    name: 'Intro',
    subject: 'Hi',
    body: '{{firstName}} {{city}}',
  });
  const { network } = await openComposer({ records: { templates: [template] } });
  network.respondTo('POST', '/templates/merge', {
    body: { subject: 'Hi', body: 'Finn ', emptyFields: ['city'] },
  });

  await pressButton('Use a template');
  await pressButton(/Intro/);

  expect(await screen.findByText('Left empty: City.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Finn ');
});

test('attaches the documents that it was opened with', async () => {
  const stored = buildRecord('documents', {
    fileName: 'Proposal.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 900,
  });
  await openComposer({ params: { documentIds: [stored.id] }, records: { documents: [stored] } });
  expect(await screen.findByText('Proposal.pdf')).toBeOnTheScreen();
});

test('keeps no draft of a mail that was not changed', async () => {
  const { navigate } = await openComposer();
  await pressButton('Close');
  await navigate('MailDrafts');
  expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});

test('reopens a mail that failed after the composer had closed', async () => {
  const failedMail = buildRecord('outgoing-mails', {
    ...{
      to: [FINN.email],
      cc: [],
      bcc: [],
      attachments: [],
      subject: 'Plan',
      body: '<p>Shall we?</p>',
    },
    status: 'failed',
    failureReason: REFUSAL,
  });
  await renderApp({ records: { 'outgoing-mails': [failedMail] }, route: ['MailDrafts'] });

  await pressButton(new RegExp(REFUSAL));

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('<p>Shall we?</p>');
});

describe('hand-off to the mail app', () => {
  async function handOff() {
    const app = await openComposer();
    await pressButton('More actions');
    await pressButton(/Open in my mail app/);
    await waitFor(() =>
      expect(app.platform.openUrl).toHaveBeenCalledWith('mailto:finn@molen.example?subject=Plan'),
    );
    return app;
  }

  test('archives the mail once the user confirms', async () => {
    const { network } = await handOff();
    await pressButton('Yes, archive it');
    await waitFor(() =>
      expect(network.listRecords('correspondence')).toMatchObject([
        { subject: 'Plan', contactIds: [FINN.id] },
      ]),
    );
  });

  test('archives nothing when the user did not send it', async () => {
    const { network, synchronize } = await handOff();
    await pressButton('No, keep the draft');
    await synchronize();
    expect(network.listRecords('correspondence')).toEqual([]);
  });
});
