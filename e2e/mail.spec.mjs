import { buildMessage, createImapClient } from '../dev/client/createImapClient.mjs';
import { openLink, receiveFile, shareFileToApp } from './support/device.js';
import { expect, goOffline, test } from './support/fixtures.mjs';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).last();
const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

function createFinn(api, workspace) {
  return api.createRecord('contacts', {
    firstName: 'Finn',
    lastName: 'Berg',
    email: `finn@${workspace.domain}`,
  });
}

async function openApp(page, link) {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await openLink(page, `entente://${link}`);
}

function buildMailFile(from, text) {
  const message = buildMessage(
    { From: from, Subject: 'Ferries', 'Message-ID': '<1@molen.example>' },
    text,
  );
  return { name: 'Ferries.eml', mimeType: 'message/rfc822', buffer: Buffer.from(message) };
}

test('a mail from a template and its reply over IMAP form one thread on the contact', async ({
  page,
  api,
  workspace,
  settings,
  mailSink,
}) => {
  const imap = createImapClient(settings);
  const archiveMailbox = `archive@${workspace.domain}`;
  const finn = await createFinn(api, workspace);
  await api.put('/mailboxes/archive', imap.getAccount(archiveMailbox));
  await api.createRecord('templates', {
    name: 'Greeting',
    subject: 'Hello {{firstName}}',
    body: '<p>Dear {{fullName}},</p>',
  });

  await openApp(page, `contacts/${finn.id}`);
  await getButton(page, 'E-mail').click();
  await getButton(page, 'Use a template').click();
  await getButton(page, /^Greeting/).click();
  await expect(getField(page, 'Subject')).toHaveValue('Hello Finn');
  await getButton(page, 'Send').click();
  const sentMessage = await mailSink.waitForMessage({ to: finn.email });
  expect(sentMessage.text.trim()).toBe('Dear Finn Berg,');
  await page.getByRole('tab', { name: 'Mail' }).click();
  await expect(getButton(page, /^Hello Finn/)).toBeVisible();

  const replyHeaders = {
    From: finn.email,
    To: archiveMailbox,
    Subject: 'Re: Hello Finn',
    'In-Reply-To': sentMessage.headers['message-id'],
  };
  await imap.deliver(archiveMailbox, buildMessage(replyHeaders, 'Good to hear from you.'));
  await api.post('/mailboxes/sync');

  await expect(getButton(page, /Hello Finn.*2 messages/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Hello Finn/ })).toHaveCount(1);
});

test('a draft survives a restart', async ({ page }) => {
  await openApp(page, 'mail');
  await getButton(page, 'Write').click();
  await getField(page, 'Subject').fill('Half a thought');
  await getField(page, 'Message').fill('To be continued');
  await getButton(page, 'Close').click();
  await expect(getButton(page, /^Drafts/)).toBeVisible();

  await openApp(page, 'mail');
  await getButton(page, /^Drafts/).click();
  await getButton(page, /^Half a thought/).click();

  await expect(getField(page, 'Message')).toHaveText('To be continued');
});

test('a shared file from an unknown sender is filed under a new contact', async ({ page, api }) => {
  await openApp(page, 'mail');
  await shareFileToApp(page, buildMailFile('"Molen, Ana" <ana@molen.example>', 'We run nine.'));
  await getButton(page, 'New contact').click();

  await expect
    .poll(async () => (await api.listRecords('correspondence'))[0].status)
    .toBe('archived');
  expect(await api.listRecords('contacts')).toMatchObject([
    { firstName: 'Ana', lastName: 'Molen', email: 'ana@molen.example' },
  ]);
});

test('an archived mail is shared as its .eml file and stays readable offline', async ({
  page,
  api,
  workspace,
}) => {
  const finn = await createFinn(api, workspace);
  const text = `${'We run nine ferries. '.repeat(10)}The end.`;
  const file = buildMailFile(finn.email, text);
  await api.uploadFile('/correspondence/archive', {}, new File([file.buffer], file.name));
  await openApp(page, 'mail');
  await getButton(page, /^Ferries/).click();
  await expect(page.getByText(text)).toBeVisible();
  await getButton(page, 'Message actions').click();
  expect(await receiveFile(page, getButton(page, 'Share as .eml'))).toEqual({
    name: file.name,
    buffer: file.buffer,
  });

  await getButton(page, 'Back').click();
  await goOffline(page);
  await getButton(page, /^Ferries/).click();

  await expect(page.getByText(text)).toBeVisible();
});

test('a user connects their mailbox and archives by its Entente folder', async ({
  page,
  api,
  workspace,
  settings,
}) => {
  const imap = createImapClient(settings);
  const account = imap.getAccount(api.user.email);
  const finn = await createFinn(api, workspace);
  await imap.deliver(account.address, buildMailFile(finn.email, 'We run nine.').buffer, 'Entente');

  await openApp(page, 'mail');
  await getButton(page, 'Mail settings').click();
  await getButton(page, /^Connect my mailbox/).click();
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await getField(page, 'IMAP server').fill(account.host);
  await getField(page, 'Port').fill(String(account.port));
  await getButton(page, 'Connect').click();
  await expect(page.getByText(/^Last checked/)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Ferries, from Finn Berg/)).toBeVisible();
});
