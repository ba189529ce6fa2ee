import { randomUUID } from 'node:crypto';
import { buildMessage, createImapClient } from '../../client/createImapClient.mjs';
import { FORMATTED_MAIL, SIGNATURE, THREADS } from '../data/mail.mjs';
import { getInstant } from '../dates.mjs';

const ARCHIVE_MAILBOX = 'archive@kompas.example';

function formatMailbox(name, email) {
  return `=?utf-8?b?${Buffer.from(name).toString('base64')}?= <${email}>`;
}

const formatContact = (contact) =>
  formatMailbox(`${contact.firstName} ${contact.lastName}`, contact.email);

function buildHeaders({ from, to, subject, dayOffset, time }) {
  return {
    From: from,
    To: to,
    Subject: subject,
    Date: new Date(getInstant(dayOffset, time)).toUTCString(),
    'Message-ID': `<${randomUUID()}@seed.example>`,
  };
}

/** Returns a multipart message of `parts`, each a [Content-Type, content] pair. */
function buildMultipart(headers, contentType, parts) {
  const body = parts
    .map(([type, content]) => `--part\nContent-Type: ${type}\n\n${content}\n`)
    .join('');
  return buildMessage(
    { ...headers, 'Content-Type': `${contentType}; boundary=part` },
    `${body}--part--`,
  );
}

function archiveMessage(client, message, links = {}) {
  return client.uploadFile('/correspondence/archive', links, new File([message], 'message.eml'));
}

async function archiveThread(context, thread) {
  const client = context.clients[thread.user];
  const contact = formatContact(context.findContact(thread.contact));
  const colleague = formatMailbox(client.user.name, client.user.email);
  const sale = context.sales.find(({ title }) => title === thread.sale);
  const earlierMessages = [];

  for (const [direction, daysAgo, time, text, fileName] of thread.messages) {
    const [from, to] = direction === 'in' ? [contact, colleague] : [colleague, contact];
    const subject = earlierMessages.length > 0 ? `Re: ${thread.subject}` : thread.subject;
    const headers = {
      ...buildHeaders({ from, to, subject, dayOffset: -daysAgo, time }),
      References: earlierMessages.map(({ messageId }) => messageId).join(' '),
    };
    const quotation = earlierMessages.at(-1)?.text.replace(/^/gm, '> ');
    const body = quotation ? `${text}\n\n${quotation}` : text;
    const message = fileName
      ? buildMultipart(headers, 'multipart/mixed', [
          ['text/plain; charset=utf-8', body],
          [`text/csv; name="${fileName}"`, 'Vessel,Week\nNordlys,10\nSkarv,11'],
        ])
      : buildMessage(headers, body);
    await archiveMessage(client, message, sale && { saleId: sale.id });
    earlierMessages.push({ messageId: headers['Message-ID'], text });
  }
}

function archiveFormattedMail({ clients: { sanne }, findContact }) {
  const from = formatContact(findContact('Priya Banerjee'));
  const headers = buildHeaders({
    from,
    to: sanne.user.email,
    subject: 'Pilot results',
    dayOffset: -1,
    time: '16:45',
  });
  const extraHeaders = {
    Cc: findContact('Jonas Weber').email,
    'Content-Type': 'text/html; charset=utf-8',
  };
  return archiveMessage(sanne, buildMessage({ ...headers, ...extraHeaders }, FORMATTED_MAIL));
}

function archiveBounce({ clients: { sanne }, findContact }) {
  const { email } = findContact('Elena Costa');
  const from = 'Mail Delivery System <mailer-daemon@kompas.example>';
  const headers = buildHeaders({
    from,
    to: sanne.user.email,
    subject: 'Undelivered mail',
    dayOffset: -4,
    time: '09:31',
  });
  const report = buildMultipart(headers, 'multipart/report', [
    ['text/plain', `Your message could not be delivered to ${email}: no such user.`],
    ['message/delivery-status', `Final-Recipient: rfc822; ${email}\nAction: failed\nStatus: 5.1.1`],
  ]);
  return archiveMessage(sanne, report);
}

async function archiveUnmatchedMail({ clients: { sanne } }) {
  for (const [from, subject, text, dayOffset] of [
    [
      'Noah Lindqvist <noah@fjordfrakt.example>',
      'Referred by Mira Okafor',
      'Mira tells me that you monitor their engines. We run nine ferries and would like to hear more.',
      -1,
    ],
    [
      'Sensor Expo <stands@sensorexpo.example>',
      'Your stand number',
      'Your stand is B14, next to the main entrance.',
      -5,
    ],
  ]) {
    const headers = buildHeaders({ from, to: sanne.user.email, subject, dayOffset, time: '12:15' });
    await archiveMessage(sanne, buildMessage(headers, text));
  }
}

function registerLetter({ clients: { sanne }, findContact }) {
  return sanne.createRecord('correspondence', {
    channel: 'letter',
    direction: 'in',
    subject: 'Signed framework agreement',
    body: 'Two signed copies. One went back by post; ours is in the contracts binder.',
    sentAt: getInstant(-24, '12:00'),
    contactId: findContact('Mira Okafor').id,
  });
}

export async function seed(context) {
  const { admin, sanne } = context.clients;
  const imap = createImapClient(context.settings);

  await sanne.createRecord('mail-signatures', { body: SIGNATURE });
  for (const thread of THREADS) {
    await archiveThread(context, thread);
  }
  await archiveFormattedMail(context);
  await archiveBounce(context);
  await archiveUnmatchedMail(context);
  await registerLetter(context);
  await admin.put('/mailboxes/archive', imap.getAccount(ARCHIVE_MAILBOX));
  await sanne.put('/mailboxes/personal', imap.getAccount(sanne.user.email));
}
